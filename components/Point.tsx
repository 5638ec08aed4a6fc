import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from './Icon'
import Words from './Words'

/** One line of a short list of tips or facts. */
export default function Point({
  icon,
  children,
}: {
  icon: IconName
  children: string
}): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} tone="muted" />
      <Words kind="detail" tone="ink" className="flex-1">
        {children}
      </Words>
    </View>
  )
}
