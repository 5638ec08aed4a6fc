import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { useToken } from './useToken'

export default function Field({
  label,
  invalid = false,
  className,
  ...props
}: TextInputProps & { label: string; invalid?: boolean }): ReactNode {
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      placeholderTextColor={useToken('muted')}
      cursorColor={useToken('brand')}
      className={clsx(
        'min-h-12 w-full rounded-field border bg-raised py-2 font-regular text-body text-ink outline-0',
        invalid ? 'border-danger' : 'border-line focus:border-brand',
        className ?? 'px-4',
      )}
      {...props}
    />
  )
}
