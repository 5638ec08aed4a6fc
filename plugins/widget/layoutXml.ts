import { androidColour, resourceName } from '@/lib/widget/android/names'
import { BAR_FULL, type Frame, type PartState } from '@/lib/widget/frame/types'
import { SPIN_TURN_MS } from '@/lib/widget/layout/drawings'
import {
  lineHeight,
  type Extent,
  type Group,
  type Part,
} from '@/lib/widget/layout/parts'
import { dp, tag, type Attributes, type Tag } from '../resources'
import { drawableRef, roundedName } from './drawables'

const CLEAR = '#00000000'
const STACK_GRAVITY = {
  centre: 'center',
  start: 'center_vertical|start',
  topEnd: 'top|end',
}

/** The launcher's layout for a card. `frame` is what it shows until the first real one arrives. */
export function layoutXml(card: Part, frame: Frame): Tag {
  const root = viewOf(card, frame)
  // The id tells the launcher that the card rounds its own corners.
  const own = tag(root.name, {
    id: '@android:id/background',
    layoutDirection: 'ltr',
  })
  return { ...root, attributes: { ...root.attributes, ...own.attributes } }
}

function viewOf(part: Part, frame: Frame, parent?: Group): Tag {
  const state = frame[part.id ?? ''] ?? {}
  const [name, own] = classAndAttributes(part, state)
  const children =
    'parts' in part ? part.parts.map((child) => viewOf(child, frame, part)) : []
  const view = tag(
    name,
    { ...boxAttributes(part, state, parent), ...own },
    ...children,
  )
  if (part.kind === 'bar')
    view.attributes.style = '?android:attr/progressBarStyleHorizontal'
  return view
}

function boxAttributes(
  part: Part,
  state: PartState,
  parent?: Group,
): Attributes {
  const { id, weight, padding, radius } = part
  const extent = (
    value: Extent | undefined,
    axis: Group['kind'],
  ): string | undefined => {
    if (weight && parent?.kind === axis) return dp(0)
    return value === 'fill' ? 'match_parent' : (dp(value) ?? 'wrap_content')
  }
  return {
    id: id && `@+id/${resourceName(id)}`,
    layout_width: extent(part.width, 'row'),
    layout_height: extent(part.height, 'column'),
    layout_weight: weight,
    layout_gravity:
      parent?.kind === 'stack'
        ? STACK_GRAVITY[parent.align ?? 'centre']
        : undefined,
    paddingTop: dp(padding?.top),
    paddingRight: dp(padding?.right),
    paddingBottom: dp(padding?.bottom),
    paddingLeft: dp(padding?.left),
    ...(radius !== undefined && {
      background: drawableRef(roundedName(radius)),
      backgroundTint: state.plate ? androidColour(state.plate) : CLEAR,
    }),
    foreground: part.tappable ? drawableRef('press') : undefined,
    visibility: state.visible === false ? 'gone' : undefined,
    alpha: state.alpha,
  }
}

function classAndAttributes(
  part: Part,
  state: PartState,
): [string, Attributes] {
  const tint = state.tint && androidColour(state.tint)
  const silent = { importantForAccessibility: 'no' }
  switch (part.kind) {
    case 'row':
      return [
        'LinearLayout',
        {
          orientation: 'horizontal',
          gravity: 'center_vertical',
          baselineAligned: false,
        },
      ]
    case 'column':
      return [
        'LinearLayout',
        {
          orientation: 'vertical',
          gravity: part.align === 'start' ? 'start' : 'center_horizontal',
        },
      ]
    case 'stack':
      return ['FrameLayout', { clipToOutline: part.clips }]
    case 'text':
      return [
        'TextView',
        {
          text: state.text,
          textColor: tint,
          textSize: dp(part.size),
          fontFamily:
            part.font === 'medium' ? 'sans-serif-medium' : 'sans-serif',
          textStyle: part.font === 'bold' ? 'bold' : undefined,
          fontFeatureSettings: 'tnum',
          minHeight: dp(lineHeight(part)),
          maxWidth: dp(part.maxWidth),
          gravity: 'center_vertical',
          includeFontPadding: false,
          singleLine: true,
          ellipsize: 'end',
        },
      ]
    case 'drawing':
      // A tint given in XML would otherwise ignore its own alpha.
      return [
        'ImageView',
        {
          ...silent,
          src: drawableRef(state.glyph ?? part.name),
          scaleType: 'fitXY',
          tint,
          tintMode: 'src_in',
        },
      ]
    case 'picture':
      return ['ImageView', { ...silent, scaleType: 'centerCrop' }]
    case 'bar':
      return [
        'ProgressBar',
        {
          ...silent,
          max: BAR_FULL,
          progress: state.value,
          progressDrawable: drawableRef('bar'),
          progressTint: tint,
          progressBackgroundTint: state.plate && androidColour(state.plate),
        },
      ]
    case 'loop':
      // The one view whose drawable a launcher animates by itself.
      return [
        'ProgressBar',
        {
          ...silent,
          indeterminate: true,
          indeterminateDrawable: drawableRef(part.name),
          indeterminateDuration: SPIN_TURN_MS,
          indeterminateTint: tint,
        },
      ]
  }
}
