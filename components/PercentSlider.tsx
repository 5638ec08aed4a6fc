import Slider from '@react-native-community/slider'
import { useState, type ReactNode } from 'react'
import { useToken } from './useToken'

export default function PercentSlider({
  label,
  value,
  disabled = false,
  onMove,
  onRelease,
}: {
  label: string
  value: number
  disabled?: boolean
  onMove: (value: number) => void
  onRelease?: (value: number) => void
}): ReactNode {
  // A value that arrives mid-drag would pull the thumb from under the finger.
  const [heldValue, setHeldValue] = useState<number | null>(null)
  return (
    <Slider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      aria-disabled={disabled}
      disabled={disabled}
      value={heldValue ?? value}
      minimumValue={0}
      maximumValue={100}
      step={1}
      onSlidingStart={() => setHeldValue(value)}
      onValueChange={(moved) => moved !== value && onMove(moved)}
      onSlidingComplete={(last) => {
        onRelease?.(last)
        setHeldValue(null)
      }}
      minimumTrackTintColor={useToken(disabled ? 'muted' : 'brand')}
      maximumTrackTintColor={useToken('line')}
      thumbTintColor={useToken(disabled ? 'muted' : 'ink')}
      style={{ height: 48 }}
    />
  )
}
