import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList from 'react-native-reorderable-list'
import { MAX_PINS } from '@/constants/limits'
import { range } from '@/lib/numbers'
import Icon from '../Icon'
import Panel from '../Panel'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import PinnedRow from './PinnedRow'

const HANDLE_WIDTH = 48

export default function PinnedSlots(): ReactNode {
  const { favorites } = useController()
  const pins = useAppState((state) => state.pins)
  // Only the handles drag, so the rest of a row can still scroll the page or be swiped.
  const [dragGesture] = useState(() =>
    Gesture.Pan()
      .hitSlop({ left: 0, width: HANDLE_WIDTH })
      .activeOffsetY([-4, 4]),
  )

  return (
    <Panel title="On the widget" value={`${pins.length} of ${MAX_PINS}`}>
      {pins.length > 0 ? (
        <View className="-mx-4 -mb-1">
          <ReorderableList
            data={pins}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <PinnedRow pin={item} index={index} />
            )}
            onReorder={({ from, to }) => favorites.move(from, to)}
            panGesture={dragGesture}
            scrollEnabled={false}
            shouldUpdateActiveItem
          />
        </View>
      ) : (
        <>
          <View aria-hidden className="flex-row justify-between py-1">
            {range(MAX_PINS).map((slot) => (
              <View
                key={slot}
                className="size-12 items-center justify-center rounded-full border border-dashed border-muted/60"
              >
                <Icon name="star-outline" size={18} tone="muted" />
              </View>
            ))}
          </View>
          <Words kind="detail">
            Pin up to five from below. Each starts with one tap on the Large
            widget.
          </Words>
        </>
      )}
    </Panel>
  )
}
