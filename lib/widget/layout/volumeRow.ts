import { MAX_PRESETS } from '@/constants/limits'
import { range } from '@/lib/numbers'
import { roundButton, tile } from './buttons'
import { MARGIN, VOLUME_BARS, type Metrics } from './metrics'
import {
  column,
  FILL,
  row,
  sides,
  stack,
  text,
  type Box,
  type Part,
} from './parts'

/** Inside each tile, so that taps reach down to the card's edge. */
const LIFT = { bottom: 3 }
const GAP = { ...LIFT, ...sides(2.5) }

export function volumeRow({ rows, pill }: Metrics): Part {
  const shape: Box = { width: 'fill', height: pill, radius: pill / 2 }
  const rest: Box = {
    weight: 1,
    height: 'fill',
    padding: { right: MARGIN - 2.5 },
  }
  const caption = (id: string): Part =>
    stack(
      { id: `${id}_plate`, ...shape },
      text({ id: `${id}_text`, size: 13, font: 'medium' }),
    )

  return row(
    { width: 'fill', weight: rows.volume },
    roundButton('mute', 'volume', pill, { ...GAP, left: MARGIN }),
    row(
      { id: 'presets', ...rest },
      ...range(MAX_PRESETS).map((index) =>
        tile(
          `preset${index}`,
          { weight: 1, padding: GAP },
          caption(`preset${index}`),
        ),
      ),
    ),
    row({ id: 'slider', weight: 1, height: 'fill' }, ...slider(pill, shape)),
    stack(
      { id: 'fixed', ...rest },
      stack({ ...FILL, padding: GAP }, caption('fixed')),
    ),
  )
}

/** A launcher cannot drag, so the slider is a row of bars to tap. */
function slider(pill: number, shape: Box): Part[] {
  const tallest = pill - 12
  const bar = (index: number): Part => {
    const height = 5 + Math.round(((tallest - 5) * index) / (VOLUME_BARS - 1))
    return tile(
      `bar${index}`,
      { weight: 1, padding: { ...LIFT, ...sides(1) } },
      column(
        { width: 'fill', height: tallest, padding: { top: tallest - height } },
        stack({ id: `bar${index}_plate`, ...FILL, radius: 2.5 }),
      ),
    )
  }
  return [
    roundButton('quieter', 'minus', pill, GAP),
    stack(
      { id: 'bars', weight: 1, height: 'fill' },
      stack({ ...FILL, padding: GAP }, stack({ id: 'bars_plate', ...shape })),
      row(
        { ...FILL, padding: { left: 11, right: 4 } },
        ...range(VOLUME_BARS).map(bar),
        stack(
          { width: 30, padding: LIFT },
          text({ id: 'level', size: 12, font: 'medium' }),
        ),
      ),
    ),
    roundButton('louder', 'plus', pill, { ...GAP, right: MARGIN }),
  ]
}
