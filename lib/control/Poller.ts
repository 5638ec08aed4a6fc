import equal from 'fast-deep-equal'
import { CONFIRMATION_MS, POLL_MS } from '@/constants/timing'
import { isSilence } from '@/lib/network/RequestError'
import { selectedRoom } from '@/lib/stores/selectors'
import { sleep } from '@/lib/time'
import { Backoff, MAX_POLL_GAP_MS } from './Backoff'
import type { ControlContext } from './context'
import { presenceAfter, withReachability } from './presence'
import { endsAt } from './progress'
import { readRoom } from './readRoom'
import { RoomPlayback } from './RoomPlayback'
import type { Routes } from './Routes'

/** The waits between re-reads while the state has not settled. */
const SETTLING_MS = [250, 500, 500, 1000, 1000, 1000, 2000, 2000]
/** The next track needs a moment to load. */
const AFTER_TRACK_MS = 300
/** A host's timer and this clock never agree exactly. */
const EARLY_MS = 250

/** Reads the selected room, and decides what to show and when to read again. */
export class Poller {
  private readonly rooms = new Map<string, RoomPlayback>()
  private readonly backoff = new Backoff()
  /** The poll under way. A newer one takes over from it. */
  private turn: symbol | null = null
  private rereads = 0
  private heardAt = 0

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
    private readonly searchSilently: () => Promise<void>,
  ) {}

  playbackOf(roomId: string): RoomPlayback {
    const room =
      this.rooms.get(roomId) ?? new RoomPlayback(this.context, roomId)
    this.rooms.set(roomId, room)
    return room
  }

  /** The next silence makes one search for the household. */
  searchIfSilent(): void {
    this.backoff.searchSoon()
  }

  /** Forgets what was learnt of the last selected room. */
  followSelection(): Promise<void> {
    this.backoff.reset()
    this.heardAt = 0
    return this.pollNow()
  }

  pollNow(): Promise<void> {
    this.rereads = 0
    return this.takeTurn((room, isMine) => this.poll(room, isMine))
  }

  async pollIfDue(): Promise<void> {
    const { nextPollAt, presence } = this.context.state()
    if (this.turn || presence === 'away') return
    const wait = (nextPollAt ?? 0) - Date.now()
    const clockWasSetBack = wait > MAX_POLL_GAP_MS
    if (wait > EARLY_MS && !clockWasSetBack) return
    await this.takeTurn((room, isMine) => this.poll(room, isMine))
  }

  /** A command has met what a poll would, so no time is spent on finding it out again. */
  reportFailure(error: unknown): Promise<void> {
    return this.takeTurn(async (room, isMine) => {
      if (await this.recover(room, error, isMine)) await this.poll(room, isMine)
    })
  }

  /** Reads any room once, and says whether its state has settled. */
  async read(room: RoomPlayback): Promise<boolean> {
    const askedAt = Date.now()
    const accept = room.beginRead()
    const { client } = this.context
    const settled = accept(
      ...(await readRoom(client, this.routes, room.roomId)),
    )
    const { household, network } = this.context.state()
    if (room.isSelected && network.onWifi) {
      this.backoff.reset()
      this.heardAt = Date.now()
      const trackEnd = endsAt(room.known) + AFTER_TRACK_MS
      const isOverdue = trackEnd <= this.heardAt + EARLY_MS
      const afterTrack = isOverdue
        ? this.heardAt + (settled ? 1000 : POLL_MS)
        : trackEnd
      this.context.update({
        presence: 'online',
        household: withReachability(household, room.roomId, true, this.heardAt),
        liveUntil: this.heardAt + CONFIRMATION_MS,
        nextPollAt: Math.min(askedAt + POLL_MS, afterTrack),
      })
    }
    return settled
  }

  private async takeTurn(
    job: (room: RoomPlayback, isMine: () => boolean) => Promise<void>,
  ): Promise<void> {
    const state = this.context.state()
    const room = selectedRoom(state)
    this.turn = null
    if (!room) return
    if (!state.network.onWifi) {
      return this.context.update({ presence: 'away', nextPollAt: null })
    }
    const turn = (this.turn = Symbol())
    const isMine = (): boolean =>
      this.turn === turn && !this.context.isRetired()
    await this.context.work.track(job(this.playbackOf(room.id), isMine))
    if (isMine()) this.turn = null
  }

  private async poll(room: RoomPlayback, isMine: () => boolean): Promise<void> {
    let hasRecovered = false
    while (isMine()) {
      try {
        if (await this.read(room)) {
          this.rereads = 0
          return
        }
        const wait = SETTLING_MS[this.rereads++]
        if (wait === undefined) return
        await sleep(wait)
      } catch (error) {
        if (!isMine()) return
        const hasNewRoute = await this.recover(room, error, isMine)
        if (!hasNewRoute || hasRecovered) return
        hasRecovered = true
      }
    }
  }

  /** Shows the failure at once, then looks for the room. True if it was found somewhere else. */
  private async recover(
    { roomId }: RoomPlayback,
    error: unknown,
    isMine: () => boolean,
  ): Promise<boolean> {
    const failed = this.routes.assumed(roomId)
    const hasMoved = (): boolean => !equal(failed, this.routes.assumed(roomId))
    this.routes.expire()
    this.backoff.countFailure()
    this.showFailure(roomId, error)

    if (isSilence(error)) await this.routes.askNeighbours(roomId)
    if (isMine() && !hasMoved() && this.backoff.claimSearch()) {
      await this.searchSilently()
    }
    if (!isMine()) return false
    // A neighbour's answer may have shown that this network is home after all.
    this.showFailure(roomId, error)
    return hasMoved()
  }

  private showFailure(roomId: string, error: unknown): void {
    const state = this.context.state()
    const presence = presenceAfter(error, state)
    const isAway = presence === 'away'
    const reachable = !isSilence(error)
    this.context.update({
      presence,
      household: withReachability(
        state.household,
        roomId,
        reachable,
        this.heardAt,
      ),
      nextPollAt: isAway ? null : Date.now() + this.backoff.pollGapMs,
    })
  }
}
