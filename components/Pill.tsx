import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import Icon, { type IconName } from './Icon'
import Spinner from './Spinner'
import Springy from './Springy'
import Words from './Words'

const LOOKS = {
  main: { ground: 'bg-brand', tone: 'ground' },
  quiet: { ground: 'bg-ink/10', tone: 'ink' },
  danger: { ground: 'bg-danger', tone: 'ground' },
  disabled: { ground: 'bg-ink/5', tone: 'muted' },
} as const

export default function Pill({
  label,
  icon,
  look = 'quiet',
  busy = false,
  disabled = busy,
  onPress,
}: {
  label: string
  icon?: IconName
  look?: Exclude<keyof typeof LOOKS, 'disabled'>
  busy?: boolean
  disabled?: boolean
  onPress: () => void
}): ReactNode {
  const { ground, tone } = LOOKS[disabled ? 'disabled' : look]
  return (
    <Springy
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-full px-5 py-2',
        ground,
      )}
    >
      {busy ? (
        <Spinner label={label} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Words kind="label" tone={tone} centred className="shrink">
        {label}
      </Words>
    </Springy>
  )
}
