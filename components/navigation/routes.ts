import {
  CommonActions,
  type NavigationAction,
  type NavigatorScreenParams,
} from '@react-navigation/native'
import type { Destination } from '@/lib/widget/frame/types'

export type TabRoutes = {
  Home: undefined
  Favorites: undefined
  Appearance: undefined
  Settings: undefined
}

export type RootRoutes = {
  Setup: undefined
  Tabs: NavigatorScreenParams<TabRoutes>
  Rooms: { fromLauncher: boolean } | undefined
  Volume: undefined
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootRoutes {}
  }
}

export function opening(
  destination: Destination,
  fromLauncher = false,
): NavigationAction {
  const screen = destination === 'favorites' ? 'Favorites' : 'Home'
  return destination === 'rooms'
    ? CommonActions.navigate('Rooms', { fromLauncher }, { pop: true })
    : CommonActions.navigate('Tabs', { screen }, { pop: true })
}
