import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list'
import type { Pin } from '@/lib/stores/state'
import { announce, announceRefusal } from '../announce'
import ArtTile from '../ArtTile'
import Icon from '../Icon'
import RoundButton from '../RoundButton'
import { useController } from '../TunesillContext'
import Words from '../Words'
import { kindOf } from './kinds'

const MOVES = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
]

export default function PinnedRow({
  pin,
  index,
}: {
  pin: Pin
  index: number
}): ReactNode {
  const { favorites } = useController()
  const startDrag = useReorderableDrag()
  const isDragged = useIsActive()
  const kind = kindOf(pin)

  function unpin(): void {
    const undo = favorites.unpin(pin.id)
    announce(`Unpinned ${pin.title}`, () => announceRefusal(undo()))
  }

  return (
    <Swipeable
      rightThreshold={96}
      onSwipeableOpen={unpin}
      renderRightActions={() => (
        <View className="flex-1 items-end justify-center bg-danger pr-6">
          <Icon name="pin-off" tone="ground" />
        </View>
      )}
    >
      <View
        testID="pinned-row"
        className={clsx(
          'flex-row items-center pr-2.5',
          isDragged ? 'bg-raised' : 'bg-card',
        )}
      >
        <Pressable
          role="button"
          aria-label={`Reorder ${pin.title}, slot ${index + 1}`}
          accessibilityActions={MOVES}
          onAccessibilityAction={({ nativeEvent }) =>
            favorites.move(
              index,
              index + (nativeEvent.actionName === 'up' ? -1 : 1),
            )
          }
          onPressIn={startDrag}
          className="w-12 items-center justify-center self-stretch"
        >
          <Icon name="drag-vertical" tone="muted" />
        </Pressable>
        <ArtTile artUrl={pin.artUrl} icon={kind.icon} round />
        <View className="min-h-15 flex-1 justify-center py-1 pl-3">
          <Words kind="label" numberOfLines={1}>
            {pin.title}
          </Words>
          <Words kind="detail" numberOfLines={1}>
            {kind.name}
          </Words>
        </View>
        <RoundButton
          label={`Unpin ${pin.title}`}
          icon="close"
          onPress={unpin}
        />
      </View>
    </Swipeable>
  )
}
