import type { Appearance } from '@/lib/appearance/palettes'
import { groupOf, selectedRoom } from '@/lib/stores/selectors'
import type { AppState, Pin } from '@/lib/stores/state'

/** All that a frame is drawn from. Two equal snapshots differ only in their clock. */
export interface WidgetSnapshot extends Pick<
  AppState,
  | 'playback'
  | 'presence'
  | 'notice'
  | 'removedRoomName'
  | 'pinStart'
  | 'art'
  | 'volumeConfig'
> {
  appearance: Appearance
  /** Null before setup. */
  room: { id: string; name: string; others: number } | null
  pins: Pick<Pin, 'id' | 'title' | 'artUrl'>[]
  storageUnreadable: boolean
  /** Whether the speakers were heard from recently enough for the state to look live. */
  live: boolean
  /** Whether anything will step the clock. One that stood still would be wrong. */
  ticking: boolean
}

export function snapshotOf(
  state: AppState,
  now: number,
  ticking: boolean,
): WidgetSnapshot {
  const room = selectedRoom(state)
  return {
    room: room
      ? {
          id: room.id,
          name: room.name,
          others: groupOf(state.household, room).length - 1,
        }
      : null,
    playback: state.playback?.roomId === room?.id ? state.playback : null,
    presence: room ? state.presence : 'connecting',
    notice: state.notice,
    removedRoomName: state.removedRoomName,
    pins: room ? state.pins : [],
    pinStart: state.pinStart,
    art: state.art,
    appearance: state.appearance,
    volumeConfig: state.volumeConfig,
    storageUnreadable: state.storageProblem === 'read',
    live: state.presence === 'online' && now < state.liveUntil,
    ticking,
  }
}

/** The snapshot as it should look if nothing more is ever heard. */
export function atRest(snapshot: WidgetSnapshot): WidgetSnapshot {
  const { presence } = snapshot
  return {
    ...snapshot,
    live: false,
    notice: null,
    pinStart: null,
    presence: presence === 'retrying' ? 'offline' : presence,
  }
}

/** The room has stopped answering, so its last music is no longer shown. */
export function isCutOff({ presence }: WidgetSnapshot): boolean {
  return ['offline', 'retrying', 'upnpOff'].includes(presence)
}

export function takesCommands(snapshot: WidgetSnapshot): boolean {
  return (
    snapshot.playback !== null &&
    snapshot.presence !== 'away' &&
    !isCutOff(snapshot)
  )
}
