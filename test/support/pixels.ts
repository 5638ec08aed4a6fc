import { PNG } from 'pngjs'

const linear = Array.from({ length: 256 }, (_, value) =>
  value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
)
const luminance = ([r, g, b]) =>
  0.2126 * linear[r] + 0.7152 * linear[g] + 0.0722 * linear[b]

export function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** A screenshot of `locator`'s area, as a function from a point to its colour. */
export async function pixelsOf(locator, style) {
  const clip = await locator.boundingBox()
  const { width, data } = PNG.sync.read(
    await locator.page().screenshot({ clip, style }),
  )
  return (x, y) => [
    ...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
  ]
}

const WITHOUT_INK = `
  [data-testid^='widget-'] * { color: transparent !important }
  [data-testid='equalizer'] { visibility: hidden !important }`

/** For each enabled text and icon of a widget, its contrast with the worst pixel behind it. */
export async function measureContrast(widget) {
  const marks = await widget.evaluate((root) => {
    const origin = root.getBoundingClientRect()
    return [...root.querySelectorAll('[dir], [data-testid="equalizer"]')]
      .filter((node) => !node.closest('[aria-disabled="true"]'))
      .map((node) => {
        const bar = node.querySelector('line')
        const isIcon = Boolean(bar) || !node.dataset.testid
        const style = getComputedStyle(bar ?? node)
        const { left, right, top, bottom, height } =
          node.getBoundingClientRect()
        // Glyphs do not reach the corners of their boxes.
        const inset = height / 6
        return {
          id: node.closest('[data-testid]').dataset.testid,
          isIcon,
          colour: (bar ? style.stroke : style.color).match(/\d+/g).map(Number),
          left: Math.ceil(
            left -
              origin.left +
              (isIcon ? inset : parseFloat(style.paddingLeft)),
          ),
          right: right - origin.left - (isIcon ? inset : 0),
          top: Math.ceil(top - origin.top + inset),
          bottom: bottom - origin.top - inset,
        }
      })
  })
  const behind = await pixelsOf(widget, WITHOUT_INK)
  return marks.map(({ id, isIcon, colour, left, right, top, bottom }) => {
    let ratio = Infinity
    for (let y = top; y + 1 <= bottom; y++) {
      for (let x = left; x + 1 <= right; x++)
        ratio = Math.min(ratio, contrast(colour, behind(x, y)))
    }
    return { id, isIcon, ratio }
  })
}
