import { Image } from 'expo-image'
import { memo, use, type ReactNode } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'
import type { PartState } from '@/lib/widget/frame/types'
import type { Part } from '@/lib/widget/layout/parts'
import BarView from './BarView'
import DrawingView from './DrawingView'
import EqualizerLoop from './EqualizerLoop'
import { WidgetContext } from './frameStore'
import GroupView from './GroupView'
import { boxStyle, textStyle } from './partStyles'
import SpinLoop from './SpinLoop'

const UNCHANGING: PartState = {}

const PartView = memo(function PartOfWidget({
  part,
}: {
  part: Part
}): ReactNode {
  const { store } = use(WidgetContext)
  const state = useStore(store, (frame) => frame[part.id ?? ''] ?? UNCHANGING)
  const { visible, tint, picture } = state
  if (visible === false) return null

  const box = (content: ReactNode): ReactNode => (
    <View
      aria-hidden
      testID={part.id}
      style={[boxStyle(part), picture?.grey && { filter: 'grayscale(1)' }]}
    >
      {content}
    </View>
  )
  switch (part.kind) {
    case 'text':
      return (
        <Text
          testID={part.id}
          numberOfLines={1}
          allowFontScaling={false}
          style={[textStyle(part), { color: tint }]}
        >
          {state.text}
        </Text>
      )
    case 'drawing':
      return box(
        <DrawingView
          name={state.glyph ?? part.name}
          size={part.width}
          tint={tint}
        />,
      )
    case 'picture':
      return box(
        <Image
          alt=""
          source={picture?.uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />,
      )
    case 'bar':
      return box(<BarView height={part.height} state={state} />)
    case 'loop':
      return box(
        part.name === 'spin' ? (
          <SpinLoop tint={tint} />
        ) : (
          <EqualizerLoop tint={tint} />
        ),
      )
    default:
      return <GroupView group={part} state={state} renderPart={renderPart} />
  }
})

function renderPart(part: Part, index: number): ReactNode {
  return <PartView key={index} part={part} />
}

export default PartView
