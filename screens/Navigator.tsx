import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useState, type ReactNode } from 'react'
import { opening, type RootRoutes } from '@/components/navigation/routes'
import { useAppState, useTunesill } from '@/components/TunesillContext'
import { useToken } from '@/components/useToken'
import RoomsScreen from './RoomsScreen'
import SetupScreen from './SetupScreen'
import Tabs from './Tabs'
import VolumeScreen from './VolumeScreen'

const Stack = createNativeStackNavigator<RootRoutes>()

const OVER_THE_TABS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const

export default function Navigator(): ReactNode {
  const { controller, ports } = useTunesill()
  const navigation = useNavigationContainerRef<RootRoutes>()
  const isSetUp = useAppState((state) => state.household !== null)
  const [isReady, setReady] = useState(false)
  const colors = {
    ...DarkTheme.colors,
    primary: useToken('brand'),
    background: useToken('ground'),
    card: useToken('card'),
    text: useToken('ink'),
  }

  useEffect(() => {
    if (!isReady) return
    return ports.launcher.onOpen((destination) => {
      if (controller.store.getState().household)
        navigation.dispatch(opening(destination, true))
    })
  }, [isReady, controller, ports, navigation])

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DarkTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSetUp ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Rooms"
              component={RoomsScreen}
              options={OVER_THE_TABS}
            />
            <Stack.Screen
              name="Volume"
              component={VolumeScreen}
              options={OVER_THE_TABS}
            />
          </>
        ) : (
          <Stack.Screen name="Setup" component={SetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
