import { MESSAGES } from '@/constants/messages'
import { DISCOVERY_MS } from '@/constants/timing'
import { failureKind, type FailureKind } from '@/lib/network/RequestError'
import { parseAddress } from '@/lib/speakers/address'
import type { Announcement } from '@/lib/speakers/types'
import { findRoom } from '@/lib/stores/selectors'
import type { Discovery, FoundHousehold } from '@/lib/stores/state'
import { sleep } from '@/lib/time'
import type { ControlContext } from './context'
import type { Outcome } from './Controller'
import { withCurrentNetwork } from './homeNetworks'
import { withSpeaker, withTopology } from './household'
import { merged, topologyOf } from './piecedTopology'
import type { Routes } from './Routes'
import { Scan, type Finding } from './Scan'
import { adopting, selecting } from './selection'

/** A datagram can be lost, so the search is sent again this often. */
const ROUND_MS = 2000
const SILENT_ROUNDS = 2

const ADDRESS_PROBLEMS: Record<FailureKind, string> = {
  timeout: MESSAGES.addressSilent,
  broken: MESSAGES.addressSilent,
  forbidden: MESSAGES.addressNotLocal,
  upnpOff: MESSAGES.upnpOff,
  stranger: MESSAGES.addressNotSonos,
  unreadable: MESSAGES.addressNotSonos,
  tooLarge: MESSAGES.addressNotSonos,
  fault: MESSAGES.commandRefused,
}

/** Finds households: openly for Setup and Settings, and silently for a room that has gone quiet. */
export class Discoverer {
  private scan: Scan

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
  ) {
    this.scan = this.openScan()
  }

  async search(): Promise<void> {
    const scan = (this.scan = this.openScan())
    const goesOn = (): boolean =>
      this.scan === scan && this.context.state().network.onWifi
    if (goesOn()) this.publish(scan, 'searching')
    for (let at = 0; at < DISCOVERY_MS && goesOn(); at += ROUND_MS) {
      await this.listen((speaker) =>
        this.context.work.track(
          scan.hear(speaker).then(() => this.publish(scan)),
        ),
      )
    }
    if (goesOn()) this.conclude(scan)
    this.publish(scan, 'done')
  }

  async searchSilently(): Promise<void> {
    const { household, selectedRoomId } = this.context.state()
    if (!household) return
    const scan = new Scan(this.context.client, {
      onlyHouseholdId: household.id,
      onTopology: (finding) => this.updateStored(finding),
    })
    const followUps: Promise<void>[] = []
    for (let round = 0; round < SILENT_ROUNDS; round++) {
      await new Promise<void>((finish) => {
        void this.listen((speaker) => {
          followUps.push(scan.hear(speaker))
          if (speaker.id === selectedRoomId) finish()
        }).then(finish)
      })
      if (selectedRoomId && scan.heardIds.has(selectedRoomId)) break
    }
    await Promise.all(followUps)
    this.conclude(scan)
  }

  async addByAddress(text: string): Promise<Outcome> {
    const { client } = this.context
    const address = parseAddress(text)
    if ('problem' in address) return { ok: false, message: address.problem }
    const { household, network } = this.context.state()
    if (!network.onWifi) return { ok: false, message: MESSAGES.connectToWifi }
    try {
      const { id } = await client.describe(address)
      const householdId = await client.readHouseholdId(address)
      if (household && household.id !== householdId) {
        return { ok: false, message: MESSAGES.addressOtherSystem }
      }
      const { scan } = this
      await scan.follow({ ...address, id, householdId, bondedTo: null })
      return scan.findings.get(householdId)?.topology.rooms.length
        ? { ok: true }
        : { ok: false, message: MESSAGES.addressWithoutRooms }
    } catch (error) {
      return { ok: false, message: ADDRESS_PROBLEMS[failureKind(error)] }
    }
  }

  chooseRoom(roomId: string): void {
    const state = this.context.state()
    const found = state.discovery.found.find((each) => findRoom(each, roomId))
    if (!found) return
    const { id, speakers, rooms } = found
    this.context.update({
      household: { id, speakers, rooms },
      homeNetworks: withCurrentNetwork(state),
      lastDiscoveryAt: Date.now(),
      ...selecting(roomId),
    })
  }

  private async listen(
    onFound: (speaker: Announcement) => void,
  ): Promise<void> {
    if (this.context.isRetired()) return
    // A socket that will not open finds nothing, like a network that blocks multicast.
    await this.context.client
      .search(ROUND_MS, onFound)
      .catch(() => sleep(ROUND_MS))
  }

  private openScan(): Scan {
    const scan = new Scan(this.context.client, {
      onTopology: (finding) => {
        this.updateStored(finding)
        this.publish(scan)
      },
      onDevice: ({ id, model }) => {
        const sighting = { model, reachable: true, lastSeen: Date.now() }
        const { household } = this.context.state()
        this.context.update({ household: withSpeaker(household, id, sighting) })
        this.publish(scan)
      },
    })
    return scan
  }

  private publish(scan: Scan, newStatus?: Discovery['status']): void {
    if (this.scan !== scan) return
    const { discovery, network } = this.context.state()
    const status = newStatus ?? discovery.status
    const found = [...scan.findings.values()]
      .map(asHousehold)
      .filter(({ rooms }) => rooms.length > 0)
    const problems = [
      !network.onWifi && 'noWifi',
      scan.metUpnpOff && 'upnpOff',
      status === 'done' && found.length === 0 && 'nothingFound',
    ] as const
    const problem = problems.find((each) => each !== false) ?? null
    this.context.update({ discovery: { status, found, problem } })
  }

  private updateStored({ householdId, topology, pieces }: Finding): void {
    const { household } = this.context.state()
    if (household?.id !== householdId) return
    const adopt = this.routes.expectTopology()
    adopt(pieces ? merged(topologyOf(household), topology) : topology)
  }

  /** Only a whole search may decide that the selected room has been deleted. */
  private conclude(scan: Scan): void {
    const state = this.context.state()
    const { household, selectedRoomId: roomId } = state
    const finding = household && scan.findings.get(household.id)
    if (!household || !roomId || !finding?.topology.rooms.length) return
    this.context.update({ lastDiscoveryAt: Date.now() })

    const { rooms, vanishedIds } = finding.topology
    const mayExist =
      finding.pieces !== null ||
      scan.heardIds.has(roomId) ||
      vanishedIds.includes(roomId) ||
      rooms.some(({ id }) => id === roomId)
    if (mayExist) return
    this.context.update(
      adopting(state, withTopology(household, finding.topology)),
    )
  }
}

function asHousehold({
  householdId,
  topology,
  devices,
}: Finding): FoundHousehold {
  const empty = { id: householdId, speakers: [], rooms: [] }
  const household = withTopology(empty, topology)
  return {
    ...household,
    speakers: household.speakers.map((speaker) => ({
      ...speaker,
      model: devices.find(({ id }) => id === speaker.id)?.model ?? null,
    })),
    generation: devices.find((device) => device.generation)?.generation ?? null,
  }
}
