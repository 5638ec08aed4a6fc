export const BACKGROUNDS = {
  slate: { name: 'Slate', from: '#33415A', to: '#1B2433' },
  onyx: { name: 'Onyx', from: '#0E0E10', to: '#000000' },
  midnight: { name: 'Midnight', from: '#1B2466', to: '#0A0F33' },
  forest: { name: 'Forest', from: '#14503A', to: '#082A1E' },
  plum: { name: 'Plum', from: '#55206A', to: '#2B0E3A' },
  sunset: { name: 'Sunset', from: '#A2370E', to: '#6B1238' },
  carbon: { name: 'Carbon', from: '#34363A', to: '#1C1D20' },
  brandYellow: { name: 'Brand Yellow', from: '#FFDD3C', to: '#FFC20E' },
  red: { name: 'Red', from: '#A5121F', to: '#640812' },
  white: { name: 'White', from: '#FFFFFF', to: '#E9ECF1' },
} as const

export const ACCENTS = {
  amber: { name: 'Amber', colour: '#FFB224' },
  coral: { name: 'Coral', colour: '#FF6B57' },
  rose: { name: 'Rose', colour: '#FF5C9D' },
  violet: { name: 'Violet', colour: '#A78BFA' },
  cobalt: { name: 'Cobalt', colour: '#2F5BEA' },
  sky: { name: 'Sky', colour: '#4CC2FF' },
  teal: { name: 'Teal', colour: '#2DD4BF' },
  lime: { name: 'Lime', colour: '#A3E635' },
  white: { name: 'White', colour: '#FFFFFF' },
  ink: { name: 'Ink', colour: '#111315' },
} as const

export const CONTROLS = {
  white: { name: 'White', colour: '#FFFFFF' },
  silver: { name: 'Silver', colour: '#D5DAE1' },
  cream: { name: 'Cream', colour: '#FFF1CF' },
  gold: { name: 'Gold', colour: '#FFD75E' },
  blush: { name: 'Blush', colour: '#FFCAD6' },
  lavender: { name: 'Lavender', colour: '#DDD2FF' },
  ice: { name: 'Ice', colour: '#C4EAFF' },
  mint: { name: 'Mint', colour: '#BDF5DA' },
  navy: { name: 'Navy', colour: '#14224F' },
  ink: { name: 'Ink', colour: '#111315' },
} as const

export type BackgroundKey = keyof typeof BACKGROUNDS
export type AccentKey = keyof typeof ACCENTS
export type ControlsKey = keyof typeof CONTROLS

/** The keys are stored, so they never change. */
export interface Appearance {
  background: BackgroundKey
  accent: AccentKey
  controls: ControlsKey | 'auto'
  /** 0 to 100. */
  transparency: number
}

export const DEFAULT_APPEARANCE: Appearance = {
  background: 'slate',
  accent: 'amber',
  controls: 'auto',
  transparency: 0,
}
