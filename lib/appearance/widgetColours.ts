import { contrast, luminance } from 'colorizr'
import { flattened, leastAlpha, over, tintOf, type Layer } from './blending'
import { cardFill, PILL_WASH, TEXT_CONTRAST, type CardFill } from './cardFill'
import {
  BLACK,
  controlsColour,
  DARK_WALLPAPER,
  inkOn,
  LIGHT_WALLPAPER,
  NEAR_BLACK,
  WHITE,
} from './controlsColour'
import { ACCENTS, type Appearance } from './palettes'

/** Tints are #RRGGBB or #RRGGBBAA. */
export interface WidgetColours {
  fill: CardFill & { alpha: number }
  accent: { main: string; glyph: string; edge: string; plate: string }
  controls: { main: string; onMain: string; track: string }
  /** What lies directly behind the controls, and keeps them readable. */
  plates: { text: string; pill: string; chip: string; button: string }
  disc: { vinyl: string; grooves: string; sheen: string; error: string }
  /** The opacity of a control that cannot be used. */
  dimmed: number
}

const ICON_CONTRAST = 3.2
/** Through a faded card, more than this would need plates that hide the wallpaper. */
const FADED_TEXT_CONTRAST = 3.6
const FADED_FROM = 0.3
/** Plates grow with the fade, and never turn a hard choice into another look. */
const MAX_PLATE_PER_FADE = 1.5
const MAX_PLATE = 0.6
const PLAIN_PILLS_FROM = 0.2
const MIN_PLAIN_PILL = 0.38
const CHIP_WASH = 0.22
const EDGE_BELOW = 2
const GREY = '#9BA1A6'

/** Every colour on the widget, from the user's four choices. */
export function widgetColours(
  chosen: Appearance,
  greyed = false,
): WidgetColours {
  const appearance: Appearance = greyed
    ? { ...chosen, background: 'carbon', controls: 'auto' }
    : chosen
  const fade = appearance.transparency / 100
  const fill = { ...cardFill(appearance.background), alpha: 1 - fade }
  const ink = controlsColour(appearance)
  return {
    fill,
    accent: accentColours(
      greyed ? GREY : ACCENTS[appearance.accent].colour,
      fill,
    ),
    controls: {
      main: ink,
      onMain: inkOn(ink),
      track: tintOf({ colour: ink, alpha: 0.28 }),
    },
    plates: plateColours(ink, fill),
    disc: {
      vinyl: NEAR_BLACK,
      grooves: '#FFFFFFB3',
      sheen: WHITE,
      error: '#D92D20E6',
    },
    dimmed: 0.42,
  }
}

type Fill = WidgetColours['fill']

/** The hardest things for `ink` to be seen on: the worst cover, on the worst wallpaper. */
function worstBackdrops(
  ink: string,
  fill: Fill,
): Record<'upper' | 'lower' | 'clear', string> {
  const isLight = inkOn(ink) === NEAR_BLACK
  const cover = isLight ? WHITE : BLACK
  const wallpaper = isLight ? LIGHT_WALLPAPER : DARK_WALLPAPER
  const seen = (veil: Layer): string =>
    over({ colour: over(veil, cover), alpha: fill.alpha }, wallpaper)
  return {
    upper: seen({
      colour: isLight ? fill.from : fill.to,
      alpha: fill.veilAlpha,
    }),
    lower: seen({ colour: fill.to, alpha: fill.veilAlpha }),
    clear: seen({ colour: fill.to, alpha: 0 }),
  }
}

/** The palette where it sets `ink` off, giving way to plain black or white as the card fades. */
function plateTone(
  ink: string,
  fill: Fill,
): { colour: string; suits: boolean } {
  const opposite = inkOn(ink) === WHITE ? WHITE : BLACK
  const isOnOppositeSide = inkOn(fill.to) !== inkOn(ink)
  const suits = isOnOppositeSide && contrast(ink, fill.to) >= ICON_CONTRAST
  const alpha = suits ? fill.alpha : 0
  return { colour: over({ colour: fill.to, alpha }, opposite), suits }
}

function plateColours(ink: string, fill: Fill): WidgetColours['plates'] {
  const fade = 1 - fill.alpha
  const { upper, lower, clear } = worstBackdrops(ink, fill)
  const { colour, suits } = plateTone(ink, fill)
  const growth = Math.min(MAX_PLATE, fade * MAX_PLATE_PER_FADE)
  const textContrast =
    TEXT_CONTRAST -
    (TEXT_CONTRAST - FADED_TEXT_CONTRAST) * Math.min(1, fade / FADED_FROM)

  const plate = (backdrop: string, target: number, washAlpha = 0): string => {
    // A wash and a plate would cancel out, so a pill has one or the other.
    const isPlainPill = washAlpha > 0 && fade >= PLAIN_PILLS_FROM
    const wash = { colour: ink, alpha: isPlainPill ? 0 : washAlpha }
    const needed = leastAlpha({
      colour,
      backdrop,
      ink,
      contrast: target,
      wash: wash.alpha,
    })
    const wanted = isPlainPill ? Math.max(needed, MIN_PLAIN_PILL) : needed
    const alpha = suits ? wanted : Math.min(wanted, growth)
    return tintOf(flattened(wash, { colour, alpha }))
  }
  return {
    text: plate(upper, textContrast),
    pill: plate(lower, textContrast, PILL_WASH),
    // The veil is open at the top right, where these can lie on the bare cover.
    chip: plate(clear, textContrast, CHIP_WASH),
    button: plate(clear, ICON_CONTRAST + fade * (textContrast - ICON_CONTRAST)),
  }
}

function accentColours(main: string, fill: Fill): WidgetColours['accent'] {
  const glyph = inkOn(main)
  const { colour } = plateTone(main, fill)
  const { clear } = worstBackdrops(main, fill)
  const alpha = leastAlpha({
    colour,
    backdrop: clear,
    ink: main,
    contrast: ICON_CONTRAST,
  })
  const wallpaper = luminance(main) > 0.9 ? LIGHT_WALLPAPER : DARK_WALLPAPER
  const card = over({ colour: fill.from, alpha: fill.alpha }, wallpaper)
  const needsEdge = contrast(main, card) < EDGE_BELOW
  return {
    main,
    glyph,
    edge: needsEdge ? over({ colour: inkOn(card), alpha: 0.7 }, main) : main,
    plate: tintOf({ colour, alpha }),
  }
}
