/** A Material Community icon, by name. The app draws it from the font, and the plugin from its path. */
export interface Icon {
  icon: (typeof ICONS)[keyof typeof ICONS]['icon']
}

/** Shapes in one colour, on a square canvas. */
export interface Figure {
  canvas: number
  shapes: { path: string; opacity?: number; hollow?: boolean }[]
}

/** One colour, fading along a line between two points of a unit square. */
export interface Ramp {
  from: [x: number, y: number]
  to: [x: number, y: number]
  /** Evenly spaced. */
  opacities: number[]
}

const circlePath = (x: number, y: number, r: number): string =>
  `M${x - r},${y}a${r},${r} 0 1,0 ${2 * r},0a${r},${r} 0 1,0 ${-2 * r},0Z`

const ring = (
  outer: number,
  inner: number,
  x = 24,
  y = 24,
): Figure['shapes'][number] => ({
  path: circlePath(x, y, outer) + circlePath(x, y, inner),
  hollow: true,
})

/** Round-capped bars that rise from `floor`, each between two heights at its own pace. */
export const EQUALIZER = {
  canvas: 24,
  floor: 18,
  thickness: 3.6,
  bars: [
    { x: 3.6, low: 2, high: 9, beatMs: 430 },
    { x: 9.2, low: 4, high: 13, beatMs: 560 },
    { x: 14.8, low: 1, high: 10, beatMs: 370 },
    { x: 20.4, low: 3, high: 8, beatMs: 490 },
  ],
}

export const SPIN_TURN_MS = 700

const ICONS = {
  speaker: { icon: 'speaker' },
  chevron: { icon: 'chevron-down' },
  previous: { icon: 'skip-previous' },
  next: { icon: 'skip-next' },
  play: { icon: 'play' },
  pause: { icon: 'pause' },
  stop: { icon: 'stop' },
  retry: { icon: 'refresh' },
  search: { icon: 'magnify' },
  volume: { icon: 'volume-high' },
  muted: { icon: 'volume-off' },
  minus: { icon: 'minus' },
  plus: { icon: 'plus' },
  pin: { icon: 'star-plus-outline' },
  alert: { icon: 'alert-circle-outline' },
} as const

export const FIGURES = {
  still: {
    canvas: EQUALIZER.canvas,
    shapes: EQUALIZER.bars.map(({ x }) => ({
      path: `M${x},9.2a1.8,1.8 0 0,1 1.8,1.8v2a1.8,1.8 0 0,1 -3.6,0v-2a1.8,1.8 0 0,1 1.8,-1.8Z`,
    })),
  },
  // Off centre, so that the card's corner crops it.
  record: {
    canvas: 150,
    shapes: [
      ring(80, 34, 82, 54),
      { ...ring(66, 65, 82, 54), opacity: 0.7 },
      { ...ring(52, 51, 82, 54), opacity: 0.7 },
      { path: circlePath(82, 54, 8) },
    ],
  },
  grooves: {
    canvas: 48,
    shapes: [20, 16, 12].map((r) => ({ ...ring(r, r - 0.8), opacity: 0.35 })),
  },
  rim: {
    canvas: 48,
    shapes: [{ ...ring(24, 22.8), opacity: 0.6 }, ring(6, 3.8)],
  },
  // A launcher cannot turn a bitmap, so light turns over the disc instead.
  sheen: {
    canvas: 48,
    shapes: [
      {
        path: 'M24,24V0A24,24 0 0,1 44.8,12ZM24,24V48A24,24 0 0,1 3.2,36Z',
        opacity: 0.5,
      },
      {
        path: 'M24,0A24,24 0 0,1 48,24H45.4A21.4,21.4 0 0,0 24,2.6ZM24,48A24,24 0 0,1 0,24H2.6A21.4,21.4 0 0,0 24,45.4Z',
      },
    ],
  },
} satisfies Record<string, Figure>

export const RAMPS = {
  diagonal: { from: [0.3, 0], to: [0.7, 1], opacities: [0, 1] },
  rightward: {
    from: [0, 0],
    to: [1, 0],
    opacities: [1, 0.86, 0.55, 0.24, 0.08],
  },
  downward: { from: [0, 0], to: [0, 1], opacities: [0, 0.04, 0.28, 0.74, 1] },
} satisfies Record<string, Ramp>

export type GlyphName = keyof typeof ICONS | keyof typeof FIGURES
export type DrawingName = GlyphName | keyof typeof RAMPS

export const DRAWINGS: Record<DrawingName, Icon | Figure | Ramp> = {
  ...ICONS,
  ...FIGURES,
  ...RAMPS,
}
