import { clsx } from 'clsx'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'
import BrandMark from '@/components/BrandMark'
import Springy from '@/components/Springy'
import Wallpaper from '@/components/widget/Wallpaper'
import WidgetView from '@/components/widget/WidgetView'
import Words from '@/components/Words'
import { keysOf } from '@/lib/keysOf'
import { clamp } from '@/lib/numbers'
import {
  MAX_WIDGET_WIDTH,
  MIN_HEIGHT_SHARE,
  MIN_WIDGET_WIDTH,
  WIDGET_SIZES,
} from '@/lib/widget/layout/variants'
import type { StandInLauncher } from '../ports/StandInLauncher'

const SIDE_MARGINS = 34

export default function LauncherScreen({
  launcher,
  children,
}: {
  launcher: StandInLauncher
  children: ReactNode
}): ReactNode {
  const { wallpaper, pointedOut, hasShortRows } = useStore(launcher.state)
  const [width, setWidth] = useState<number>(WIDGET_SIZES.medium.width)
  const [today] = useState(() =>
    new Date().toLocaleDateString(undefined, {
      weekday: 'long',
      month: 'long',
      day: 'numeric',
    }),
  )

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(
          clamp(
            layout.width - SIDE_MARGINS,
            MIN_WIDGET_WIDTH,
            MAX_WIDGET_WIDTH,
          ),
        )
      }
    >
      <Wallpaper name={wallpaper} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow items-center gap-4 py-5"
      >
        <View className="max-h-28 grow justify-end px-2" style={{ width }}>
          <Words kind="heading" tone={wallpaper === 'dark' ? 'ink' : 'ground'}>
            {today}
          </Words>
        </View>
        {keysOf(WIDGET_SIZES).map((size) => (
          <View
            key={size}
            className={clsx(
              'rounded-[26px]',
              size === pointedOut && 'ring-4 ring-brand',
            )}
          >
            <WidgetView
              testID={`widget-${size}`}
              size={size}
              width={width}
              height={
                WIDGET_SIZES[size].height *
                (hasShortRows ? MIN_HEIGHT_SHARE : 1)
              }
              store={launcher.player.store}
              onTap={launcher.tap}
            />
          </View>
        ))}
        <View className="grow justify-end">
          <Springy
            aria-label="Show the app"
            depth={0.1}
            onPress={() => launcher.state.setState({ isInFront: false })}
            className="size-15 items-center justify-center rounded-full bg-ground shadow-lg"
          >
            <BrandMark size={32} />
          </Springy>
        </View>
        {children && (
          <View testID="switches" className="gap-3" style={{ width }}>
            {children}
          </View>
        )}
      </ScrollView>
    </View>
  )
}
