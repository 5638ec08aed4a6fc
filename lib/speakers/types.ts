export interface Address {
  host: string
  port: number
}

export interface Device {
  id: string
  roomName: string
  model: string | null
  /** "1" or "2", on firmware that says. */
  generation: string | null
}

export interface TopologyRoom extends Address {
  id: string
  name: string
  coordinatorId: string
}

export interface Topology {
  rooms: TopologyRoom[]
  /** Pair halves, subs, surrounds and bridges. */
  hidden: (Address & { id: string; name: string })[]
  /** Still part of the household, but asleep or switched off. */
  vanishedIds: string[]
}

export const TRANSPORTS = [
  'PLAYING',
  'PAUSED',
  'STOPPED',
  'TRANSITIONING',
  'UNKNOWN',
] as const
export type Transport = (typeof TRANSPORTS)[number]

export const SOURCE_KINDS = [
  'none',
  'queue',
  'track',
  'radio',
  'tv',
  'line-in',
  'airplay',
  'spotify-connect',
  'group-member',
] as const
export type SourceKind = (typeof SOURCE_KINDS)[number]

/** The buttons that the source offers. */
export interface Offers {
  play: boolean
  pause: boolean
  stop: boolean
  next: boolean
  previous: boolean
}

export interface NowPlaying {
  transport: Transport
  source: SourceKind
  title: string | null
  artist: string | null
  album: string | null
  station: string | null
  /** As the speaker wrote it, so it may be relative to the speaker. */
  artUrl: string | null
  trackNumber: number
  /** Null where unknown: show elapsed time and no bar. */
  durationSec: number | null
  /** Null where unknown: show no clock. */
  positionSec: number | null
  offers: Offers
}

export interface Loudness {
  volume: number
  muted: boolean
  /** A line-out whose level the speaker will not change. */
  volumeFixed: boolean
}

export interface Playable {
  uri: string
  /** DIDL-Lite, sent back to the speaker unchanged. */
  metadata: string
}

/** What a speaker has loaded. */
export interface Media extends Playable {
  source: SourceKind
  tracks: number
  station: string | null
  artUrl: string | null
  /** Set where the speaker only follows another. */
  coordinatorId: string | null
}

export interface LibraryItem {
  /** The speakers renumber these, so `uri` is what identifies an item. */
  id: string
  title: string
  /** The speaker's own line about it, such as "TuneIn station". */
  description: string | null
  artUrl: string | null
  sourceKind: 'SERVICE_FAVORITE' | 'PLAYLIST'
  /** Null for a shortcut, which only the Sonos app can open. */
  uri: string | null
  metadata: string
}

/** A speaker's reply to a search. */
export interface Announcement extends Address {
  id: string
  householdId: string | null
  /** The soundbar or speaker that a sub or surround belongs to. */
  bondedTo: string | null
}

/** A room's own speaker, or the coordinator of a whole group. */
export interface VolumeTarget {
  address: Address
  wholeGroup: boolean
}
