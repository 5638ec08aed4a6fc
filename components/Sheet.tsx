import { useNavigation } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import RoundButton from './RoundButton'
import Words from './Words'

const RISE = 48
const SHAPE = { flexShrink: 1, width: '100%', maxWidth: 560 } as const

/** A screen that opens over the tabs. */
export default function Sheet({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactNode {
  const navigation = useNavigation()
  const { top, bottom } = useSafeAreaInsets()
  const offset = useSharedValue(RISE)
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset])
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }))

  return (
    <View
      className="flex-1 items-center justify-end"
      style={{ paddingTop: top + 56 }}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        className="absolute inset-0 bg-black/70"
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[SHAPE, rising]}
      >
        <View
          className="shrink rounded-t-stage border-t border-ink/10 bg-ground"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center py-2 pl-5 pr-2.5">
            <Words kind="heading" className="flex-1">
              {title}
            </Words>
            <RoundButton
              label="Close"
              icon="close"
              onPress={navigation.goBack}
            />
          </View>
          {children}
        </View>
      </Animated.View>
    </View>
  )
}
