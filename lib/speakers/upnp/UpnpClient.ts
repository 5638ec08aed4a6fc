import { MAX_VOLUME } from '@/constants/limits'
import { REQUEST_TIMEOUT_MS, SLOW_ACTION_MS } from '@/constants/timing'
import type {
  Boundary,
  SpeakerReply,
  SpeakerRequest,
} from '@/lib/network/Boundary'
import { failureKind, RequestError } from '@/lib/network/RequestError'
import type { SsdpPort } from '@/lib/ports'
import { memberUri } from '../sources'
import type { Playing, SpeakerClient, TransportButton } from '../SpeakerClient'
import type {
  Address,
  Announcement,
  Device,
  LibraryItem,
  Loudness,
  Media,
  Playable,
  Topology,
  VolumeTarget,
} from '../types'
import { browseAll } from './browse'
import { DESCRIPTION_PATH, readDescription } from './description'
import {
  combineNowPlaying,
  readMediaInfo,
  readOffers,
  readPositionInfo,
  readTransportInfo,
} from './nowPlaying'
import { readSoapReply, soapRequest, type Arguments, type Call } from './soap'
import { readAnnouncement, SEARCH_MESSAGE } from './ssdp'
import { readTopology } from './topology'
import { numberOf, textOf, type XmlElement } from './xml'

export class UpnpClient implements SpeakerClient {
  /** Every poll asks for the topology, which is large and seldom changes. */
  private lastTopology?: { text: string; topology: Topology }

  constructor(
    private readonly boundary: Boundary,
    private readonly ssdp: SsdpPort,
  ) {}

  search(
    listenMs: number,
    onFound: (speaker: Announcement) => void,
  ): Promise<void> {
    return this.ssdp(SEARCH_MESSAGE, listenMs, (datagram) => {
      const speaker = readAnnouncement(datagram)
      if (speaker) onFound(speaker)
    })
  }

  async describe(speaker: Address): Promise<Device> {
    const reply = await this.fetch(speaker, { path: DESCRIPTION_PATH })
    if (reply.status !== 200) throw new RequestError('stranger')
    return readDescription(reply.text)
  }

  async readHouseholdId(speaker: Address): Promise<string> {
    const call: Call = ['DeviceProperties', 'GetHouseholdID']
    return textOf(await this.read(speaker, call), 'CurrentHouseholdID')
  }

  async readTopology(speaker: Address): Promise<Topology> {
    const call: Call = ['ZoneGroupTopology', 'GetZoneGroupState']
    const reply = await this.fetch(speaker, soapRequest(call))
    if (this.lastTopology?.text !== reply.text) {
      const state = textOf(readSoapReply(reply, call[1]), 'ZoneGroupState')
      this.lastTopology = { text: reply.text, topology: readTopology(state) }
    }
    return this.lastTopology.topology
  }

  async readGroupMemberIds(coordinator: Address): Promise<string[]> {
    const call: Call = ['ZoneGroupTopology', 'GetZoneGroupAttributes']
    const reply = await this.read(coordinator, call)
    return textOf(reply, 'CurrentZonePlayerUUIDsInGroup').split(',')
  }

  async readMedia(speaker: Address): Promise<Media> {
    const call: Call = ['AVTransport', 'GetMediaInfo']
    return readMediaInfo(await this.read(speaker, call))
  }

  async readPlaying(coordinator: Address): Promise<Playing> {
    const [media, position, transport, actions] = await Promise.all([
      this.readMedia(coordinator),
      this.read(coordinator, ['AVTransport', 'GetPositionInfo']),
      this.read(coordinator, ['AVTransport', 'GetTransportInfo']),
      this.read(coordinator, ['AVTransport', 'GetCurrentTransportActions']),
    ])
    const nowPlaying = combineNowPlaying(
      media,
      readPositionInfo(position, media.source === 'radio'),
      readTransportInfo(transport),
      readOffers(textOf(actions, 'Actions')),
    )
    return { nowPlaying, media }
  }

  async readLoudness(target: VolumeTarget): Promise<Loudness> {
    const [level, mute] = await Promise.all([
      this.read(target.address, loudnessCall(target, 'Get', 'Volume')),
      this.read(target.address, loudnessCall(target, 'Get', 'Mute')),
    ])
    const volume = Math.min(MAX_VOLUME, numberOf(level, 'CurrentVolume'))
    // A fixed line-out always reads full, so other rooms are spared the question.
    const mayBeFixed = volume === MAX_VOLUME && !target.wholeGroup
    return {
      volume,
      muted: textOf(mute, 'CurrentMute') === '1',
      volumeFixed: mayBeFixed && (await this.isOutputFixed(target.address)),
    }
  }

  async readLibrary(speaker: Address): Promise<LibraryItem[]> {
    const read = (call: Call): Promise<XmlElement> => this.read(speaker, call)
    const lists = await Promise.all([
      browseAll(read, 'SERVICE_FAVORITE'),
      browseAll(read, 'PLAYLIST'),
    ])
    return lists.flat()
  }

  async readPlayMode(coordinator: Address): Promise<string> {
    const call: Call = ['AVTransport', 'GetTransportSettings']
    return textOf(await this.read(coordinator, call), 'PlayMode')
  }

  async press(
    coordinator: Address,
    button: TransportButton,
    timeoutMs?: number,
  ): Promise<void> {
    const args: Arguments = button === 'Play' ? { Speed: 1 } : {}
    await this.command(coordinator, ['AVTransport', button, args], timeoutMs)
  }

  async load(coordinator: Address, item: Playable): Promise<void> {
    await this.slowCommand(coordinator, 'SetAVTransportURI', {
      CurrentURI: item.uri,
      CurrentURIMetaData: item.metadata,
    })
  }

  async enqueue(coordinator: Address, item: Playable): Promise<number> {
    const reply = await this.slowCommand(coordinator, 'AddURIToQueue', {
      EnqueuedURI: item.uri,
      EnqueuedURIMetaData: item.metadata,
      DesiredFirstTrackNumberEnqueued: 0,
      EnqueueAsNext: 0,
    })
    // An empty playlist is accepted, and leaves nothing to jump to.
    if (numberOf(reply, 'NumTracksAdded') === 0) throw new RequestError('fault')
    return numberOf(reply, 'FirstTrackNumberEnqueued')
  }

  async seekTrack(coordinator: Address, trackNumber: number): Promise<void> {
    const args = { Unit: 'TRACK_NR', Target: trackNumber }
    await this.slowCommand(coordinator, 'Seek', args)
  }

  async seekTime(coordinator: Address, positionSec: number): Promise<void> {
    const Target = new Date(positionSec * 1000).toISOString().slice(11, 19)
    await this.slowCommand(coordinator, 'Seek', { Unit: 'REL_TIME', Target })
  }

  async setPlayMode(coordinator: Address, mode: string): Promise<void> {
    await this.slowCommand(coordinator, 'SetPlayMode', { NewPlayMode: mode })
  }

  async snapshotGroupVolume(coordinator: Address): Promise<void> {
    const call: Call = ['GroupRenderingControl', 'SnapshotGroupVolume']
    await this.command(coordinator, call)
  }

  async setVolume(target: VolumeTarget, level: number): Promise<void> {
    const call = loudnessCall(target, 'Set', 'Volume', { DesiredVolume: level })
    await this.command(target.address, call)
  }

  async stepVolume(target: VolumeTarget, by: number): Promise<void> {
    const call = loudnessCall(target, 'SetRelative', 'Volume', {
      Adjustment: by,
    })
    await this.command(target.address, call)
  }

  async setMute(target: VolumeTarget, muted: boolean): Promise<void> {
    const args = { DesiredMute: muted ? 1 : 0 }
    await this.command(
      target.address,
      loudnessCall(target, 'Set', 'Mute', args),
    )
  }

  join(speaker: Address, coordinatorId: string): Promise<void> {
    return this.load(speaker, { uri: memberUri(coordinatorId), metadata: '' })
  }

  async leave(speaker: Address): Promise<void> {
    await this.slowCommand(speaker, 'BecomeCoordinatorOfStandaloneGroup')
  }

  async handOver(coordinator: Address, successorId: string): Promise<void> {
    await this.slowCommand(coordinator, 'DelegateGroupCoordinationTo', {
      NewCoordinator: successorId,
      RejoinGroup: 0,
    })
  }

  private async isOutputFixed(speaker: Address): Promise<boolean> {
    try {
      const call: Call = ['RenderingControl', 'GetOutputFixed']
      return textOf(await this.read(speaker, call), 'CurrentFixed') === '1'
    } catch (error) {
      // Speakers without a line-out refuse the question.
      if (failureKind(error) === 'fault') return false
      throw error
    }
  }

  /** Reads are safe to repeat, so a hang-up gets a second try within the same time. */
  private async fetch(
    speaker: Address,
    request: Omit<SpeakerRequest, 'timeoutMs'>,
  ): Promise<SpeakerReply> {
    const deadline = Date.now() + REQUEST_TIMEOUT_MS
    const ask = (): Promise<SpeakerReply> =>
      this.boundary.askSpeaker(speaker, {
        ...request,
        timeoutMs: deadline - Date.now(),
      })
    try {
      return await ask()
    } catch (error) {
      if (failureKind(error) === 'broken') return ask()
      throw error
    }
  }

  private async read(speaker: Address, call: Call): Promise<XmlElement> {
    return readSoapReply(await this.fetch(speaker, soapRequest(call)), call[1])
  }

  private async command(
    speaker: Address,
    call: Call,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<XmlElement> {
    const request = { ...soapRequest(call), timeoutMs }
    const reply = await this.boundary.askSpeaker(speaker, request)
    return readSoapReply(reply, call[1])
  }

  private slowCommand(
    speaker: Address,
    action: string,
    args?: Arguments,
  ): Promise<XmlElement> {
    return this.command(speaker, ['AVTransport', action, args], SLOW_ACTION_MS)
  }
}

function loudnessCall(
  { wholeGroup }: VolumeTarget,
  verb: 'Get' | 'Set' | 'SetRelative',
  noun: 'Volume' | 'Mute',
  args?: Arguments,
): Call {
  return wholeGroup
    ? ['GroupRenderingControl', `${verb}Group${noun}`, args]
    : ['RenderingControl', verb + noun, { Channel: 'Master', ...args }]
}
