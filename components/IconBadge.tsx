import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Icon, { type IconName } from './Icon'

const GROUNDS = {
  brand: 'bg-brand/15',
  muted: 'bg-ink/8',
  danger: 'bg-danger/15',
}

export default function IconBadge({
  name,
  tone = 'brand',
  large = false,
}: {
  name: IconName
  tone?: keyof typeof GROUNDS
  large?: boolean
}): ReactNode {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        large ? 'size-14' : 'size-10',
        GROUNDS[tone],
      )}
    >
      <Icon name={name} tone={tone} size={large ? 28 : 21} />
    </View>
  )
}
