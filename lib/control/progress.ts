import type { Playback } from '@/lib/stores/state'

/** Seconds into the track at `now`, with fractions. Frozen unless playing. */
export function positionAt(playback: Playback, now: number): number | null {
  const { positionSec, durationSec, transport, fetchedAt } = playback
  if (positionSec === null) return null
  const elapsed = transport === 'PLAYING' ? Math.max(0, now - fetchedAt) : 0
  return Math.min(durationSec ?? Infinity, positionSec + elapsed / 1000)
}

/** Speakers report whole seconds, so a smaller difference is only rounding and lag. */
const MAX_DRIFT_SEC = 1.5

/** Keeps the clock's anchor while a new reading agrees with it, so that it never stutters at a poll. */
export function anchored(before: Playback | null, reading: Playback): Playback {
  if (!before || reading.positionSec === null) return reading
  const expected = positionAt(before, reading.fetchedAt) ?? Infinity
  const agrees =
    before.transport === reading.transport &&
    before.trackNumber === reading.trackNumber &&
    before.durationSec === reading.durationSec &&
    Math.abs(expected - reading.positionSec) <= MAX_DRIFT_SEC
  const { positionSec, fetchedAt } = agrees ? before : reading
  return { ...reading, positionSec, fetchedAt }
}

/** When the playing track should end, or Infinity. */
export function endsAt(playback: Playback | null): number {
  if (playback?.transport !== 'PLAYING') return Infinity
  const { durationSec, positionSec, fetchedAt } = playback
  if (durationSec === null || positionSec === null) return Infinity
  return fetchedAt + (durationSec - positionSec) * 1000
}

/** Playing, or about to. */
export function isActive({ transport }: Pick<Playback, 'transport'>): boolean {
  return transport === 'PLAYING' || transport === 'TRANSITIONING'
}
