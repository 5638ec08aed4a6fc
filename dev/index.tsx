import './page/page.css'
import { registerRootComponent } from 'expo'
import { createTunesill } from '@/lib/createTunesill'
import DevPage from './page/DevPage'
import { loadRoboto } from './page/loadRoboto'
import {
  browserArtFiles,
  browserStorage,
  rememberedWifi,
} from './ports/browserPorts'
import { RelayClient } from './ports/RelayClient'
import { StandInLauncher } from './ports/StandInLauncher'

const relay = new RelayClient()
const wifi = rememberedWifi()
const launcher = new StandInLauncher()

const tunesill = createTunesill({
  http: (request) => relay.http(request),
  ssdp: (...search) => relay.search(...search),
  wifi,
  storage: browserStorage,
  artFiles: browserArtFiles(),
  widgetHost: launcher,
  launcher,
})
launcher.connect(tunesill.handleWidgetEvent, wifi)

loadRoboto()
registerRootComponent(() => (
  <DevPage {...{ tunesill, relay, wifi, launcher }} />
))
