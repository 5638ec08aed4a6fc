import type { ReactNode } from 'react'
import { View } from 'react-native'

const OPACITIES = [1, 0.65, 0.3]

/** The shape of a list that is on its way. */
export default function SkeletonRows({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-2">
      {OPACITIES.map((opacity) => (
        <View
          key={opacity}
          className="flex-row items-center gap-3 rounded-card bg-card p-3"
          style={{ opacity }}
        >
          <View className="size-10 rounded-full bg-raised" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-1/2 rounded-full bg-raised" />
            <View className="h-2.5 w-1/3 rounded-full bg-raised" />
          </View>
        </View>
      ))}
    </View>
  )
}
