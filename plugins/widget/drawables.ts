import * as icons from '@mdi/js'
import { resourceName } from '@/lib/widget/android/names'
import {
  DRAWINGS,
  EQUALIZER,
  type Figure,
  type Icon,
  type Ramp,
} from '@/lib/widget/layout/drawings'
import { dp, plainTag, tag, type Resources, type Tag } from '../resources'

/** Everything is drawn in white, for a frame to tint. */
const WHITE = '#FFFFFF'
const PILL_RADIUS = 100

export function drawableRef(name: string): string {
  return `@drawable/${resourceName(name)}`
}

export function roundedName(radius: number): string {
  return `round_${radius}`.replace('.', '_')
}

export function drawables(radii: number[]): Resources {
  const named: [string, Tag][] = [
    ...Object.entries(DRAWINGS).map(([name, drawing]): [string, Tag] => [
      name,
      vectorOf(drawing),
    ]),
    ...radii.map((radius): [string, Tag] => [
      roundedName(radius),
      rounded(radius),
    ]),
    ['equalizer', equalizer()],
    ['spin', spin()],
    ['bar', bar()],
    [
      'press',
      tag(
        'ripple',
        { color: '#55888888' },
        tag('item', { id: '@android:id/mask' }, rounded(20)),
      ),
    ],
  ]
  return Object.fromEntries(
    named.map(([name, root]) => [`drawable/${resourceName(name)}`, root]),
  )
}

function rounded(radius: number): Tag {
  return tag(
    'shape',
    {},
    tag('solid', { color: WHITE }),
    tag('corners', { radius: dp(radius) }),
  )
}

function vector(canvas: number, paths: Tag[]): Tag {
  const size = {
    width: dp(canvas),
    height: dp(canvas),
    viewportWidth: canvas,
    viewportHeight: canvas,
  }
  return tag('vector', size, ...paths)
}

function inline(attribute: string, value: Tag): Tag {
  return plainTag('aapt:attr', { name: `android:${attribute}` }, [value])
}

function vectorOf(drawing: Icon | Figure | Ramp): Tag {
  if ('opacities' in drawing) return ramp(drawing)
  const { canvas, shapes } = 'icon' in drawing ? figureOf(drawing) : drawing
  return vector(
    canvas,
    shapes.map(({ path, opacity, hollow }) =>
      tag('path', {
        pathData: path,
        fillColor: WHITE,
        fillAlpha: opacity,
        fillType: hollow ? 'evenOdd' : undefined,
      }),
    ),
  )
}

function figureOf({ icon }: Icon): Figure {
  const name = `mdi-${icon}`.replace(/-(\w)/g, (_, letter: string) =>
    letter.toUpperCase(),
  )
  const paths: Record<string, unknown> = icons
  return { canvas: 24, shapes: [{ path: String(paths[name]) }] }
}

function ramp({ from, to, opacities }: Ramp): Tag {
  const side = 100
  const stops = opacities.map((opacity, index) => {
    const alpha = Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
    return tag('item', {
      offset: index / (opacities.length - 1),
      color: `#${alpha}FFFFFF`,
    })
  })
  const [startX, startY, endX, endY] = [...from, ...to].map(
    (share) => share * side,
  )
  const gradient = tag(
    'gradient',
    { type: 'linear', startX, startY, endX, endY },
    ...stops,
  )
  return vector(side, [
    tag(
      'path',
      { pathData: `M0,0H${side}V${side}H0Z` },
      inline('fillColor', gradient),
    ),
  ])
}

function equalizer(): Tag {
  const { canvas, floor, thickness, bars } = EQUALIZER
  const strokes = bars.map(({ x, high }, index) =>
    tag('path', {
      name: `bar${index}`,
      pathData: `M${x},${floor}V${floor - high}`,
      strokeColor: WHITE,
      strokeWidth: thickness,
      strokeLineCap: 'round',
    }),
  )
  const beats = bars.map(({ low, high, beatMs }, index) => {
    const beat = tag('objectAnimator', {
      propertyName: 'trimPathEnd',
      valueType: 'floatType',
      valueFrom: (low / high).toFixed(3),
      valueTo: 1,
      duration: beatMs,
      repeatCount: 'infinite',
      repeatMode: 'reverse',
    })
    return tag('target', { name: `bar${index}` }, inline('animation', beat))
  })
  return tag(
    'animated-vector',
    {},
    inline('drawable', vector(canvas, strokes)),
    ...beats,
  )
}

/** A progress bar turns it once in its `indeterminateDuration`. */
function spin(): Tag {
  return tag('rotate', {
    drawable: drawableRef('sheen'),
    fromDegrees: 0,
    toDegrees: 360,
    pivotX: '50%',
    pivotY: '50%',
  })
}

function bar(): Tag {
  const fill = tag('scale', { scaleWidth: '100%' }, rounded(PILL_RADIUS))
  return tag(
    'layer-list',
    {},
    tag('item', { id: '@android:id/background' }, rounded(PILL_RADIUS)),
    tag('item', { id: '@android:id/progress' }, fill),
  )
}
