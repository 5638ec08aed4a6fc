import { MAX_PINS } from '@/constants/limits'
import { range } from '@/lib/numbers'
import { labelledPill, tile } from './buttons'
import type { Metrics } from './metrics'
import {
  circle,
  column,
  drawing,
  FILL,
  row,
  sides,
  square,
  stack,
  text,
  type Part,
} from './parts'

const LIFT = { bottom: 5 }

export function pinsRow({ rows, disc, skip }: Metrics): Part {
  return row(
    { width: 'fill', weight: rows.pins, padding: sides(6) },
    ...range(MAX_PINS).map((index) => pin(`pin${index}`, disc)),
    tile(
      'add_pins',
      { weight: 1, padding: LIFT },
      labelledPill('add_pins', 'pin', skip),
    ),
  )
}

function pin(id: string, diameter: number): Part {
  return tile(
    id,
    { weight: 1, padding: { ...LIFT, ...sides(0.5) } },
    column(
      { width: 'fill' },
      stack(
        { id: `${id}_disc`, ...circle(diameter), clips: true },
        drawing('grooves', { id: `${id}_grooves`, ...FILL }),
        { kind: 'picture', id: `${id}_art`, ...FILL, pixels: 128 },
        { kind: 'loop', id: `${id}_spin`, name: 'spin', ...FILL },
        drawing('rim', { id: `${id}_rim`, ...FILL }),
        stack({ id: `${id}_hole`, ...circle(Math.round(diameter / 6)) }),
        stack(
          { id: `${id}_error`, ...FILL, radius: 0 },
          drawing('alert', { id: `${id}_alert`, ...square(24) }),
        ),
      ),
      stack({ height: 3 }),
      stack(
        { id: `${id}_plate`, radius: 8, padding: { bottom: 1, ...sides(4) } },
        text({ id: `${id}_text`, size: 10.5, font: 'medium' }),
      ),
    ),
  )
}
