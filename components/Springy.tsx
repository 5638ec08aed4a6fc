import type { ReactNode } from 'react'
import { Pressable, type PressableProps } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const SPRING = { damping: 18, stiffness: 420, mass: 0.7 }

/** A button that gives under the finger. */
export default function Springy({
  depth = 0.04,
  ...props
}: Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  depth?: number
}): ReactNode {
  const pressure = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pressure.get() * depth }],
  }))
  return (
    <AnimatedPressable
      role="button"
      style={style}
      onPressIn={() => pressure.set(withSpring(1, SPRING))}
      onPressOut={() => pressure.set(withSpring(0, SPRING))}
      {...props}
    />
  )
}
