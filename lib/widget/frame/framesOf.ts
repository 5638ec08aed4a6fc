import equal from 'fast-deep-equal'
import rememberLast from 'memoize-one'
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

/** Most frames keep the last one's look. */
const coloursFor = rememberLast(widgetColours)

const LIVE_PARTS = [headerParts, timelineParts]
const PENDING_PARTS = [mainParts, pinParts]

/** State to frames, as a pure function. One frame serves both sizes and every variant. */
export function framesOf(snapshot: WidgetSnapshot, now: number): WidgetFrames {
  const greyed = snapshot.presence === 'away'
  const colours = coloursFor(snapshot.appearance, greyed)
  const scene = { ...snapshot, colours, now }

  const frame = joined(scene, [
    fillParts,
    volumeParts,
    ...LIVE_PARTS,
    ...PENDING_PARTS,
  ])

  const isPending =
    snapshot.pinStart !== null || snapshot.presence === 'retrying'
  const rested = joined({ ...atRest(snapshot), colours, now }, [
    ...LIVE_PARTS,
    ...(isPending ? PENDING_PARTS : []),
  ])
  const differing = Object.entries(rested).filter(
    ([id, part]) => !equal(part, frame[id]),
  )
  return {
    frame,
    resting: Object.fromEntries(differing),
    previews: previewsOf(scene, frame),
  }
}

function joined(scene: Scene, sections: ((scene: Scene) => Frame)[]): Frame {
  return Object.assign({}, ...sections.map((section) => section(scene)))
}
