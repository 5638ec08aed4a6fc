import { positionAt } from '@/lib/control/progress'
import type { Playback } from '@/lib/stores/state'
import type { WidgetSchedule } from '../host'
import { isCutOff, type WidgetSnapshot } from '../snapshot'
import type { Scene } from './buttons'
import { BAR_FULL, type Frame } from './types'
import { wordingOf } from './wording'

/** m:ss, and h:mm:ss from an hour up. */
export function formatClock(totalSeconds: number): string {
  const twoDigits = (value: number): string => `${value}`.padStart(2, '0')
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes
  return `${lead}:${twoDigits(totalSeconds % 60)}`
}

export function timelineParts(scene: Scene): Frame {
  const { controls, plates, dimmed } = scene.colours
  const playback = clockedPlayback(scene)
  const isAway = scene.presence === 'away'
  const time = playback
    ? clockAt(playback, isAway ? playback.fetchedAt : scene.now)
    : {}
  const footnote = wordingOf(scene).footnote ?? time.footnote?.text ?? ''
  return {
    timeline: {
      visible: 'clock' in time,
      plate: plates.text,
      alpha: isAway ? dimmed : 1,
    },
    progress: {
      value: 0,
      ...time.progress,
      tint: controls.main,
      plate: controls.track,
    },
    clock: { text: '', ...time.clock, tint: controls.main },
    footnote_plate: { visible: footnote !== '', plate: plates.text },
    footnote: { text: footnote, tint: controls.main },
  }
}

/** One patch for the present second, and for each new one up to `until`. */
export function ticksOf(
  snapshot: WidgetSnapshot,
  now: number,
  until: number,
): WidgetSchedule['ticks'] {
  const playback = clockedPlayback(snapshot)
  if (!snapshot.live || playback?.transport !== 'PLAYING') return []
  const { positionSec, durationSec, fetchedAt } = playback
  const position = positionAt(playback, now)
  if (position === null || positionSec === null) return []

  const ticks: WidgetSchedule['ticks'] = []
  const last = durationSec ?? Infinity
  for (let second = Math.floor(position); second <= last; second++) {
    const at = Math.ceil(fetchedAt + (second - positionSec) * 1000)
    if (at >= until) break
    ticks.push({ at, patch: clockShowing(second, durationSec) })
  }
  return ticks
}

/** The playback whose clock can be shown truthfully. */
function clockedPlayback(snapshot: WidgetSnapshot): Playback | null {
  const { playback, presence, live, ticking } = snapshot
  if (isCutOff(snapshot) || wordingOf(snapshot).footnote) return null
  const staysRight = ticking || playback?.transport !== 'PLAYING'
  return presence === 'away' || (live && staysRight) ? playback : null
}

function clockAt(playback: Playback, now: number): Frame {
  const position = positionAt(playback, now)
  const isOffAir =
    playback.durationSec === null && playback.transport === 'STOPPED'
  return position === null || isOffAir
    ? {}
    : clockShowing(Math.floor(position), playback.durationSec)
}

function clockShowing(second: number, durationSec: number | null): Frame {
  if (durationSec === null) return { footnote: { text: formatClock(second) } }
  return {
    clock: { text: formatClock(durationSec - second) },
    progress: { value: Math.round((BAR_FULL * second) / durationSec) },
  }
}
