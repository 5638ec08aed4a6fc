import { MAX_BAR_RAISE, MAX_VOLUME } from '@/constants/limits'
import { clamp } from '@/lib/numbers'
import type { Playback } from '@/lib/stores/state'
import type { RoomAction } from '../Controller'
import { isActive, positionAt } from '../progress'
import type { Change } from '../RoomPlayback'

export type TransportAction = 'play' | 'pause' | 'next' | 'previous'
export type VolumeAction = Extract<
  RoomAction,
  { type: 'setVolume' | 'volumeBar' | 'stepVolume' | 'setMute' }
>

/** A group's volume is an average of whole numbers, so it can land beside the level asked for. */
const VOLUME_TOLERANCE = 2
const JUST_BEGUN_SEC = 3

/** Whether the source, once it plays, can only be stopped. */
export function stopsInstead(playback: Playback): boolean {
  const { offers, source } = playback
  if (offers.pause) return false
  // While stopped, a source may offer neither.
  const isLive = source === 'radio' || source === 'line-in'
  return isActive(playback) ? offers.stop : isLive
}

export function transportChange(action: TransportAction, at: number): Change {
  switch (action) {
    case 'play':
      return { apply: started, isShownBy: isActive }
    case 'pause':
      return {
        apply: (playback) => halted(playback, at),
        isShownBy: (reading) => !isActive(reading),
      }
    default:
      return {
        apply: (playback) => ({ ...playback, positionSec: 0, fetchedAt: at }),
        isShownBy: (reading) => (reading.positionSec ?? 0) <= JUST_BEGUN_SEC,
      }
  }
}

/** Not PLAYING yet: the button turns at once, and the equalizer waits for the speaker. */
function started(playback: Playback): Playback {
  if (isActive(playback)) return playback
  const stop = stopsInstead(playback)
  const offers = { ...playback.offers, stop, pause: !stop }
  return { ...playback, offers, transport: 'TRANSITIONING' }
}

function halted(playback: Playback, at: number): Playback {
  if (!isActive(playback)) return playback
  return {
    ...playback,
    offers: { ...playback.offers, play: true },
    transport: stopsInstead(playback) ? 'STOPPED' : 'PAUSED',
    positionSec: positionAt(playback, at),
    fetchedAt: at,
  }
}

export function volumeChange(action: VolumeAction): Change {
  return {
    apply(playback) {
      if (action.type === 'setMute') return { ...playback, muted: action.muted }
      if (playback.volumeFixed) return playback
      const level = Math.round(levelAfter(action, playback.volume))
      return { ...playback, volume: clamp(level, 0, MAX_VOLUME), muted: false }
    },
    isShownBy: (reading, expected) =>
      reading.muted === expected.muted &&
      Math.abs(reading.volume - expected.volume) < VOLUME_TOLERANCE,
  }
}

function levelAfter(
  action: Exclude<VolumeAction, { type: 'setMute' }>,
  volume: number,
): number {
  switch (action.type) {
    case 'setVolume':
      return action.level
    case 'volumeBar':
      return Math.min(action.level, volume + MAX_BAR_RAISE)
    case 'stepVolume':
      return volume + action.by
  }
}
