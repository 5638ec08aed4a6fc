// Lets the config plugins be TypeScript, and share the widget's layout with the app.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { description, version } from './package.json'

const GROUND = '#151718'
/** Android 12, from which a widget can tint, fade and round its views. */
const MIN_SDK = 31

/** A development build installs beside the released app, under its own name. */
const identity =
  process.env.APP_VARIANT === 'development'
    ? { name: 'Tunesill Dev', id: 'app.tunesill.dev' }
    : { name: 'Tunesill', id: 'app.tunesill' }

/** Three digits for each part, so 1.2.3 is 1002003. */
const versionCode = version
  .split('.')
  .reduce((code, part) => code * 1000 + Number(part), 0)

export default {
  name: identity.name,
  slug: 'tunesill',
  description,
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  android: {
    package: identity.id,
    versionCode,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: GROUND,
    },
    // Optional, and only for the Wi-Fi's name. The modules declare the rest.
    permissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Speakers speak plain HTTP at addresses that cannot be listed in advance.
    [
      'expo-build-properties',
      { android: { minSdkVersion: MIN_SDK, usesCleartextTraffic: true } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: GROUND,
      },
    ],
    [
      'expo-dev-client',
      { addGeneratedScheme: process.env.APP_VARIANT === 'development' },
    ],
    './plugins/withWidgets.ts',
    './plugins/withoutBackups.ts',
  ],
  experiments: { reactCompiler: true },
} satisfies ExpoConfig
