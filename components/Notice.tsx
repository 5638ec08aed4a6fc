import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from './Icon'
import Pill from './Pill'
import Words from './Words'

/** Something that needs the user, above content that still works. */
export default function Notice({
  icon,
  title,
  advice,
  action,
  onPress,
}: {
  icon: IconName
  title?: string
  advice: string
  action: string
  onPress: () => void
}): ReactNode {
  return (
    <View
      role="alert"
      className="gap-3 rounded-card border border-brand/25 bg-brand/8 p-4"
    >
      <View className="flex-row gap-3">
        <Icon name={icon} tone="brand" />
        <View className="flex-1 gap-1">
          {title !== undefined && <Words kind="label">{title}</Words>}
          <Words kind="detail" tone={title ? 'muted' : 'ink'}>
            {advice}
          </Words>
        </View>
      </View>
      <Pill label={action} onPress={onPress} />
    </View>
  )
}
