import { writeFileSync } from 'node:fs'
import { Resvg } from '@resvg/resvg-js'
import { BRAND_MARK } from '@/constants/brandMark'
import { element } from './house/markup'

interface IconStyle {
  pixels: number
  /** How much of the side the mark takes. An adaptive icon is cropped to its middle. */
  share: number
  ground?: boolean
  monochrome?: boolean
}

const ICONS: Record<string, IconStyle> = {
  'assets/icon.png': { pixels: 1024, share: 0.6, ground: true },
  'dev/public/favicon.ico': { pixels: 64, share: 0.8, ground: true },
  'assets/icon-foreground.png': { pixels: 1024, share: 0.4 },
  'assets/icon-monochrome.png': { pixels: 1024, share: 0.4, monochrome: true },
  'fastlane/metadata/android/en-US/images/icon.png': {
    pixels: 512,
    share: 0.6,
    ground: true,
  },
}

const GLOW =
  '<linearGradient id="glow" x2="0" y2="1"><stop stop-color="#FFC94F"/><stop offset="1" stop-color="#FFA114"/></linearGradient>'

function draw({ pixels, share, ground, monochrome }: IconStyle): Buffer {
  const { canvas, bars, sill } = BRAND_MARK
  const side = canvas / share
  const corner = (canvas - side) / 2
  const frame = { x: corner, y: corner, width: side, height: side }
  const shapes = [
    ...(ground ? [{ ...frame, fill: '#151718' }] : []),
    ...bars.map((bar) => ({
      ...bar,
      fill: monochrome ? '#FFF' : 'url(#glow)',
    })),
    { ...sill, fill: monochrome ? '#FFF' : '#ECEDEE' },
  ]
  const svg = element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: Object.values(frame).join(' '),
      width: pixels,
      height: pixels,
    },
    GLOW + shapes.map((shape) => element('rect', shape)).join(''),
  )
  return new Resvg(svg).render().asPng()
}

for (const [path, style] of Object.entries(ICONS))
  writeFileSync(path, draw(style))
