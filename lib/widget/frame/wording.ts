import { MESSAGES, notAnswering, roomGone } from '@/constants/messages'
import { describeNowPlaying } from '@/lib/speakers/describeNowPlaying'
import { withOthers } from '@/lib/stores/selectors'
import type { WidgetSnapshot } from '../snapshot'

export interface Wording {
  title: string
  subtitle: string
  /** What takes over the compact variant's one line. */
  status?: string
  /** A longer message, across the card in place of the bar. */
  footnote?: string
}

/** Leaves room in the chip for a group's "+ 2". */
const GROUPED_NAME_LENGTH = 13

export function chipText({ room }: WidgetSnapshot): string {
  if (!room) return 'Tunesill'
  if (room.others === 0) return room.name
  const letters = Array.from(room.name)
  const shortened = letters
    .slice(0, GROUPED_NAME_LENGTH - 1)
    .join('')
    .trimEnd()
  const name =
    letters.length > GROUPED_NAME_LENGTH ? `${shortened}…` : room.name
  return withOthers(name, room.others)
}

export function wordingOf(snapshot: WidgetSnapshot): Wording {
  const { room, playback, presence, pins, pinStart } = snapshot
  if (!room) {
    return snapshot.storageUnreadable
      ? {
          title: 'Open Tunesill',
          subtitle: '',
          footnote: MESSAGES.storageReadFailed,
        }
      : { title: MESSAGES.tapToSetUp, subtitle: 'Find your speakers' }
  }
  const music = playback && describeNowPlaying(playback)
  const connecting = { title: MESSAGES.connecting, subtitle: room.name }
  switch (presence) {
    case 'offline':
      return { title: MESSAGES.roomOffline, subtitle: notAnswering(room.name) }
    case 'retrying':
      return connecting
    case 'upnpOff':
      return {
        title: MESSAGES.upnpOffTitle,
        subtitle: '',
        footnote: MESSAGES.upnpOff,
      }
    case 'away':
      return withStatus(music?.title ?? room.name, MESSAGES.notOnHomeWifi)
  }
  const slowPin =
    pinStart?.phase === 'slow' && pins.find(({ id }) => id === pinStart.pinId)
  if (slowPin) return withStatus(slowPin.title, MESSAGES.starting)
  return { ...(music ?? connecting), footnote: noticeOf(snapshot, room.name) }
}

function withStatus(title: string, status: string): Wording {
  return { title, subtitle: status, status }
}

function noticeOf(
  snapshot: WidgetSnapshot,
  roomName: string,
): string | undefined {
  const { notice, presence, removedRoomName } = snapshot
  if (notice) return notice
  if (presence === 'unreadable') return MESSAGES.unreadableReply
  return removedRoomName ? roomGone(removedRoomName, roomName) : undefined
}
