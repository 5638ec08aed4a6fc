import type {
  Address,
  Announcement,
  Device,
  LibraryItem,
  Loudness,
  Media,
  NowPlaying,
  Playable,
  Topology,
  VolumeTarget,
} from './types'

export type TransportButton = 'Play' | 'Pause' | 'Stop' | 'Next' | 'Previous'

export interface Playing {
  nowPlaying: NowPlaying
  media: Media
}

/** What can be asked of speakers. Failures are `RequestError`s, and each command is sent once. */
export interface SpeakerClient {
  search(
    listenMs: number,
    onFound: (speaker: Announcement) => void,
  ): Promise<void>
  describe(speaker: Address): Promise<Device>
  readHouseholdId(speaker: Address): Promise<string>
  readTopology(speaker: Address): Promise<Topology>
  readGroupMemberIds(coordinator: Address): Promise<string[]>
  readMedia(speaker: Address): Promise<Media>
  readPlaying(coordinator: Address): Promise<Playing>
  readLoudness(target: VolumeTarget): Promise<Loudness>
  readLibrary(speaker: Address): Promise<LibraryItem[]>
  readPlayMode(coordinator: Address): Promise<string>

  press(
    coordinator: Address,
    button: TransportButton,
    timeoutMs?: number,
  ): Promise<void>
  load(coordinator: Address, item: Playable): Promise<void>
  /** Appends to the queue, and resolves with the number of the first new track. */
  enqueue(coordinator: Address, item: Playable): Promise<number>
  seekTrack(coordinator: Address, trackNumber: number): Promise<void>
  seekTime(coordinator: Address, positionSec: number): Promise<void>
  setPlayMode(coordinator: Address, mode: string): Promise<void>

  /** Group volume scales the members by the ratios last stored with this. */
  snapshotGroupVolume(coordinator: Address): Promise<void>
  setVolume(target: VolumeTarget, level: number): Promise<void>
  stepVolume(target: VolumeTarget, by: number): Promise<void>
  setMute(target: VolumeTarget, muted: boolean): Promise<void>

  join(speaker: Address, coordinatorId: string): Promise<void>
  leave(speaker: Address): Promise<void>
  /** The coordinator leaves, and the rest play on under `successorId`. */
  handOver(coordinator: Address, successorId: string): Promise<void>
}
