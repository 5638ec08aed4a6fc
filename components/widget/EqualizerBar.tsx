import { useEffect, type ReactNode } from 'react'
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Line } from 'react-native-svg'
import { EQUALIZER } from '@/lib/widget/layout/drawings'

const AnimatedLine = Animated.createAnimatedComponent(Line)
const { floor, thickness } = EQUALIZER

/** With reduced motion it stands at full height, which still tells playing from paused. */
export default function EqualizerBar({
  x,
  low,
  high,
  beatMs,
  tint,
}: (typeof EQUALIZER.bars)[number] & { tint: string | undefined }): ReactNode {
  const height = useSharedValue(low)
  useEffect(() => {
    height.set(withRepeat(withTiming(high, { duration: beatMs }), -1, true))
  }, [height, high, beatMs])
  const top = useAnimatedProps(() => ({ y2: floor - height.get() }))
  return (
    <AnimatedLine
      x1={x}
      x2={x}
      y1={floor}
      animatedProps={top}
      stroke={tint}
      strokeWidth={thickness}
      strokeLinecap="round"
    />
  )
}
