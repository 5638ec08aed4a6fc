import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactNode } from 'react'
import { useToken, type Token } from './useToken'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

export default function Icon({
  name,
  size = 22,
  tone = 'ink',
}: {
  name: IconName
  size?: number
  tone?: Token
}): ReactNode {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useToken(tone)}
    />
  )
}
