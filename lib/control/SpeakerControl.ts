import type { ArtCache } from '@/lib/art/ArtCache'
import { Boundary } from '@/lib/network/Boundary'
import type { ControlPorts } from '@/lib/ports'
import { UpnpClient } from '@/lib/speakers/upnp/UpnpClient'
import {
  INITIAL_STATE,
  updateChanged,
  type AppStore,
} from '@/lib/stores/createAppStore'
import type { Work } from '@/lib/Work'
import { ArtLoader } from './ArtLoader'
import { Commands } from './commands/Commands'
import type { ControlContext } from './context'
import { Discoverer } from './Discoverer'
import { Favorites } from './Favorites'
import { Grouping } from './Grouping'
import { Poller } from './Poller'
import { RoomWatch } from './RoomWatch'
import { Routes } from './Routes'

/** Every part that talks to speakers, wired together so that all can be retired at once. */
export class SpeakerControl {
  readonly routes: Routes
  readonly discoverer: Discoverer
  readonly poller: Poller
  readonly commands: Commands
  readonly grouping: Grouping
  readonly roomWatch: RoomWatch
  readonly favorites: Favorites
  readonly art: ArtLoader
  /** From then on no request leaves, and no reply in flight changes anything. */
  readonly retire: () => void

  constructor(shared: {
    ports: ControlPorts
    store: AppStore
    work: Work
    artCache: ArtCache
    isAppOpen(): boolean
  }) {
    const { ports, store, work, artCache, isAppOpen } = shared
    const boundary = new Boundary(ports.http, () => store.getState().network)
    let isRetired = false
    const context: ControlContext = {
      client: new UpnpClient(boundary, ports.ssdp),
      work,
      state: () => (isRetired ? INITIAL_STATE : store.getState()),
      update: (change) => isRetired || updateChanged(store, change),
      isRetired: () => isRetired,
    }

    this.routes = new Routes(context)
    this.discoverer = new Discoverer(context, this.routes)
    this.poller = new Poller(context, this.routes, () =>
      this.discoverer.searchSilently(),
    )
    this.commands = new Commands(context, this.routes, this.poller)
    this.grouping = new Grouping(context, this.routes, this.poller)
    this.roomWatch = new RoomWatch(context, this.routes, isAppOpen)
    this.favorites = new Favorites(context, this.routes)
    this.art = new ArtLoader(context, artCache, boundary)

    const unsubscribe = store.subscribe((state, before) => {
      if (!before.loaded) return
      if (state.selectedRoomId !== before.selectedRoomId) {
        void this.poller.followSelection()
      }
      const roomsMayDiffer =
        state.regrouping !== before.regrouping ||
        state.presence !== before.presence
      if (roomsMayDiffer) this.roomWatch.checkAll()
      // At each poll too, since the system may have deleted a file.
      const artMayDiffer =
        state.liveUntil !== before.liveUntil || state.pins !== before.pins
      if (artMayDiffer) work.track(this.art.showAll())
    })
    this.retire = () => {
      isRetired = true
      boundary.close()
      unsubscribe()
    }
  }
}
