import { isFault, RequestError } from '@/lib/network/RequestError'
import type { SpeakerClient } from '@/lib/speakers/SpeakerClient'
import type { Device, Topology, TopologyRoom } from '@/lib/speakers/types'
import { findRoom, findSpeaker } from '@/lib/stores/selectors'
import type { Household } from '@/lib/stores/state'
import { listedSpeakers, type KnownAddress } from './household'

/** From about 20 speakers, a household can refuse to give its topology. It is then pieced together. */
export function refusesTopology(error: unknown): boolean {
  return isFault(error, 501)
}

/** What one speaker says of itself. One that plays nothing has no coordinator. */
export type Piece = Omit<TopologyRoom, 'coordinatorId'> & {
  coordinatorId: string | null
}

export function topologyFromPieces(pieces: Piece[]): Topology {
  const topology: Topology = { rooms: [], hidden: [], vanishedIds: [] }
  for (const { coordinatorId, ...speaker } of pieces) {
    const leader = pieces.find((piece) => piece.id === coordinatorId)
    // Until its leader has answered, it could be a room or half of one.
    if (coordinatorId && !leader) continue
    // A pair's second half follows a speaker of its own name.
    const isRoom =
      leader && (leader.id === speaker.id || leader.name !== speaker.name)
    if (isRoom) topology.rooms.push({ ...speaker, coordinatorId: leader.id })
    else topology.hidden.push(speaker)
  }
  return topology
}

/** Reads a speaker's description, and throws unless it is the one expected there. */
export async function identify(
  client: SpeakerClient,
  speaker: KnownAddress,
): Promise<Device> {
  const device = await client.describe(speaker)
  if (device.id !== speaker.id) throw new RequestError('stranger')
  return device
}

/** The known household, with the name and group of one room read afresh. */
export async function pieceTopologyAround(
  client: SpeakerClient,
  household: Household,
  speaker: KnownAddress,
): Promise<Topology> {
  const [device, media, ownGroup] = await Promise.all([
    identify(client, speaker),
    client.readMedia(speaker),
    client.readGroupMemberIds(speaker),
  ])
  const leader = findSpeaker(household, media.coordinatorId ?? speaker.id)
  if (!leader) throw new RequestError('stranger')
  const [memberIds] =
    leader.id === speaker.id
      ? [ownGroup]
      : await Promise.all([
          client.readGroupMemberIds(leader),
          identify(client, leader),
        ])

  const group = [...memberIds, speaker.id, leader.id]
  const known = topologyOf(household)
  const rooms = known.rooms.map((room) => {
    const hasLeft = group.includes(room.coordinatorId)
    const elsewhere = hasLeft ? room.id : room.coordinatorId
    return {
      ...room,
      name: room.id === speaker.id ? device.roomName : room.name,
      coordinatorId: group.includes(room.id) ? leader.id : elsewhere,
    }
  })
  return { ...known, rooms }
}

export function topologyOf(household: Household): Topology {
  const topology: Topology = { rooms: [], hidden: [], vanishedIds: [] }
  for (const { id, roomName: name, host, port } of household.speakers) {
    const room = findRoom(household, id)
    if (room) topology.rooms.push({ ...room, host, port })
    else topology.hidden.push({ id, name, host, port })
  }
  return topology
}

/** Adds up partial answers, such as those that speakers give just after a power cut. */
export function merged(earlier: Topology, later: Topology): Topology {
  const laterIds = new Set(listedSpeakers(later).map(({ id }) => id))
  const isNew = ({ id }: { id: string }): boolean => !laterIds.has(id)
  return {
    rooms: [...later.rooms, ...earlier.rooms.filter(isNew)],
    hidden: [...later.hidden, ...earlier.hidden.filter(isNew)],
    vanishedIds: [...later.vanishedIds, ...earlier.vanishedIds],
  }
}
