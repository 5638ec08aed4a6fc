import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { IconName } from './Icon'
import IconBadge from './IconBadge'
import Words from './Words'

/** An empty, failed or offline state. Its children are the next step. */
export default function StatePanel({
  icon,
  title,
  advice,
  children,
}: {
  icon: IconName
  title: string
  advice?: string
  children: ReactNode
}): ReactNode {
  return (
    <View
      aria-live="polite"
      className="gap-4 rounded-card bg-card px-4 pb-4 pt-6"
    >
      <View className="items-center gap-2">
        <IconBadge name={icon} large />
        <Words kind="heading" centred className="mt-1 max-w-full">
          {title}
        </Words>
        {advice !== undefined && <Words centred>{advice}</Words>}
      </View>
      {children}
    </View>
  )
}
