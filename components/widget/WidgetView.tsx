import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import type { Tap } from '@/lib/widget/frame/types'
import { cardLayout } from '@/lib/widget/layout/card'
import { variantFor, type WidgetSize } from '@/lib/widget/layout/variants'
import { WidgetContext, type FrameStore } from './frameStore'
import PartView from './PartView'

/** Draws the widget's layout and a frame as a launcher would. Without `onTap` it is only a picture. */
export default function WidgetView({
  size,
  width,
  height,
  store,
  onTap,
  testID,
}: {
  size: WidgetSize
  width: number
  height: number
  store: FrameStore
  onTap?: (tap: Tap) => void
  testID: string
}): ReactNode {
  const hasFrame = useStore(store, (frame) => 'fill' in frame)
  const layout = cardLayout(variantFor(size, width, height))
  return (
    <View testID={testID} style={{ width, height }}>
      <WidgetContext value={{ store, onTap }}>
        {hasFrame && <PartView part={layout} />}
      </WidgetContext>
    </View>
  )
}
