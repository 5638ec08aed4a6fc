import { INITIAL_STATE } from '@/lib/stores/createAppStore'
import { framesOf } from '@/lib/widget/frame/framesOf'
import { snapshotOf, type WidgetSnapshot } from '@/lib/widget/snapshot'

const waiting: WidgetSnapshot = {
  ...snapshotOf(INITIAL_STATE, 0, true),
  room: { id: '', name: 'Tunesill', others: 0 },
}

/** What a widget shows between being placed and its first frame. */
export const WAITING_FRAME = framesOf(waiting, 0).frame

/** What the launcher's widget picker shows. */
export const PICKER_FRAME = framesOf(
  {
    ...waiting,
    room: { id: '', name: 'Your room', others: 0 },
    presence: 'online',
    live: true,
    pins: ['Radio', 'Playlist', 'Album', 'Podcast', 'Mix'].map((title) => ({
      id: title,
      title,
      artUrl: null,
    })),
    playback: {
      roomId: '',
      transport: 'PLAYING',
      source: 'queue',
      title: 'Now playing',
      artist: 'On your Sonos',
      album: null,
      station: null,
      artUrl: null,
      trackNumber: 1,
      durationSec: 240,
      positionSec: 90,
      fetchedAt: 0,
      offers: {
        play: true,
        pause: true,
        stop: true,
        next: true,
        previous: true,
      },
      volume: 25,
      muted: false,
      volumeFixed: false,
    },
  },
  0,
).frame
