import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { keysOf } from '@/lib/keysOf'
import { WIDGET_SIZES, type WidgetSize } from '@/lib/widget/layout/variants'
import Segments from '../Segments'
import Wallpaper, { WALLPAPERS, type WallpaperKey } from '../widget/Wallpaper'
import WidgetStage from '../widget/WidgetStage'
import Swatch from './Swatch'

/** The rest of a small screen is left to the pickers. */
const SHARE_OF_SCREEN = 0.29

export default function AppearancePreview(): ReactNode {
  const [size, setSize] = useState<WidgetSize>('medium')
  const [wallpaper, setWallpaper] = useState<WallpaperKey>('dark')
  const maxHeight = useSafeAreaFrame().height * SHARE_OF_SCREEN

  return (
    <View className="px-4 pb-3">
      <WidgetStage
        testID="appearance-preview"
        {...{ size, wallpaper, maxHeight }}
      >
        {/* With a very large font, the row scrolls rather than grow taller. */}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="bg-card"
          contentContainerClassName="grow items-center justify-between gap-1 px-2.5 py-1.5"
        >
          <Segments
            label="Preview size"
            options={WIDGET_SIZES}
            value={size}
            onChange={setSize}
          />
          <View
            role="radiogroup"
            aria-label="Preview wallpaper"
            className="flex-row"
          >
            {keysOf(WALLPAPERS).map((key) => (
              <Swatch
                key={key}
                name={`${WALLPAPERS[key].name} wallpaper`}
                colour={WALLPAPERS[key].stops[1]}
                isChosen={key === wallpaper}
                onPress={() => setWallpaper(key)}
              >
                <Wallpaper name={key} />
              </Swatch>
            ))}
          </View>
        </ScrollView>
      </WidgetStage>
    </View>
  )
}
