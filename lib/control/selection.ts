import { findRoom, selectedRoom } from '@/lib/stores/selectors'
import type { AppState, Household } from '@/lib/stores/state'

/** Selects a room, and leaves nothing of the last one on show. */
export function selecting(roomId: string | null): Partial<AppState> {
  return {
    selectedRoomId: roomId,
    removedRoomName: null,
    playback: null,
    presence: 'connecting',
    liveUntil: 0,
    notice: null,
    pinStart: null,
  }
}

/** Takes `household`, and falls back to its first room if the selected one is gone. */
export function adopting(
  state: AppState,
  household: Household,
): Partial<AppState> {
  if (findRoom(household, state.selectedRoomId)) return { household }
  const [first] = household.rooms
  if (!first) return {}
  return {
    household,
    ...selecting(first.id),
    removedRoomName: selectedRoom(state)?.name ?? null,
  }
}

/** Records are stored apart, so damage or a kill between two writes can leave them at odds. */
export function reconciling(state: AppState): Partial<AppState> {
  const { household, playback, selectedRoomId } = state
  if (state.storageProblem === 'read') return {}
  return {
    ...(playback?.roomId !== selectedRoomId && { playback: null }),
    ...(household && adopting(state, household)),
  }
}
