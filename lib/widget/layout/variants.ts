export const WIDGET_SIZES = {
  medium: { name: 'Medium', width: 356, height: 184, cells: [4, 2] },
  large: { name: 'Large', width: 356, height: 272, cells: [4, 3] },
} as const

export type WidgetSize = keyof typeof WIDGET_SIZES

export const MIN_WIDGET_WIDTH = 280
export const MAX_WIDGET_WIDTH = 480
/** The compact variant holds down to this share of the drawn height. */
export const MIN_HEIGHT_SHARE = 0.75

/** "narrow" has smaller buttons. "compact" also has one line of text. */
export type Density = 'regular' | 'narrow' | 'compact'

export interface Variant {
  size: WidgetSize
  density: Density
  minWidth: number
  minHeight: number
}

/** A widget takes the first of these that fits. */
export function variantsOf(size: WidgetSize): [Variant, Variant, Variant] {
  const minHeight = Math.round(WIDGET_SIZES[size].height * 0.87)
  return [
    { size, density: 'regular', minWidth: 300, minHeight },
    { size, density: 'narrow', minWidth: 0, minHeight },
    { size, density: 'compact', minWidth: 0, minHeight: 0 },
  ]
}

export function variantFor(
  size: WidgetSize,
  width: number,
  height: number,
): Variant {
  const variants = variantsOf(size)
  const fits = ({ minWidth, minHeight }: Variant): boolean =>
    width >= minWidth && height >= minHeight
  return variants.find(fits) ?? variants[2]
}
