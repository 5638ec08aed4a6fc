import { Resvg } from '@resvg/resvg-js'
import { range } from '@/lib/numbers'

const ground = (fill: string): string =>
  `<rect width="100" height="100" fill="${fill}"/>`

const repeat = (count: number, draw: (index: number) => string): string =>
  range(count).map(draw).join('')

const cycle = (colours: string[], index: number): string | undefined =>
  colours[index % colours.length]

/** Each is drawn on a canvas of 100 by 100. */
const COVERS = {
  dusk: `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2A1258"/><stop offset=".34" stop-color="#D6357F"/><stop offset=".66" stop-color="#FFA552"/></linearGradient>${ground('url(#sky)')}<circle cx="83" cy="29" r="12" fill="#FFF0B8"/><path d="M0 62 18 42l14 14 16-12 22 20 16-12 14 9v39H0z" fill="#5B1F66"/><path d="M0 80 24 62l22 15 20-11 34 17v17H0z" fill="#23103F"/>`,
  ripples:
    ground('#0B3C49') +
    repeat(11, (i) => {
      const fill = cycle(['#0F5E6B', '#17A398', '#9BE8C8', '#F4F1C9'], i)
      return `<circle cx="${56 + i * 1.6}" cy="${50 - i * 0.9}" r="${78 - i * 7}" fill="${fill}"/>`
    }),
  shapes: `${ground('#F3E9D2')}<circle cx="74" cy="38" r="23" fill="#E4472B"/><rect x="10" y="30" width="32" height="56" fill="#1F3F94"/><path d="M46 90 70 48l24 42z" fill="#F5B51B"/><rect y="13" width="100" height="3" fill="#1B1B1B"/>`,
  waves:
    ground('#0C0A24') +
    repeat(17, (i) => {
      const y = i * 7 - 6
      return `<path d="M-4 ${y}C22 ${y - 14} 36 ${y - 4} 54 ${y + 3}S88 ${y + 8} 104 ${y - 4}" fill="none" stroke="hsl(${185 + i * 10},88%,60%)" stroke-width="2.6"/>`
    }),
  leaves:
    ground('#123D22') +
    repeat(36, (i) => {
      const fill = cycle(
        ['#3E9B4F', '#A7D96C', '#E8F3B5', '#24713B', '#6FBF5A'],
        i,
      )
      return `<path d="M-10 0Q0-9 10 0 0 9-10 0z" fill="${fill}" transform="translate(${(i % 6) * 18 + 5} ${Math.floor(i / 6) * 18 + 5}) rotate(${i * 67})"/>`
    }),
  arches:
    ground('#F6D7B0') +
    repeat(6, (i) => {
      const radius = 42 - i * 7
      const fill = cycle(
        ['#C8553D', '#F28F3B', '#FFE8C7', '#588B8B', '#2D3047', '#FFD166'],
        i,
      )
      return `<path d="M${62 - radius} 100V56a${radius} ${radius} 0 0 1 ${2 * radius} 0v44z" fill="${fill}"/>`
    }),
  sunburst: `${ground('#FF8A3D')}${repeat(12, (i) => `<path d="M0 0 120-16v32z" fill="#FFC14D" transform="translate(62 58) rotate(${i * 30})"/>`)}<circle cx="62" cy="58" r="20" fill="#FFF6DA"/><path d="M0 68q25-8 50 0t50 0v32H0z" fill="#1C7C9C"/><path d="M0 82q25-8 50 0t50 0v18H0z" fill="#0E4A66"/>`,
  dots:
    ground('#1B1740') +
    repeat(49, (i) => {
      const [x, y] = [i % 7, Math.floor(i / 7)]
      return `<circle cx="${x * 14 + 8}" cy="${y * 14 + 8}" r="${1.5 + (x + 6 - y) * 0.42}" fill="hsl(${250 + (x + 6 - y) * 10},90%,68%)"/>`
    }),
  // The hardest covers to keep text readable on.
  white: ground('#FFFFFF'),
  black: ground('#000000'),
  busy: repeat(400, (i) => {
    const fill = cycle(
      ['#FFF', '#000', '#F00', '#0FF', '#FF0', '#00F', '#0F0'],
      i * 3,
    )
    return `<rect x="${(i % 20) * 5}" y="${Math.floor(i / 20) * 5}" width="5" height="5" fill="${fill}"/>`
  }),
}

export type CoverName = keyof typeof COVERS

const rendered = new Map<string, Buffer>()

/** A PNG, or null for a name that has no cover. */
export function renderCover(name: string): Buffer | null {
  if (!Object.hasOwn(COVERS, name)) return null
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="800" height="800">${COVERS[name as CoverName]}</svg>`
  const png =
    rendered.get(name) ??
    new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng()
  rendered.set(name, png)
  return png
}
