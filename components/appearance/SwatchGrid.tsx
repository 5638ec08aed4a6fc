import type { ReactNode } from 'react'
import { View } from 'react-native'
import { keysOf } from '@/lib/keysOf'
import DrawingView from '../widget/DrawingView'
import Swatch from './Swatch'

type Option = { name: string } & (
  { colour: string } | { from: string; to: string }
)

export default function SwatchGrid<Key extends string>({
  label,
  options,
  value,
  onChange,
}: {
  /** Makes the grid a radio group of its own. */
  label?: string
  options: Record<Key, Option>
  value: string
  onChange: (key: Key) => void
}): ReactNode {
  return (
    <View
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      className="flex-row flex-wrap gap-y-1"
    >
      {keysOf(options).map((key) => {
        const option: Option = options[key]
        return (
          <View key={key} className="grow basis-[19%] items-center">
            <Swatch
              name={option.name}
              colour={'from' in option ? option.from : option.colour}
              isChosen={key === value}
              onPress={() => onChange(key)}
            >
              {'to' in option && (
                <DrawingView name="diagonal" tint={option.to} />
              )}
            </Swatch>
          </View>
        )
      })}
    </View>
  )
}
