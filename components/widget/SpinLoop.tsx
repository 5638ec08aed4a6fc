import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { SPIN_TURN_MS } from '@/lib/widget/layout/drawings'
import DrawingView from './DrawingView'

export default function SpinLoop({
  tint,
}: {
  tint: string | undefined
}): ReactNode {
  const degrees = useSharedValue(0)
  useEffect(() => {
    const turn = withTiming(360, {
      duration: SPIN_TURN_MS,
      easing: Easing.linear,
    })
    degrees.set(withRepeat(turn, -1))
  }, [degrees])
  const turning = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, turning]}>
      <DrawingView name="sheen" tint={tint} />
    </Animated.View>
  )
}
