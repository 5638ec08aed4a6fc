import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import type { TabRoutes } from '@/components/navigation/routes'
import TabStrip from '@/components/navigation/TabStrip'
import AppearanceScreen from './AppearanceScreen'
import FavoritesScreen from './FavoritesScreen'
import HomeScreen from './HomeScreen'
import SettingsScreen from './SettingsScreen'

const Tab = createBottomTabNavigator<TabRoutes>()

export default function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabStrip {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Appearance" component={AppearanceScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
