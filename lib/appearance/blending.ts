import { addAlphaToHex, hex2rgb, luminance, rgb2hex } from 'colorizr'

/** A colour, #RRGGBB, and how much of it covers what is behind. */
export interface Layer {
  colour: string
  alpha: number
}

/** The WCAG ratio of two luminances, or its inverse where the second is the lighter. */
function ratio(lighter: number, darker: number): number {
  return (lighter + 0.05) / (darker + 0.05)
}

/** Plain sRGB compositing, as a launcher does it. */
export function over({ colour, alpha }: Layer, backdrop: string): string {
  const top = hex2rgb(colour)
  const bottom = hex2rgb(backdrop)
  const blend = (channel: 'r' | 'g' | 'b'): number =>
    Math.round(top[channel] * alpha + bottom[channel] * (1 - alpha))
  return rgb2hex({ r: blend('r'), g: blend('g'), b: blend('b') })
}

/** One layer that looks like `top` over `bottom`. */
export function flattened(top: Layer, bottom: Layer): Layer {
  const alpha = top.alpha + bottom.alpha * (1 - top.alpha)
  if (alpha === 0) return bottom
  const share = { colour: top.colour, alpha: top.alpha / alpha }
  return { colour: over(share, bottom.colour), alpha }
}

export function tintOf({ colour, alpha }: Layer): string {
  return addAlphaToHex(colour, alpha)
}

/**
 * The least alpha at which `ink` reaches `target` on `backdropAt(alpha)`, or 1.
 * More alpha must take the backdrop further from the ink.
 */
export function leastAlpha(
  ink: string,
  target: number,
  backdropAt: (alpha: number) => string,
): number {
  const inkLuminance = luminance(ink)
  const inkIsLighter = inkLuminance > luminance(backdropAt(1))
  const isEnough = (alpha: number): boolean => {
    const lead = ratio(inkLuminance, luminance(backdropAt(alpha)))
    return (inkIsLighter ? lead : 1 / lead) >= target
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
