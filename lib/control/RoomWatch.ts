import { failureKind, isSilence } from '@/lib/network/RequestError'
import type { NowPlaying } from '@/lib/speakers/types'
import { findRoom } from '@/lib/stores/selectors'
import type { RoomStatus, Speaker } from '@/lib/stores/state'
import type { ControlContext } from './context'
import { withSpeaker } from './household'
import { identify } from './piecedTopology'
import { withReachability } from './presence'
import type { Routes } from './Routes'

const WATCH_GAP_MS = 5000

/** Keeps every speaker's status fresh for a screen that lists them. None waits for another. */
export class RoomWatch {
  private watchers = 0
  private timer?: ReturnType<typeof setInterval>
  private readonly busy = new Set<string>()
  private readonly identified = new Set<string>()

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
    private readonly isAppOpen: () => boolean,
  ) {}

  watch(): () => void {
    if (this.watchers++ === 0) {
      this.timer = setInterval(() => this.checkAll(), WATCH_GAP_MS)
    }
    this.checkAll()
    return () => {
      if (--this.watchers > 0) return
      clearInterval(this.timer)
      this.identified.clear()
      this.context.update({ roomStatus: {} })
    }
  }

  checkAll(): void {
    const { household, presence } = this.context.state()
    if (this.watchers === 0 || !this.isAppOpen() || presence === 'away') return
    for (const speaker of household?.speakers ?? []) {
      if (!this.busy.has(speaker.id))
        this.context.work.track(this.check(speaker))
    }
  }

  private async check(speaker: Speaker): Promise<void> {
    this.busy.add(speaker.id)
    const status = await this.readStatus(speaker)
    this.busy.delete(speaker.id)
    if (this.watchers === 0) return
    const { household, roomStatus } = this.context.state()
    const reachable = status.kind !== 'offline'
    this.context.update({
      household: withReachability(household, speaker.id, reachable, 0),
      roomStatus: { ...roomStatus, [speaker.id]: status },
    })
  }

  private async readStatus(speaker: Speaker): Promise<RoomStatus> {
    const whereabouts = `${speaker.id} ${speaker.host}:${speaker.port}`
    try {
      const [nowPlaying] = await Promise.all([
        this.readMusic(speaker),
        this.identified.has(whereabouts) || this.noteSighting(speaker),
      ])
      this.identified.add(whereabouts)
      return { kind: 'online', nowPlaying }
    } catch (error) {
      this.identified.delete(whereabouts)
      if (failureKind(error) === 'upnpOff') return { kind: 'upnpOff' }
      return isSilence(error)
        ? { kind: 'offline' }
        : { kind: 'online', nowPlaying: null }
    }
  }

  private async noteSighting(speaker: Speaker): Promise<void> {
    const { model } = await identify(this.context.client, speaker)
    const { household } = this.context.state()
    const sighting = { model, lastSeen: Date.now() }
    this.context.update({
      household: withSpeaker(household, speaker.id, sighting),
    })
  }

  private async readMusic(speaker: Speaker): Promise<NowPlaying | null> {
    const { client } = this.context
    const room = findRoom(this.context.state().household, speaker.id)
    if (!room) return null
    const { media, nowPlaying } =
      room.coordinatorId === room.id
        ? await client.readPlaying(speaker)
        : { media: await client.readMedia(speaker), nowPlaying: null }

    // Without a topology, this is the only way to learn of other rooms' groups.
    const hasRegrouped = (media.coordinatorId ?? room.id) !== room.coordinatorId
    if (hasRegrouped) await this.routes.confirm(room.id)
    return media.coordinatorId ? null : nowPlaying
  }
}
