import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { groupNames, groupOf } from '@/lib/stores/selectors'
import type { Room } from '@/lib/stores/state'
import ArtTile from '../ArtTile'
import Icon from '../Icon'
import Springy from '../Springy'
import { useAppState } from '../TunesillContext'
import { useToken } from '../useToken'
import EqualizerLoop from '../widget/EqualizerLoop'
import Words from '../Words'
import GroupCheckbox from './GroupCheckbox'
import { summariseRoom } from './summariseRoom'

export default function RoomRow({
  room,
  onPress,
}: {
  room: Room
  onPress: () => void
}): ReactNode {
  const brand = useToken('brand')
  const household = useAppState((state) => state.household)
  const isSelected = useAppState((state) => state.selectedRoomId === room.id)
  const isAway = useAppState((state) => state.presence === 'away')
  const own = useAppState((state) => state.roomStatus[room.id])
  const leaders = useAppState((state) => state.roomStatus[room.coordinatorId])
  const pending = useAppState((state) => state.regrouping[room.id])

  const { line, icon, artUrl, isPlaying, isOut } = summariseRoom({
    own,
    leaders,
    pending,
    isAway,
  })
  const group =
    groupOf(household, room).length > 1 ? groupNames(household, room) : null

  return (
    <View
      testID="room-row"
      className={clsx(
        'flex-row items-center rounded-card border pr-2',
        isSelected ? 'border-brand bg-brand/8' : 'border-card bg-card',
      )}
    >
      <Springy
        aria-label={room.name}
        aria-selected={isSelected}
        accessibilityHint={group ? `${line}. Group: ${group}` : line}
        depth={0.02}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 rounded-card py-3 pl-3"
      >
        <ArtTile artUrl={artUrl} icon={icon} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Words
              kind="label"
              tone={isOut ? 'muted' : 'ink'}
              numberOfLines={2}
              className="shrink"
            >
              {room.name}
            </Words>
            {isPlaying && (
              <View aria-hidden className="size-4">
                <EqualizerLoop tint={brand} />
              </View>
            )}
          </View>
          <Words kind="detail" numberOfLines={2}>
            {line}
          </Words>
          {group !== null && (
            <View className="flex-row items-center gap-1">
              <Icon name="link-variant" size={14} tone="brand" />
              <Words
                kind="detail"
                tone="brand"
                numberOfLines={1}
                className="flex-1"
              >
                {group}
              </Words>
            </View>
          )}
        </View>
      </Springy>
      <GroupCheckbox room={room} isOut={isOut} />
    </View>
  )
}
