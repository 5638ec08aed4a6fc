import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { keysOf } from '@/lib/keysOf'
import Springy from './Springy'
import Words from './Words'

export default function Segments<Key extends string>({
  label,
  options,
  value,
  onChange,
}: {
  label: string
  options: Record<Key, { name: string }>
  value: Key
  onChange: (key: Key) => void
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-1">
      <View className="absolute inset-x-0 inset-y-1 rounded-full bg-raised" />
      {keysOf(options).map((key) => (
        <Springy
          key={key}
          role="radio"
          aria-checked={key === value}
          aria-label={options[key].name}
          onPress={() => onChange(key)}
          className="min-h-12 grow justify-center rounded-full py-2"
        >
          <View
            className={clsx(
              'min-h-8 justify-center rounded-full px-3.5',
              key === value && 'bg-ink',
            )}
          >
            <Words kind="tag" centred tone={key === value ? 'ground' : 'ink'}>
              {options[key].name}
            </Words>
          </View>
        </Springy>
      ))}
    </View>
  )
}
