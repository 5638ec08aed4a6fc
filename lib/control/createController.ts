import { ArtCache } from '@/lib/art/ArtCache'
import type { ControlPorts, Network } from '@/lib/ports'
import {
  createAppStore,
  updateChanged,
  WITHOUT_SPEAKERS,
} from '@/lib/stores/createAppStore'
import { Persistence } from '@/lib/stores/Persistence'
import { findRoom } from '@/lib/stores/selectors'
import { Work } from '@/lib/Work'
import type { Controller } from './Controller'
import { createPreferences } from './preferences'
import { reconciling, selecting } from './selection'
import { SpeakerControl } from './SpeakerControl'

const MIN_TIMER_MS = 250

export function createController(ports: ControlPorts): Controller {
  const store = createAppStore()
  const work = new Work()
  const persistence = new Persistence(store, ports.storage, work)
  const artCache = new ArtCache(ports.artFiles)
  let appIsOpen = false
  let pollTimer: ReturnType<typeof setTimeout> | undefined

  const shared = { ports, store, work, artCache, isAppOpen: () => appIsOpen }
  let speakers = new SpeakerControl(shared)

  async function syncStorage(): Promise<void> {
    await persistence.sync()
    updateChanged(store, reconciling(store.getState()))
  }

  function takeNetwork(network: Network): void {
    const { network: before, presence, loaded } = store.getState()
    updateChanged(store, { network })
    const isSame =
      network.connectionId === before.connectionId &&
      network.subnet === before.subnet
    if (isSame && loaded) return

    speakers.routes.expire()
    speakers.poller.searchIfSilent()
    if (!network.onWifi) store.setState({ presence: 'away', nextPollAt: null })
    else if (presence === 'away') store.setState({ presence: 'connecting' })
    // With the app closed, it is for the widget's host to say whether anyone is looking.
    if (appIsOpen && loaded) void speakers.poller.pollNow()
  }

  // Where the network's state cannot be read, the last one stands.
  const readNetwork = (): Promise<void> =>
    ports.wifi.read().then(takeNetwork, () => undefined)

  const ready = work.track(
    Promise.all([syncStorage(), readNetwork()])
      .then(() => speakers.art.showCached())
      .then(() => {
        store.setState({ loaded: true })
        ports.wifi.subscribe(takeNetwork)
      }),
  )

  /** A frozen process misses changes, so each job from outside first catches up. */
  function caughtUp<Result>(job: () => Promise<Result>): Promise<Result> {
    const run = async (): Promise<Result> => {
      await ready
      if (store.getState().storageProblem) await syncStorage()
      await readNetwork()
      return job()
    }
    return work.track(run())
  }

  const wake = (): Promise<void> => caughtUp(() => speakers.poller.pollNow())
  const pollIfDue = (): Promise<void> =>
    caughtUp(() => speakers.poller.pollIfDue())

  function setPollTimer(): void {
    clearTimeout(pollTimer)
    const { nextPollAt } = store.getState()
    if (appIsOpen && nextPollAt !== null) {
      const waitMs = Math.max(MIN_TIMER_MS, nextPollAt - Date.now())
      // Set again even if no poll was due, as after the clock is put back.
      pollTimer = setTimeout(() => pollIfDue().then(setPollTimer), waitMs)
    }
  }
  store.subscribe((state, before) => {
    if (state.nextPollAt !== before.nextPollAt) setPollTimer()
  })

  return {
    store,
    ready,
    idle: () => work.idle(),
    send: (command) => caughtUp(() => speakers.commands.send(command)),
    dragVolume(roomId, level) {
      const command = { type: 'setVolume', roomId, level } as const
      void caughtUp(() => speakers.commands.send(command, true))
    },
    wake,
    pollIfDue,
    setAppOpen(open) {
      if (open === appIsOpen) return
      appIsOpen = open
      clearTimeout(pollTimer)
      if (!open) return
      speakers.poller.searchIfSilent()
      void wake().then(setPollTimer)
      // The widget's chip opens the Room Picker a moment before the app counts as open.
      speakers.roomWatch.checkAll()
    },
    discovery: {
      search: () => caughtUp(() => speakers.discoverer.search()),
      addByAddress: (text) =>
        caughtUp(() => speakers.discoverer.addByAddress(text)),
      chooseRoom: (roomId) => speakers.discoverer.chooseRoom(roomId),
      async forgetAll() {
        speakers.retire()
        persistence.overwrite(WITHOUT_SPEAKERS)
        speakers = new SpeakerControl(shared)
        await work.track(artCache.clear().catch(() => undefined))
      },
    },
    rooms: {
      select(roomId) {
        const { household, selectedRoomId } = store.getState()
        if (!findRoom(household, roomId)) return
        const isNew = roomId !== selectedRoomId
        updateChanged(
          store,
          isNew ? selecting(roomId) : { removedRoomName: null },
        )
      },
      watch: () => speakers.roomWatch.watch(),
      setGrouped: (roomId, grouped) =>
        work.track(speakers.grouping.setGrouped(roomId, grouped)),
    },
    favorites: {
      load: () => caughtUp(() => speakers.favorites.load()),
      pin: (item) => speakers.favorites.pin(item),
      unpin: (pinId) => speakers.favorites.unpin(pinId),
      move: (from, to) => speakers.favorites.move(from, to),
    },
    settings: createPreferences(store),
    art: { load: (artUrl, signal) => speakers.art.load(artUrl, signal) },
  }
}
