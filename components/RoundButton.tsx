import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from './Icon'
import Springy from './Springy'

export default function RoundButton({
  label,
  icon,
  onPress,
}: {
  label: string
  icon: IconName
  onPress: () => void
}): ReactNode {
  return (
    <Springy
      aria-label={label}
      depth={0.12}
      onPress={() => onPress()}
      className="size-12 items-center justify-center rounded-full"
    >
      <View className="size-9 items-center justify-center rounded-full bg-ink/10">
        <Icon name={icon} size={20} />
      </View>
    </Springy>
  )
}
