import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { clamp } from '@/lib/numbers'
import type { Tap } from '@/lib/widget/frame/types'
import {
  MAX_WIDGET_WIDTH,
  MIN_WIDGET_WIDTH,
  WIDGET_SIZES,
  type WidgetSize,
} from '@/lib/widget/layout/variants'
import { useLiveFrames } from './useLiveFrames'
import Wallpaper, { type WallpaperKey } from './Wallpaper'
import WidgetView from './WidgetView'

/** The live widget on a piece of wallpaper, shrunk where `maxHeight` demands. */
export default function WidgetStage({
  size,
  wallpaper = 'dark',
  maxHeight = Infinity,
  onTap,
  testID,
  children,
}: {
  size: WidgetSize
  wallpaper?: WallpaperKey
  maxHeight?: number
  onTap?: (tap: Tap) => void
  testID: string
  children?: ReactNode
}): ReactNode {
  const store = useLiveFrames()
  const [room, setRoom] = useState(0)
  const { width: drawnWidth, height } = WIDGET_SIZES[size]
  const width =
    height > maxHeight
      ? drawnWidth
      : clamp(room, MIN_WIDGET_WIDTH, MAX_WIDGET_WIDTH)
  const scale = Math.min(1, maxHeight / height, (room || width) / width)

  return (
    <View className="overflow-hidden rounded-[34px]">
      <Wallpaper name={wallpaper} />
      <View
        // A hidden tab reports no width.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setRoom(layout.width)
        }
        className="m-2.5 items-center justify-center"
        style={{ height: height * scale }}
      >
        {room > 0 && (
          <View style={{ transform: [{ scale }] }}>
            <WidgetView {...{ size, width, height, store, onTap, testID }} />
          </View>
        )}
      </View>
      {children}
    </View>
  )
}
