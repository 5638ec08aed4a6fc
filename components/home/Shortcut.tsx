import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import type { IconName } from '../Icon'
import IconBadge from '../IconBadge'
import Springy from '../Springy'
import Words from '../Words'

/** Two share a row, until the font is so large that a title needs it all. */
export default function Shortcut({
  icon,
  title,
  summary,
  onPress,
}: {
  icon: IconName
  title: string
  summary: string
  onPress: () => void
}): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <Springy
      aria-label={title}
      accessibilityHint={summary}
      onPress={onPress}
      className={clsx(
        'grow rounded-card bg-card p-4',
        fontScale > 1.3 ? 'basis-full' : 'basis-[8.5rem]',
      )}
    >
      <IconBadge name={icon} />
      <Words kind="label" className="mt-3">
        {title}
      </Words>
      <Words kind="detail" numberOfLines={1}>
        {summary}
      </Words>
    </Springy>
  )
}
