import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'

const KINDS = {
  title: 'font-heavy text-title',
  heading: 'font-heavy text-heading',
  label: 'font-strong text-body',
  value: 'font-regular text-body',
  body: 'font-regular text-body leading-snug',
  detail: 'font-regular text-detail leading-snug',
  tag: 'font-strong text-detail',
}

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  danger: 'text-danger',
  good: 'text-good',
  ground: 'text-ground',
}

export type Tone = keyof typeof TONES

export default function Words({
  kind = 'body',
  tone = kind === 'body' || kind === 'detail' ? 'muted' : 'ink',
  centred = false,
  className,
  ...props
}: TextProps & {
  kind?: keyof typeof KINDS
  tone?: Tone
  centred?: boolean
}): ReactNode {
  const isHeading = kind === 'title' || kind === 'heading'
  // Said outright, or a right-to-left name would jump to the far side of its row.
  const alignment = centred ? 'text-center' : 'text-left'
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      className={clsx(
        'min-w-0',
        KINDS[kind],
        TONES[tone],
        alignment,
        className,
      )}
      {...props}
    />
  )
}
