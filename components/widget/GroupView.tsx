import { use, type ReactNode } from 'react'
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native'
import type { PartState } from '@/lib/widget/frame/types'
import type { Group, Part } from '@/lib/widget/layout/parts'
import { WidgetContext } from './frameStore'
import { boxStyle, contentStyle } from './partStyles'

export default function GroupView({
  group,
  state: { plate, alpha, label, selected, tap },
  renderPart,
}: {
  group: Group
  state: PartState
  renderPart: (part: Part, index: number) => ReactNode
}): ReactNode {
  const { onTap } = use(WidgetContext)
  // Layers give their stack no size, so the layout gives every such stack one.
  const isLayered = group.kind === 'stack' && group.parts.length > 1
  const style: ViewStyle = {
    ...boxStyle(group),
    ...(!isLayered && contentStyle(group)),
    backgroundColor: plate,
    opacity: alpha,
    overflow: group.clips ? 'hidden' : undefined,
  }
  const content = group.parts.map((part, index) =>
    isLayered ? (
      <View key={index} style={[StyleSheet.absoluteFill, contentStyle(group)]}>
        {renderPart(part, index)}
      </View>
    ) : (
      renderPart(part, index)
    ),
  )
  // Without this, Android fades each part on its own and they show through each other.
  const shared = {
    testID: group.id,
    needsOffscreenAlphaCompositing: alpha !== undefined,
  }

  if (!group.tappable || !onTap) {
    return (
      <View {...shared} style={style}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      {...shared}
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={!tap}
      onPress={() => tap && onTap(tap)}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    >
      {content}
    </Pressable>
  )
}
