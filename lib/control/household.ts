import { sameAddress } from '@/lib/speakers/address'
import type { Address, Topology, VolumeTarget } from '@/lib/speakers/types'
import {
  findRoom,
  findSpeaker,
  groupOf,
  selectedRoom,
} from '@/lib/stores/selectors'
import type { Household, Speaker, StoredState } from '@/lib/stores/state'

export type KnownAddress = Address & { id: string }

/** Where a room's commands go. */
export interface Route {
  speaker: KnownAddress
  coordinator: KnownAddress
  grouped: boolean
}

const byName = new Intl.Collator(undefined, { numeric: true })

export function routeOf(
  household: Household | null,
  roomId: string,
): Route | null {
  const room = findRoom(household, roomId)
  const speaker = findSpeaker(household, roomId)
  if (!room || !speaker) return null
  const coordinator = findSpeaker(household, room.coordinatorId) ?? speaker
  return {
    speaker: addressOf(speaker),
    coordinator: addressOf(coordinator),
    grouped: groupOf(household, room).length > 1,
  }
}

export function volumeTargetOf(route: Route): VolumeTarget {
  return {
    address: route.grouped ? route.coordinator : route.speaker,
    wholeGroup: route.grouped,
  }
}

/** Rooms' speakers for what any of them can answer, the likeliest to be awake first. */
export function speakersToAsk(state: StoredState): Speaker[] {
  const { household } = state
  const coordinatorId = selectedRoom(state)?.coordinatorId
  const rank = ({ id, reachable }: Speaker): number =>
    Number(reachable) * 2 + Number(id === coordinatorId)
  return (household?.speakers ?? [])
    .filter(({ id }) => findRoom(household, id))
    .sort((a, b) => rank(b) - rank(a))
}

export function listedSpeakers(topology: Topology): Topology['hidden'] {
  return [...topology.rooms, ...topology.hidden]
}

/** The household as `topology` describes it. Its vanished speakers stay, as offline. */
export function withTopology(
  household: Household,
  topology: Topology,
): Household {
  const listed = listedSpeakers(topology)
  const isAsleep = ({ id }: { id: string }): boolean =>
    topology.vanishedIds.includes(id) && !listed.some((each) => each.id === id)

  const speakers = [
    ...listed.map(({ id, name, host, port }): Speaker => {
      const known = findSpeaker(household, id)
      const stayed = known && sameAddress(known, { host, port })
      return {
        id,
        roomName: name,
        host,
        port,
        model: known?.model ?? null,
        // Unplugged speakers linger in the topology, so being listed is no sign of life.
        lastSeen: stayed ? known.lastSeen : Date.now(),
        reachable: stayed ? known.reachable : true,
      }
    }),
    ...household.speakers
      .filter(isAsleep)
      .map((speaker) => ({ ...speaker, reachable: false })),
  ].sort((a, b) => compareIds(a.id, b.id))

  const rooms = [
    ...topology.rooms.map(({ id, name, coordinatorId }) => ({
      id,
      name,
      coordinatorId,
    })),
    ...household.rooms
      .filter(isAsleep)
      .map((room) => ({ ...room, coordinatorId: room.id })),
  ].sort((a, b) => byName.compare(a.name, b.name) || compareIds(a.id, b.id))

  return { id: household.id, speakers, rooms }
}

export function withSpeaker(
  household: Household | null,
  speakerId: string,
  change: Partial<Speaker>,
): Household | null {
  return (
    household && {
      ...household,
      speakers: household.speakers.map((speaker) =>
        speaker.id === speakerId ? { ...speaker, ...change } : speaker,
      ),
    }
  )
}

function addressOf({ id, host, port }: Speaker): KnownAddress {
  return { id, host, port }
}

/** Speakers list each other in varying order, which must not look like a change. */
function compareIds(a: string, b: string): number {
  return a < b ? -1 : 1
}
