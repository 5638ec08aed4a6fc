import { MAX_SPEAKERS } from '@/constants/limits'
import { failureKind } from '@/lib/network/RequestError'
import { sameAddress } from '@/lib/speakers/address'
import type { SpeakerClient } from '@/lib/speakers/SpeakerClient'
import type { Announcement, Device, Topology } from '@/lib/speakers/types'
import { sleep } from '@/lib/time'
import { listedSpeakers } from './household'
import {
  identify,
  merged,
  refusesTopology,
  topologyFromPieces,
  type Piece,
} from './piecedTopology'

/** What a scan has learnt of one household. */
export interface Finding {
  householdId: string
  topology: Topology
  /** Set where the household refuses its topology, so that a missing speaker proves nothing. */
  pieces: Piece[] | null
  devices: Device[]
  asking?: Promise<unknown>
}

interface ScanOptions {
  /** Ignores every other household, and reads no descriptions that it can do without. */
  onlyHouseholdId?: string
  onTopology(finding: Finding): void
  onDevice?(device: Device): void
}

/** How long the others leave a speaker to answer for them all. */
const HEAD_START_MS = 500

/** Turns speakers' announcements into households. Rooms come from topology, never from the replies. */
export class Scan {
  readonly findings = new Map<string, Finding>()
  readonly heardIds = new Set<string>()
  metUpnpOff = false
  private readonly following = new Set<string>()

  constructor(
    private readonly client: SpeakerClient,
    private readonly options: ScanOptions,
  ) {}

  /** Follows up a speaker's first reply. One that fails is tried again at its next. */
  async hear(speaker: Announcement): Promise<void> {
    if (this.following.has(speaker.id) || this.heardIds.size >= MAX_SPEAKERS) {
      return
    }
    this.following.add(speaker.id)
    this.heardIds.add(speaker.id)
    try {
      await this.follow(speaker)
    } catch (error) {
      if (failureKind(error) === 'upnpOff') this.metUpnpOff = true
      this.following.delete(speaker.id)
    }
  }

  async follow(speaker: Announcement): Promise<void> {
    const { onlyHouseholdId } = this.options
    const householdId =
      speaker.householdId ?? (await this.client.readHouseholdId(speaker))
    if (onlyHouseholdId && householdId !== onlyHouseholdId) return

    const finding = this.findingOf(householdId)
    if (finding.asking)
      await Promise.race([finding.asking, sleep(HEAD_START_MS)])
    // Subs and surrounds can serve a stale topology.
    if (!finding.pieces && !speaker.bondedTo && !lists(finding, speaker)) {
      const asking = this.askForTopology(finding, speaker)
      finding.asking = asking.catch(() => undefined)
      await asking
    }
    if (finding.pieces) await this.addPiece(finding, finding.pieces, speaker)
    else if (!onlyHouseholdId) await this.describe(finding, speaker)
  }

  private async askForTopology(
    finding: Finding,
    speaker: Announcement,
  ): Promise<void> {
    try {
      const topology = await this.client.readTopology(speaker)
      finding.topology = merged(finding.topology, topology)
      this.options.onTopology(finding)
    } catch (error) {
      if (!refusesTopology(error)) throw error
      finding.pieces ??= []
    }
  }

  private async addPiece(
    finding: Finding,
    pieces: Piece[],
    speaker: Announcement,
  ): Promise<void> {
    const { id, host, port } = speaker
    const [device, coordinatorId] = await Promise.all([
      this.describe(finding, speaker),
      speaker.bondedTo ? null : this.readCoordinatorId(speaker),
    ])
    if (pieces.some((piece) => piece.id === id)) return
    pieces.push({ id, host, port, name: device.roomName, coordinatorId })
    finding.topology = topologyFromPieces(pieces)
    this.options.onTopology(finding)
  }

  private async readCoordinatorId(
    speaker: Announcement,
  ): Promise<string | null> {
    try {
      return (await this.client.readMedia(speaker)).coordinatorId ?? speaker.id
    } catch (error) {
      // A bridge has no transport to ask.
      if (['stranger', 'fault'].includes(failureKind(error))) return null
      throw error
    }
  }

  private async describe(
    finding: Finding,
    speaker: Announcement,
  ): Promise<Device> {
    const device = await identify(this.client, speaker)
    finding.devices.push(device)
    this.options.onDevice?.(device)
    return device
  }

  private findingOf(householdId: string): Finding {
    const finding = this.findings.get(householdId) ?? {
      householdId,
      topology: { rooms: [], hidden: [], vanishedIds: [] },
      pieces: null,
      devices: [],
    }
    this.findings.set(householdId, finding)
    return finding
  }
}

function lists({ topology }: Finding, speaker: Announcement): boolean {
  return listedSpeakers(topology).some(
    (listed) => listed.id === speaker.id && sameAddress(listed, speaker),
  )
}
