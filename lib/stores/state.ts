import type { Appearance } from '@/lib/appearance/palettes'
import type { Network } from '@/lib/ports'
import type {
  Address,
  LibraryItem,
  Loudness,
  NowPlaying,
  Playable,
} from '@/lib/speakers/types'

export interface Speaker extends Address {
  id: string
  roomName: string
  /** Null until its description has been read. */
  model: string | null
  lastSeen: number
  reachable: boolean
}

export interface Room {
  /** Also the id of the speaker that takes its commands. */
  id: string
  name: string
  /** Rooms that share a coordinator are a group. A room alone is its own. */
  coordinatorId: string
}

export interface Household {
  id: string
  speakers: Speaker[]
  /** Sorted by name. */
  rooms: Room[]
}

export interface Playback extends NowPlaying, Loudness {
  roomId: string
  /** The moment at which `positionSec` held. It moves only when the clock must jump. */
  fetchedAt: number
}

/** A pin's slot is its place in the list. */
export interface Pin extends Playable {
  /** Derived from `uri`, and safe to put in a tap. */
  id: string
  title: string
  artUrl: string | null
  sourceKind: LibraryItem['sourceKind']
}

export interface VolumeConfig {
  mode: 'PRESETS' | 'SLIDER'
  presetCount: number
  /** Always five, so that hidden levels are kept. */
  presetLevels: number[]
}

/** Each field is one record in storage. */
export interface StoredState {
  /** Null until setup is complete. */
  household: Household | null
  selectedRoomId: string | null
  /** The name of a selected room that left the household, until the user acts. */
  removedRoomName: string | null
  homeNetworks: Pick<Network, 'name' | 'subnet'>[]
  lastDiscoveryAt: number | null
  /** The selected room's, with the expected result of pending commands applied. */
  playback: Playback | null
  pins: Pin[]
  appearance: Appearance
  volumeConfig: VolumeConfig
  liveUpdates: boolean
}

/** "connecting" means that the selected room has not been asked yet. */
export type Presence =
  | 'connecting'
  | 'retrying'
  | 'online'
  | 'unreadable'
  | 'offline'
  | 'away'
  | 'upnpOff'

/** The disc spins, then a slow start says so; a failure flashes. */
export type PinStartPhase = 'spinning' | 'slow' | 'failed'

export interface FoundHousehold extends Household {
  /** "1" or "2" where known, to tell an S1 system from an S2 one. */
  generation: string | null
}

export interface Discovery {
  status: 'idle' | 'searching' | 'done'
  /** Grows while searching. */
  found: FoundHousehold[]
  /** "upnpOff" can stand beside rooms found in another household. */
  problem: 'noWifi' | 'nothingFound' | 'upnpOff' | null
}

export type RoomStatus =
  | { kind: 'offline' }
  | { kind: 'upnpOff' }
  /** A group's members have no music of their own: see their coordinator's status. */
  | { kind: 'online'; nowPlaying: NowPlaying | null }

export interface Library {
  status: 'idle' | 'loading' | 'ready' | 'failed'
  /** Favorites, then playlists. Kept while loading again, and after a failure. */
  items: LibraryItem[]
}

export interface AppState extends StoredState {
  /** False until storage has been read. */
  loaded: boolean
  storageProblem: 'read' | 'write' | null
  network: Network
  presence: Presence
  /** After this moment `playback` may be stale, and must not look live. */
  liveUntil: number
  /** Null where there is nothing to poll: before setup, or away from home. */
  nextPollAt: number | null
  /** A few words on a command that failed. It clears itself. */
  notice: string | null
  pinStart: { pinId: string; phase: PinStartPhase } | null
  /** Local URIs of the current cover and the pins' art, by `artUrl`. */
  art: Record<string, string>
  discovery: Discovery
  /** By speaker id, while a screen watches. A speaker is absent until it is known. */
  roomStatus: Record<string, RoomStatus>
  /** Group changes that the speakers have not confirmed yet, by room id. */
  regrouping: Record<string, 'joining' | 'leaving'>
  library: Library
}
