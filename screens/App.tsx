import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular'
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold'
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { AppState, KeyboardAvoidingView } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import Announcements from '@/components/Announcements'
import Themed from '@/components/Themed'
import { TunesillContext } from '@/components/TunesillContext'
import type { Tunesill } from '@/lib/createTunesill'
import CrashScreen from './CrashScreen'
import Navigator from './Navigator'

const FONTS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  ...MaterialCommunityIcons.font,
}

export default function App({
  tunesill,
  onReady,
}: {
  tunesill: Tunesill
  /** Called when there is a screen to show in place of the splash. */
  onReady?: () => void
}): ReactNode {
  const { controller } = tunesill
  const [hasFonts, fontError] = useFonts(FONTS)
  const isLoaded = useStore(controller.store, (state) => state.loaded)

  useEffect(() => {
    controller.setAppOpen(true)
    const changes = AppState.addEventListener('change', (appState) =>
      controller.setAppOpen(appState === 'active'),
    )
    return () => {
      changes.remove()
      controller.setAppOpen(false)
    }
  }, [controller])

  if (!isLoaded || !(hasFonts || fontError)) return null
  return (
    <GestureHandlerRootView onLayout={onReady}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {/* Edge to edge, Android no longer shrinks the window for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ground">
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <TunesillContext value={tunesill}>
              <Themed>
                <Navigator />
                <Announcements />
              </Themed>
            </TunesillContext>
          </ErrorBoundary>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
