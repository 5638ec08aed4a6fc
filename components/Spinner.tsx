import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useToken } from './useToken'

export default function Spinner({ label }: { label: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={useToken('brand')} />
}
