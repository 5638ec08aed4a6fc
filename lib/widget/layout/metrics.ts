import type { Density } from './variants'

/** From the card's edge to its plates. Text sits `TEXT_INSET` further in. */
export const MARGIN = 10
export const TEXT_INSET = 9
export const VOLUME_BARS = 20

const REGULAR = {
  /** The rows share the height in these proportions, which are dp at the drawn size. */
  rows: { header: 46, main: 66, timeline: 22, volume: 50, pins: 88 },
  lines: 2,
  chip: 28,
  title: 19,
  subtitle: 13.5,
  play: 52,
  skip: 40,
  pill: 30,
  strip: 20,
  disc: 52,
}

export type Metrics = typeof REGULAR

export const METRICS: Record<Density, Metrics> = {
  regular: REGULAR,
  narrow: { ...REGULAR, title: 17, subtitle: 13, play: 44, skip: 32, disc: 46 },
  compact: {
    rows: { header: 35, main: 46, timeline: 20, volume: 37, pins: 66 },
    lines: 1,
    chip: 24,
    title: 15,
    subtitle: 13,
    play: 38,
    skip: 32,
    pill: 26,
    disc: 36,
    strip: 16,
  },
}
