import type { StoreApi } from 'zustand/vanilla'
import type { Appearance } from '@/lib/appearance/palettes'
import type { LibraryItem } from '@/lib/speakers/types'
import type { AppState, VolumeConfig } from '@/lib/stores/state'

export type RoomAction =
  | { type: 'play' }
  /** Stops a source that cannot pause. */
  | { type: 'pause' }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'setVolume'; level: number }
  /** A bar of the widget's slider: one tap raises the volume only so far. */
  | { type: 'volumeBar'; level: number }
  | { type: 'stepVolume'; by: number }
  | { type: 'setMute'; muted: boolean }
  | { type: 'startPin'; pinId: string }
  | { type: 'retry' }

/** A command carries the room that it was drawn for, and never reaches another. */
export type RoomCommand = RoomAction & { roomId: string }

/** A refusal's message is ready to show. */
export type Outcome = { ok: true } | { ok: false; message: string }

/** Everything that screens and widget taps can do. No promise here rejects. */
export interface Controller {
  store: StoreApi<AppState>
  /** Resolves once stored state and the network's state are in the store. */
  ready: Promise<void>
  /** Resolves when no request, pending state or storage write is left. */
  idle(): Promise<void>

  /** Shows its result at once, and resolves when the speaker has answered it. */
  send(command: RoomCommand): Promise<void>
  /** For a moving slider: throttled. Commit the last value with `send`. */
  dragVolume(roomId: string, level: number): void
  /** Reads the selected room now. Like every job here, it first retries failed storage. */
  wake(): Promise<void>
  /** Reads the selected room if `nextPollAt` has come. */
  pollIfDue(): Promise<void>
  /** While the app is open, the controller keeps its own poll timer. */
  setAppOpen(open: boolean): void

  discovery: {
    /** Fills `discovery` for up to 8 s, and updates the stored household if it is found. */
    search(): Promise<void>
    /** The same, from one speaker's typed address. */
    addByAddress(text: string): Promise<Outcome>
    /** Completes setup with a room from `discovery.found`, even while searching. */
    chooseRoom(roomId: string): void
    forgetAll(): Promise<void>
  }
  rooms: {
    select(roomId: string): void
    /** Keeps `roomStatus` fresh until the returned function is called. */
    watch(): () => void
    /** Joins or leaves the selected room's group. Resolves when the speakers agree. */
    setGrouped(roomId: string, grouped: boolean): Promise<Outcome>
  }
  favorites: {
    load(): Promise<void>
    pin(item: LibraryItem): Outcome
    /** Returns the undo. */
    unpin(pinId: string): () => Outcome
    move(fromIndex: number, toIndex: number): void
  }
  settings: {
    setAppearance(change: Partial<Appearance>): void
    setVolumeMode(mode: VolumeConfig['mode']): void
    setPresetCount(count: number): void
    /** Takes the level as the user typed it. */
    setPresetLevel(index: number, text: string): Outcome
    setLiveUpdates(on: boolean): void
  }
  art: {
    /** The cached image's URI, or null on failure. Aborting drops a download that has not begun. */
    load(artUrl: string, signal?: AbortSignal): Promise<string | null>
  }
}
