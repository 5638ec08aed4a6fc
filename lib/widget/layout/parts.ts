import type { DrawingName } from './drawings'

/** Fixed dp, all of the parent, or what the content needs (the default). */
export type Extent = number | 'fill'

export type Edges = Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>

/** Only what a launcher and React Native measure alike. */
export interface Box {
  /** Set on parts that a frame changes. */
  id?: string
  width?: Extent
  height?: Extent
  /** A share of a row's or column's spare room. */
  weight?: number
  padding?: Edges
  /** Gives the part a rounded ground, which a frame's `plate` colours. */
  radius?: number
  /** Makes it a button. */
  tappable?: boolean
}

/** Rows centre their parts vertically, and stacks both ways unless `align` says otherwise. */
export interface Group extends Box {
  kind: 'row' | 'column' | 'stack'
  align?: 'start' | 'centre' | 'topEnd'
  /** Cuts the content to the rounded ground. */
  clips?: boolean
  parts: Part[]
}

/** One line, in the system font. Sizes are dp, since a widget cannot grow with its text. */
export interface Text extends Box {
  kind: 'text'
  size: number
  font: 'regular' | 'medium' | 'bold'
  maxWidth?: number
}

export interface Drawing extends Box {
  kind: 'drawing'
  name: DrawingName
}

/** Art, centre-cropped. */
export interface Picture extends Box {
  kind: 'picture'
  /** The size to decode it to, in pixels: a widget's bitmaps have a budget. */
  pixels: number
}

export interface Bar extends Box {
  kind: 'bar'
  height: number
}

/** An animation that the launcher runs by itself while it is visible. */
export interface Loop extends Box {
  kind: 'loop'
  name: 'equalizer' | 'spin'
}

export type Part = Group | Text | Drawing | Picture | Bar | Loop

type Options<Kind extends Part> = Omit<Kind, 'kind' | 'parts' | 'name'>

export const FILL = { width: 'fill', height: 'fill' } as const

export function square(side: number): Pick<Box, 'width' | 'height'> {
  return { width: side, height: side }
}

export function circle(diameter: number): Box {
  return { ...square(diameter), radius: diameter / 2 }
}

export function sides(dp: number): Edges {
  return { left: dp, right: dp }
}

export function lineHeight({ size }: Text): number {
  return 2 * Math.round(size * 0.64)
}

export function row(options: Options<Group>, ...parts: Part[]): Group {
  return { kind: 'row', ...options, parts }
}

export function column(options: Options<Group>, ...parts: Part[]): Group {
  return { kind: 'column', ...options, parts }
}

export function stack(options: Options<Group>, ...parts: Part[]): Group {
  return { kind: 'stack', ...options, parts }
}

export function text(options: Options<Text>): Text {
  return { kind: 'text', ...options }
}

export function drawing(name: DrawingName, options: Box): Drawing {
  return { kind: 'drawing', name, ...options }
}

/** A part and everything inside it. */
export function flatten(part: Part): Part[] {
  return 'parts' in part ? [part, ...part.parts.flatMap(flatten)] : [part]
}
