import type { GlyphName } from './drawings'
import {
  circle,
  drawing,
  row,
  square,
  stack,
  text,
  type Box,
  type Edges,
  type Part,
} from './parts'

/** A tap area as tall as its row. Side by side they leave no gap for a near miss. */
export function tile(id: string, box: Box, ...parts: Part[]): Part {
  return stack({ id, tappable: true, height: 'fill', ...box }, ...parts)
}

export function roundButton(
  id: string,
  glyph: GlyphName,
  diameter: number,
  padding: Edges,
): Part {
  return tile(
    id,
    { padding },
    stack(
      { id: `${id}_plate`, ...circle(diameter) },
      drawing(glyph, {
        id: `${id}_icon`,
        ...square(Math.round(diameter * 0.6)),
      }),
    ),
  )
}

/** The face of a button that has an icon and a word. */
export function labelledPill(
  id: string,
  glyph: GlyphName,
  height: number,
): Part {
  const padding = { left: 12, right: 15 }
  return row(
    { id: `${id}_plate`, height, radius: height / 2, padding },
    drawing(glyph, { id: `${id}_icon`, ...square(20) }),
    text({ id: `${id}_text`, size: 14, font: 'bold', padding: { left: 5 } }),
  )
}

/** Rings an accent button, so that it shows on a background of its own colour. */
export const EDGE = 2
