import { leastAlpha, tintOf } from './blending'
import { BLACK, inkOn, WHITE } from './controlsColour'
import { BACKGROUNDS, type BackgroundKey } from './palettes'

/** A little over 4.5, to survive rounding on screen. */
export const TEXT_CONTRAST = 4.6
/** How much of the controls' colour a pill takes on. */
export const PILL_WASH = 0.12

export interface CardFill {
  from: string
  to: string
  /** The strength of the palette that lies over the cover. */
  veilAlpha: number
  /** The record that stands in for a cover. */
  placeholder: string
}

/** The veil is the least that keeps text readable over the worst cover, on pills too. */
export function cardFill(background: BackgroundKey): CardFill {
  const { from, to } = BACKGROUNDS[background]
  const ink = inkOn(from)
  const worstCover = ink === WHITE ? WHITE : BLACK
  const needs = (colour: string, wash: number): number =>
    leastAlpha({
      colour,
      backdrop: worstCover,
      ink,
      contrast: TEXT_CONTRAST,
      wash,
    })
  return {
    from,
    to,
    veilAlpha: Math.max(needs(from, 0), needs(to, PILL_WASH)),
    placeholder: tintOf({ colour: ink, alpha: 0.1 }),
  }
}
