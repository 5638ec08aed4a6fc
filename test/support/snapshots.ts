import { INITIAL_STATE } from '@/lib/stores/createAppStore'
import { snapshotOf } from '@/lib/widget/snapshot'
import stored from '../storage/format-1.json'

const BEFORE_SETUP = snapshotOf(INITIAL_STATE, 0, true)
const playback = { ...stored['tunesill.playback'].value, fetchedAt: 0 }
playback.offers = { ...playback.offers, previous: true }
const pins = ['a', 'b', 'c', 'd', 'e'].map((id) => ({
  id,
  title: `Pin ${id}`,
  artUrl: playback.artUrl,
}))

export const PLAYING = {
  ...BEFORE_SETUP,
  room: { id: playback.roomId, name: 'Kitchen', others: 1 },
  presence: 'online',
  live: true,
  playback,
  pins,
  art: { [playback.artUrl]: 'file:///art/cover' },
}

const hearing = (change) => ({
  ...PLAYING,
  playback: { ...playback, ...change },
})

/** One snapshot for each way that the widget can look. */
export const EVERY_STATE = [
  BEFORE_SETUP,
  { ...BEFORE_SETUP, storageUnreadable: true },
  PLAYING,
  hearing({ transport: 'PAUSED' }),
  hearing({ muted: true }),
  hearing({ volumeFixed: true }),
  hearing({
    source: 'radio',
    durationSec: null,
    artUrl: null,
    offers: { play: true, stop: true },
  }),
  { ...PLAYING, live: false },
  { ...PLAYING, ticking: false },
  { ...PLAYING, pins: [], notice: 'A notice' },
  { ...PLAYING, removedRoomName: 'Study' },
  {
    ...PLAYING,
    volumeConfig: stored['tunesill.volumeConfig'].value,
    appearance: stored['tunesill.appearance'].value,
  },
  { ...PLAYING, presence: 'connecting', live: false, playback: null },
  ...['offline', 'retrying', 'away', 'upnpOff', 'unreadable'].map(
    (presence) => ({ ...PLAYING, presence, live: false }),
  ),
  ...['spinning', 'slow', 'failed'].map((phase) => ({
    ...PLAYING,
    pinStart: { pinId: 'b', phase },
  })),
]
