import { contrast, luminance } from 'colorizr'
import { BACKGROUNDS, CONTROLS, type Appearance } from './palettes'

export const WHITE = '#FFFFFF'
export const BLACK = '#000000'
export const NEAR_BLACK = '#111315'
export const DARK_WALLPAPER = '#141820'
export const LIGHT_WALLPAPER = '#F4F1EA'

/** Auto's threshold. No palette lies between the two, so both rules agree on them all. */
const LIGHT_ABOVE = 0.5
const EQUAL_CONTRAST_AT = 0.193
const WALLPAPER_RULES_FROM = 60
const HARD_TO_READ_BELOW = 3

/** White or near-black, whichever contrasts better with `colour`. */
export function inkOn(colour: string): string {
  return luminance(colour) < EQUAL_CONTRAST_AT ? WHITE : NEAR_BLACK
}

export function controlsColour(appearance: Appearance): string {
  if (appearance.controls !== 'auto')
    return CONTROLS[appearance.controls].colour
  return luminance(assumedBackdrop(appearance)) > LIGHT_ABOVE
    ? NEAR_BLACK
    : WHITE
}

export function isHardToRead(appearance: Appearance): boolean {
  return (
    contrast(controlsColour(appearance), assumedBackdrop(appearance)) <
    HARD_TO_READ_BELOW
  )
}

function assumedBackdrop(appearance: Appearance): string {
  return appearance.transparency >= WALLPAPER_RULES_FROM
    ? DARK_WALLPAPER
    : BACKGROUNDS[appearance.background].from
}
