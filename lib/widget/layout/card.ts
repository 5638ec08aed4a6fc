import { headerRow, mainRow, timelineRow } from './playerRows'
import { METRICS } from './metrics'
import { column, drawing, FILL, row, square, stack, type Part } from './parts'
import { pinsRow } from './pinsRow'
import type { Variant } from './variants'
import { volumeRow } from './volumeRow'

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
    // Faded as one, so that the two ramps are no stronger where they overlap.
    stack(
      { id: 'veil', ...FILL },
      row(
        FILL,
        stack({ id: 'veil_left', weight: 1, height: 'fill', radius: 0 }),
        drawing('rightward', {
          id: 'veil_right',
          width: openWidth,
          height: 'fill',
        }),
      ),
      column(
        FILL,
        drawing('downward', { id: 'veil_upper', width: 'fill', weight: upper }),
        stack({ id: 'veil_lower', width: 'fill', weight: lower, radius: 0 }),
      ),
    ),
    stack(
      { ...FILL, align: 'topEnd' },
      drawing('record', { id: 'placeholder', ...square(upper + 22) }),
    ),
  )
}
