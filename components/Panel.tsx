import type { ReactNode } from 'react'
import { View } from 'react-native'
import Words from './Words'

/** A flat card. `value` or `aside` stands opposite its title. */
export default function Panel({
  title,
  value,
  aside,
  children,
}: {
  title?: string
  value?: string
  aside?: ReactNode
  children: ReactNode
}): ReactNode {
  return (
    <View className="gap-2 rounded-card bg-card p-4">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Words kind="label" role="heading" className="max-w-full grow">
            {title}
          </Words>
          {value !== undefined && (
            <Words kind="value" tone="muted">
              {value}
            </Words>
          )}
          {aside}
        </View>
      )}
      {children}
    </View>
  )
}
