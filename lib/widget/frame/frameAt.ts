import type { WidgetFrames, WidgetSchedule } from '../host'
import type { Frame } from './types'

export function patched(frame: Frame, patch: Frame): Frame {
  const changed = Object.entries(patch).map(([id, part]) => [
    id,
    { ...frame[id], ...part },
  ])
  return { ...frame, ...Object.fromEntries(changed) }
}

/** What a renderer shows at `now`: the frame under its latest tick, or at rest. */
export function frameAt(
  { frame, resting }: WidgetFrames,
  { ticks, restAt }: WidgetSchedule,
  now: number,
): Frame {
  if (now >= restAt) return patched(frame, resting)
  return patched(frame, ticks.findLast(({ at }) => at <= now)?.patch ?? {})
}

/** The next moment at which that changes, or undefined once at rest. */
export function nextChangeAt(
  { ticks, restAt }: WidgetSchedule,
  now: number,
): number | undefined {
  return [...ticks.map(({ at }) => at), restAt].find((at) => at > now)
}
