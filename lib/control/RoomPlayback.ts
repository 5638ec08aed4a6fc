import { CONFIRMATION_MS } from '@/constants/timing'
import type { Playing } from '@/lib/speakers/SpeakerClient'
import type { Loudness, Media } from '@/lib/speakers/types'
import type { Playback } from '@/lib/stores/state'
import { isWithin } from '@/lib/time'
import type { ControlContext } from './context'
import { anchored, endsAt } from './progress'

/** Commands in one lane run in order. The lanes do not wait for each other. */
export type Lane = 'transport' | 'volume'

/** A command's expected result. */
export interface Change {
  apply(playback: Playback): Playback
  /** Whether a reading shows it. Speakers can report the old state just after accepting a command. */
  isShownBy?(reading: Playback, expected: Playback): boolean
}

interface LaneState {
  /** Odd while a command is on the wire. */
  stamp: number
  last?: { change?: Change; at: number }
}

const CATCH_UP_MS = 1500

/** One room's playback: what its speakers last said, with pending commands on top. */
export class RoomPlayback {
  known: Playback | null
  media: Media | null = null
  private readAt = -Infinity
  private reads = 0
  private newestRead = 0
  private pending: Change[] = []
  private readonly lanes: Record<Lane, LaneState> = {
    transport: { stamp: 0 },
    volume: { stamp: 0 },
  }

  constructor(
    private readonly context: ControlContext,
    readonly roomId: string,
  ) {
    const { playback } = context.state()
    this.known = playback?.roomId === roomId ? playback : null
  }

  get isSelected(): boolean {
    return this.context.state().selectedRoomId === this.roomId
  }

  get isFresh(): boolean {
    return isWithin(CONFIRMATION_MS, this.readAt)
  }

  withChanges(changes: Change[]): Playback | null {
    const { known } = this
    return known && changes.reduce((shown, each) => each.apply(shown), known)
  }

  show(change: Change): void {
    this.pending.push(change)
    this.publish()
  }

  withdraw(changes: Change[]): void {
    this.pending = this.pending.filter((each) => !changes.includes(each))
    this.publish()
  }

  /** Sends a command. Once the speaker accepts it, its changes count as known. */
  async deliver(
    laneName: Lane,
    changes: Change[],
    send: () => Promise<void>,
  ): Promise<void> {
    const lane = this.lanes[laneName]
    lane.stamp++
    try {
      await send()
    } finally {
      lane.stamp++
    }
    lane.last = { change: changes.at(-1), at: Date.now() }
    this.known = this.withChanges(changes)
    this.withdraw(changes)
  }

  /** Believes the next reading, whatever the last command was expected to do. */
  expectNothing(): void {
    this.lanes.transport.last = undefined
  }

  /** Call this before reading. What it returns takes the reading, and says whether the state has settled. */
  beginRead(): (playing: Playing, loudness: Loudness) => boolean {
    const read = ++this.reads
    const stamps = {
      transport: this.lanes.transport.stamp,
      volume: this.lanes.volume.stamp,
    }
    return ({ nowPlaying, media }, loudness) => {
      if (read < this.newestRead) return false
      this.newestRead = read
      const fetchedAt = Date.now()
      const reading = {
        ...nowPlaying,
        ...loudness,
        roomId: this.roomId,
        fetchedAt,
      }
      const before = this.known ?? reading
      const believes = (lane: Lane): boolean =>
        isBelievable(reading, before, this.lanes[lane], stamps[lane])
      const transport = believes('transport')
      const level = believes('volume')
      const { volume, muted, volumeFixed } = level ? reading : before

      this.known = {
        ...(transport ? anchored(this.known, reading) : before),
        volume,
        muted,
        volumeFixed,
      }
      this.media = media
      this.readAt = fetchedAt
      this.publish()
      return transport && level && isSteady(reading)
    }
  }

  private publish(): void {
    // Until its first reading, a room that was selected again would show what it played back then.
    const isOutdated = !this.isFresh && !this.context.state().playback
    if (this.isSelected && !isOutdated) {
      this.context.update({ playback: this.withChanges(this.pending) })
    }
  }
}

function isBelievable(
  reading: Playback,
  expected: Playback,
  { stamp, last }: LaneState,
  stampWhenAsked: number,
): boolean {
  const crossedACommand = stamp !== stampWhenAsked || stamp % 2 === 1
  const lagsBehind =
    last !== undefined &&
    isWithin(CATCH_UP_MS, last.at) &&
    last.change?.isShownBy?.(reading, expected) === false
  return !crossedACommand && !lagsBehind
}

function isSteady(reading: Playback): boolean {
  return (
    reading.transport !== 'TRANSITIONING' &&
    reading.source !== 'group-member' &&
    endsAt(reading) > reading.fetchedAt
  )
}
