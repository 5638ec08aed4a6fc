import {
  addAlphaToHex,
  hex2rgb,
  rgb2hex,
  srgbGammaDecode,
  type RGB,
} from 'colorizr'

/** A colour, #RRGGBB, and how much of it covers what is behind. */
export interface Layer {
  colour: string
  alpha: number
}

/** Plain sRGB compositing, as a launcher does it. */
export function over({ colour, alpha }: Layer, backdrop: string): string {
  return rgb2hex(blend(hex2rgb(colour), alpha, hex2rgb(backdrop)))
}

/** One layer that looks like `top` over `bottom`. */
export function flattened(top: Layer, bottom: Layer): Layer {
  if (top.alpha === 0) return bottom
  const alpha = top.alpha + bottom.alpha * (1 - top.alpha)
  const share = { colour: top.colour, alpha: top.alpha / alpha }
  return { colour: over(share, bottom.colour), alpha }
}

export function tintOf({ colour, alpha }: Layer): string {
  return addAlphaToHex(colour, alpha)
}

/**
 * The least alpha of `colour` over `backdrop` at which `ink` reaches `contrast`,
 * or 1. `wash` is how much of the ink's own colour lies on top of that.
 */
export function leastAlpha(scene: {
  colour: string
  backdrop: string
  ink: string
  contrast: number
  wash?: number
}): number {
  // Parsed once: this search runs for every step of a dragged slider.
  const colour = hex2rgb(scene.colour)
  const backdrop = hex2rgb(scene.backdrop)
  const ink = hex2rgb(scene.ink)
  const inkLight = lightOf(ink)
  const inkIsLighter = inkLight > lightOf(colour)
  const isEnough = (alpha: number): boolean => {
    const lead =
      inkLight /
      lightOf(blend(ink, scene.wash ?? 0, blend(colour, alpha, backdrop)))
    return (inkIsLighter ? lead : 1 / lead) >= scene.contrast
  }

  if (isEnough(0)) return 0
  let [low, high] = [0, 1]
  while (high - low > 1 / 64) {
    const middle = (low + high) / 2
    if (isEnough(middle)) high = middle
    else low = middle
  }
  return high
}

function blend(top: RGB, alpha: number, bottom: RGB): RGB {
  return {
    r: Math.round(bottom.r + (top.r - bottom.r) * alpha),
    g: Math.round(bottom.g + (top.g - bottom.g) * alpha),
    b: Math.round(bottom.b + (top.b - bottom.b) * alpha),
  }
}

/** Luminance plus WCAG's allowance for flare, so that two of these divide into a contrast ratio. */
function lightOf({ r, g, b }: RGB): number {
  return (
    0.2126 * srgbGammaDecode(r / 255) +
    0.7152 * srgbGammaDecode(g / 255) +
    0.0722 * srgbGammaDecode(b / 255) +
    0.05
  )
}
