import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { createElement, lazy } from 'react'
import { AppRegistry } from 'react-native'
import { createTunesill } from '@/lib/createTunesill'
import { phoneArtFiles } from '@/lib/phone/phoneArtFiles'
import { phoneHttp } from '@/lib/phone/phoneHttp'
import { phoneLauncher } from '@/lib/phone/phoneLauncher'
import { phoneSsdp } from '@/lib/phone/phoneSsdp'
import { PhoneWifi } from '@/lib/phone/PhoneWifi'
import { AndroidWidgetHost } from '@/lib/widget/android/AndroidWidgetHost'
import WidgetHost, { WIDGET_TASK } from '@/modules/widget-host'

const tunesill = createTunesill({
  http: phoneHttp,
  ssdp: phoneSsdp,
  wifi: new PhoneWifi(),
  storage: AsyncStorage,
  artFiles: phoneArtFiles,
  widgetHost: new AndroidWidgetHost(WidgetHost),
  launcher: phoneLauncher,
})

AppRegistry.registerHeadlessTask(
  WIDGET_TASK,
  () => (task: { event: string }) =>
    tunesill.handleWidgetEvent(JSON.parse(task.event)),
)

// Loaded only when an activity draws it, so that a tap from a cold start evaluates no screen.
const PhoneApp = lazy(() => import('@/screens/PhoneApp'))
registerRootComponent(() => createElement(PhoneApp, { tunesill }))
