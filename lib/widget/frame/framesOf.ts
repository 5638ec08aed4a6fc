import equal from 'fast-deep-equal'
import { widgetColours } from '@/lib/appearance/widgetColours'
import type { WidgetFrames } from '../host'
import { atRest, type WidgetSnapshot } from '../snapshot'
import type { Scene } from './buttons'
import { timelineParts } from './clock'
import { fillParts } from './fillParts'
import { pinParts } from './pinParts'
import { headerParts, mainParts } from './playerParts'
import { previewsOf } from './previews'
import type { Frame } from './types'
import { volumeParts } from './volumeParts'

/** State to frames, as a pure function. One frame serves both sizes and every variant. */
export function framesOf(snapshot: WidgetSnapshot, now: number): WidgetFrames {
  const greyed = snapshot.presence === 'away'
  const colours = widgetColours(snapshot.appearance, { greyed })
  const scene = { ...snapshot, colours }

  const frame = {
    ...fillParts(scene),
    ...volumeParts(scene),
    ...livelyParts(scene, now),
  }
  const rested = Object.entries(
    livelyParts({ ...atRest(snapshot), colours }, now),
  )
  return {
    frame,
    resting: Object.fromEntries(
      rested.filter(([id, part]) => !equal(part, frame[id])),
    ),
    previews: previewsOf(scene, frame),
  }
}

/** The parts that look different once the state is stale. */
function livelyParts(scene: Scene, now: number): Frame {
  return {
    ...headerParts(scene),
    ...mainParts(scene),
    ...timelineParts(scene, now),
    ...pinParts(scene),
  }
}
