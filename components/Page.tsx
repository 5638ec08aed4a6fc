import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Words from './Words'

/** A tab's ground and title, clear of the status bar. */
export default function Page({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  const { top } = useSafeAreaInsets()
  return (
    <View
      className="w-full max-w-[560px] flex-1 self-center"
      style={{ paddingTop: top }}
    >
      <View className="min-h-16 justify-center px-5 pt-1">
        <Words kind="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Words>
      </View>
      {children}
    </View>
  )
}
