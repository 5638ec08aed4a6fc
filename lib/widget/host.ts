import type { RoomCommand } from '@/lib/control/Controller'
import type { Frame } from './frame/types'

export interface WidgetFrames {
  frame: Frame
  /** Laid over `frame` once the state may be stale: still bars, no clock, nothing pending. */
  resting: Frame
  /** What to paint at once for a tap, since JavaScript may need seconds to start. */
  previews: { command: RoomCommand; patch: Frame; lastsMs: number }[]
}

export interface WidgetSchedule {
  /** The coming seconds' clock and bar, in order, so that the host holds no formula. */
  ticks: { at: number; patch: Frame }[]
  /** When to paint `resting`. */
  restAt: number
  /** When to send the next "poll" event, or null for never. */
  nextPollAt: number | null
  /** The user's switch. While it is off, the host neither ticks nor polls. */
  liveUpdates: boolean
}

/** What the host sends to the one TypeScript handler. Times are epoch milliseconds. */
export type WidgetEvent =
  | { type: 'tap'; command: RoomCommand; at: number }
  | { type: 'poll' }
  /** A widget was placed, the phone was unlocked, or it joined or left Wi-Fi. */
  | { type: 'wake' }
  /** The notification's Stop action. */
  | { type: 'stopLiveUpdates' }

export interface WidgetHostPort {
  /** Draws and stores a full frame on every widget. */
  show(frames: WidgetFrames, schedule: WidgetSchedule): void
  /** Replaces the schedule of the frame on show. */
  schedule(schedule: WidgetSchedule): void
}
