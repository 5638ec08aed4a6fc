import { keysOf } from '@/lib/keysOf'
import {
  layoutName,
  RESOURCE_PREFIX,
  resourceName,
} from '@/lib/widget/android/names'
import { cardLayout } from '@/lib/widget/layout/card'
import { flatten } from '@/lib/widget/layout/parts'
import {
  variantsOf,
  WIDGET_SIZES,
  type WidgetSize,
} from '@/lib/widget/layout/variants'
import { dp, plainTag, tag, type Resources } from '../resources'
import { PICKER_FRAME, WAITING_FRAME } from './bakedFrames'
import { drawables } from './drawables'
import { layoutXml } from './layoutXml'

const DESCRIPTIONS: Record<WidgetSize, string> = {
  medium: 'Now playing, rooms and volume',
  large: 'Now playing, rooms, volume and five favorites',
}

/**
 * The least that Android's guidance gives these cells, in dp, with the phone held either way.
 * A launcher adds a column or a row to a widget that asks for more.
 */
const LEAST_SIZES: Record<WidgetSize, { width: number; height: number }> = {
  medium: { width: 245, height: 115 },
  large: { width: 245, height: 183 },
}

export function widgetResources(): Resources {
  const sizes = keysOf(WIDGET_SIZES)
  const radii = sizes
    .flatMap((size) => variantsOf(size))
    .flatMap((variant) => flatten(cardLayout(variant)))
    .flatMap(({ radius }) => radius ?? [])
  const lookedUp = ['layout', 'drawable', 'id'].map(
    (type) => `@${type}/${RESOURCE_PREFIX}*`,
  )
  return Object.assign(
    drawables(radii),
    // Kotlin finds these by name, so a resource shrinker would think them unused.
    {
      [`raw/${resourceName('keep')}`]: plainTag('resources', {
        'tools:keep': lookedUp.join(),
      }),
    },
    ...sizes.map(resourcesOf),
  )
}

function resourcesOf(size: WidgetSize): Resources {
  const name = resourceName(size)
  const variants = variantsOf(size)
  const { name: title, cells } = WIDGET_SIZES[size]
  return {
    ...Object.fromEntries(
      variants.map((variant) => [
        `layout/${layoutName(variant)}`,
        layoutXml(cardLayout(variant), WAITING_FRAME),
      ]),
    ),
    [`layout/${name}_picker`]: layoutXml(cardLayout(variants[1]), PICKER_FRAME),
    [`values/${name}`]: plainTag('resources', {}, [
      plainTag('string', { name: `${name}_name` }, `Tunesill ${title}`),
      plainTag('string', { name: `${name}_description` }, DESCRIPTIONS[size]),
    ]),
    [`xml/${name}`]: tag('appwidget-provider', {
      description: `@string/${name}_description`,
      initialLayout: `@layout/${layoutName(variants[0])}`,
      previewLayout: `@layout/${name}_picker`,
      targetCellWidth: cells[0],
      targetCellHeight: cells[1],
      minWidth: dp(LEAST_SIZES[size].width),
      minHeight: dp(LEAST_SIZES[size].height),
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 0,
      widgetCategory: 'home_screen',
    }),
  }
}
