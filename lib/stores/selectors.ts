import type { Household, Room, Speaker, StoredState } from './state'

export function findRoom(
  household: Household | null,
  roomId: string | null,
): Room | undefined {
  return household?.rooms.find((room) => room.id === roomId)
}

export function findSpeaker(
  household: Household | null,
  speakerId: string,
): Speaker | undefined {
  return household?.speakers.find((speaker) => speaker.id === speakerId)
}

export function selectedRoom(
  state: Pick<StoredState, 'household' | 'selectedRoomId'>,
): Room | undefined {
  return findRoom(state.household, state.selectedRoomId)
}

/** The rooms that play together with `room`, itself first. */
export function groupOf(household: Household | null, room: Room): Room[] {
  const others = (household?.rooms ?? []).filter(
    (other) =>
      other.coordinatorId === room.coordinatorId && other.id !== room.id,
  )
  return [room, ...others]
}

/** "Kitchen", or "Kitchen + 2" for a group. */
export function withOthers(name: string, others: number): string {
  return others > 0 ? `${name} + ${others}` : name
}

export function groupLabel(household: Household | null, room: Room): string {
  return withOthers(room.name, groupOf(household, room).length - 1)
}

/** "Kitchen + Living Room", with the coordinator first. */
export function groupNames(household: Household | null, room: Room): string {
  const leader = findRoom(household, room.coordinatorId) ?? room
  return groupOf(household, leader)
    .map(({ name }) => name)
    .join(' + ')
}
