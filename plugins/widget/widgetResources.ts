import { keysOf } from '@/lib/keysOf'
import {
  layoutName,
  RESOURCE_PREFIX,
  resourceName,
} from '@/lib/widget/android/names'
import { cardLayout } from '@/lib/widget/layout/card'
import { flatten } from '@/lib/widget/layout/parts'
import {
  MIN_HEIGHT_SHARE,
  MIN_WIDGET_WIDTH,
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
  const { name: title, height, cells } = WIDGET_SIZES[size]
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
      minWidth: dp(MIN_WIDGET_WIDTH),
      minHeight: dp(height * MIN_HEIGHT_SHARE),
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 0,
      widgetCategory: 'home_screen',
    }),
  }
}
