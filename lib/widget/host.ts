import type { RoomCommand } from '@/lib/control/Controller'

export type WidgetSize = 'medium' | 'large'

export type Destination = 'home' | 'rooms' | 'favorites'

export type Tap =
  | { open: Destination }
  /** The host paints `patch` at once, until a new frame comes or `patchMs` passes. */
  | { command: RoomCommand; patch?: Frame; patchMs?: number }

export interface PartState {
  visible?: boolean
  text?: string
  /** Opaque, as #RRGGBB. */
  tint?: string
  /** 0 to 1. */
  alpha?: number
  /** A cached file's URI. */
  image?: string | null
  /** A bar's fill, 0 to 1000. */
  value?: number
  label?: string | null
  tap?: Tap | null
}

/** What each part of the layout shows, by part id. */
export type Frame = Record<string, PartState>

export interface WidgetFrames {
  frame: Frame
  /** Laid over `frame` once the state may be stale: still bars, no clock, nothing pending. */
  resting: Frame
}

export interface WidgetSchedule {
  /** The coming seconds' clock and bar, in order, so that the host holds no formula. */
  ticks: { at: number; patch: Frame }[]
  /** When to paint `resting`. */
  liveUntil: number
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
  show(frames: WidgetFrames): void
  schedule(schedule: WidgetSchedule): void
  /** Asks the launcher to place a widget. False where it cannot. */
  requestPin(size: WidgetSize): Promise<boolean>
}
