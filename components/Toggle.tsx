import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Switch } from 'react-native-paper'
import type { IconName } from './Icon'
import IconBadge from './IconBadge'
import { useToken } from './useToken'
import Words from './Words'

/** A row with a switch. Its label is part of the switch for a finger, and silent for a screen reader. */
export default function Toggle({
  label,
  icon,
  isOn,
  onChange,
}: {
  label: string
  icon: IconName
  isOn: boolean
  onChange: (isOn: boolean) => void
}): ReactNode {
  const brand = useToken('brand')
  return (
    <View className="flex-row items-center">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        className="min-h-12 flex-1 flex-row items-center gap-3 pr-3"
      >
        <IconBadge name={icon} tone={isOn ? 'brand' : 'muted'} />
        <Words tone="ink" className="flex-1">
          {label}
        </Words>
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        color={brand}
        trackColor={{ false: useToken('line'), true: `${brand}66` }}
      />
    </View>
  )
}
