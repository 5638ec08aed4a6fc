import { headerRow, mainRow, timelineRow } from './playerRows'
import { METRICS } from './metrics'
import {
  column,
  drawing,
  FILL,
  square,
  stack,
  type Box,
  type Part,
} from './parts'
import { pinsRow } from './pinsRow'
import type { Variant } from './variants'
import { volumeRow } from './volumeRow'

/** Where a ramp meets its solid part, rounding to pixels would leave a bright seam. */
const OVERLAP = 1

/** The widget's one layout. The launcher's XML and the app's preview are both made from it. */
export function cardLayout({
  size,
  density,
}: Pick<Variant, 'size' | 'density'>): Part {
  const metrics = METRICS[density]
  const { rows, play, skip } = metrics
  const hasPins = size === 'large'
  const upper = rows.header + rows.main
  const lower = rows.timeline + rows.volume + (hasPins ? rows.pins : 0)

  return stack(
    { ...FILL, radius: 26, clips: true },
    fill(upper, lower, play + 2 * skip + 12),
    column(
      FILL,
      headerRow(metrics),
      mainRow(metrics),
      timelineRow(metrics),
      volumeRow(metrics),
      ...(hasPins ? [pinsRow(metrics)] : []),
    ),
  )
}

/** The palette, the cover, then the palette again wherever there can be text. */
function fill(upper: number, lower: number, openWidth: number): Part {
  return stack(
    { id: 'fill', ...FILL, radius: 0 },
    drawing('diagonal', { id: 'fill_ramp', ...FILL }),
    { kind: 'picture', id: 'cover', ...FILL, pixels: 512 },
    veil(upper, lower, openWidth),
    stack(
      { ...FILL, align: 'topEnd' },
      drawing('record', { id: 'placeholder', ...square(upper + 22) }),
    ),
  )
}

/** Faded as one, so that the two ramps are no stronger where they cross. */
function veil(upper: number, lower: number, openWidth: number): Part {
  const band = (id: string | undefined, weight: number): Box => ({
    id,
    width: 'fill',
    weight,
  })
  return stack(
    { id: 'veil', ...FILL },
    stack(
      { ...FILL, padding: { right: openWidth - OVERLAP } },
      stack({ id: 'veil_left', ...FILL, radius: 0 }),
    ),
    stack(
      { ...FILL, align: 'topEnd' },
      drawing('rightward', {
        id: 'veil_right',
        width: openWidth,
        height: 'fill',
      }),
    ),
    column(
      FILL,
      drawing('downward', band('veil_upper', upper)),
      stack(band(undefined, lower)),
    ),
    column(
      FILL,
      stack(band(undefined, upper - OVERLAP)),
      stack({ ...band('veil_lower', lower + OVERLAP), radius: 0 }),
    ),
  )
}
