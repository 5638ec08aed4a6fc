import { toast, useToaster } from '@backpackapp-io/react-native-toast'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Springy from './Springy'
import Words from './Words'

const ABOVE_TAB_BAR = 80

/** Draws toasts by hand: the library's own view has no button, and hides from screen readers. */
export default function Announcements(): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const shown = useToaster().toasts.find(({ visible }) => visible)
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      {shown && (
        <View className="min-h-12 flex-row items-center rounded-field border border-line bg-raised shadow-lg">
          <Words
            kind="detail"
            tone="ink"
            numberOfLines={4}
            className="flex-1 px-4 py-2"
          >
            {String(shown.message)}
          </Words>
          {shown.onPress && (
            <Springy
              onPress={() => {
                toast.remove(shown.id)
                shown.onPress?.(shown)
              }}
              className="min-h-12 justify-center px-4"
            >
              <Words kind="label" tone="brand">
                Undo
              </Words>
            </Springy>
          )}
        </View>
      )}
    </View>
  )
}
