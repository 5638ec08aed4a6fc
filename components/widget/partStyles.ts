import type { TextStyle, ViewStyle } from 'react-native'
import {
  lineHeight,
  type Box,
  type Group,
  type Text,
} from '@/lib/widget/layout/parts'

const FONT_WEIGHTS = { regular: '400', medium: '500', bold: '700' } as const

const STACK_ALIGNMENTS = {
  centre: { alignItems: 'center', justifyContent: 'center' },
  start: { alignItems: 'flex-start', justifyContent: 'center' },
  topEnd: { alignItems: 'flex-end', justifyContent: 'flex-start' },
} as const

export function boxStyle({ width, height, weight, radius }: Box): ViewStyle {
  return {
    width: width === 'fill' ? '100%' : width,
    height: height === 'fill' ? '100%' : height,
    // A launcher never lets a part grow wider than its parent.
    maxWidth: '100%',
    borderRadius: radius,
    ...(weight && { flexGrow: weight, flexBasis: 0 }),
  }
}

function paddingStyle({ padding }: Box): ViewStyle {
  return {
    paddingTop: padding?.top,
    paddingRight: padding?.right,
    paddingBottom: padding?.bottom,
    paddingLeft: padding?.left,
  }
}

export function contentStyle(group: Group): ViewStyle {
  const { alignItems, justifyContent } =
    STACK_ALIGNMENTS[group.align ?? 'centre']
  return {
    ...paddingStyle(group),
    alignItems,
    ...(group.kind === 'row' && { flexDirection: 'row' }),
    ...(group.kind === 'stack' && { justifyContent }),
  }
}

export function textStyle(text: Text): TextStyle {
  return {
    paddingLeft: text.padding?.left,
    paddingRight: text.padding?.right,
    maxWidth: text.maxWidth ?? '100%',
    fontSize: text.size,
    lineHeight: lineHeight(text),
    fontWeight: FONT_WEIGHTS[text.font],
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  }
}
