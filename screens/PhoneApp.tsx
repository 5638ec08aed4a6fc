import '@/styles/global.css'
import * as SplashScreen from 'expo-splash-screen'
import type { ReactNode } from 'react'
import type { Tunesill } from '@/lib/createTunesill'
import App from './App'

void SplashScreen.preventAutoHideAsync()

export default function PhoneApp({
  tunesill,
}: {
  tunesill: Tunesill
}): ReactNode {
  return <App tunesill={tunesill} onReady={SplashScreen.hide} />
}
