import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { groupOf, selectedRoom } from '@/lib/stores/selectors'
import type { Room } from '@/lib/stores/state'
import { announceRefusal } from '../announce'
import Icon from '../Icon'
import Spinner from '../Spinner'
import Springy from '../Springy'
import { useAppState, useController } from '../TunesillContext'

/** Ticked while `room` is in the selected room's group. */
export default function GroupCheckbox({
  room,
  isOut = false,
}: {
  room: Room
  isOut?: boolean
}): ReactNode {
  const controller = useController()
  const isInGroup = useAppState(
    (state) => selectedRoom(state)?.coordinatorId === room.coordinatorId,
  )
  const isAlone = useAppState(
    (state) => groupOf(state.household, room).length === 1,
  )
  const isPending = useAppState((state) => room.id in state.regrouping)
  const hasGroupToJoin = useAppState((state) => state.presence === 'online')
  const isDisabled =
    isPending || isOut || (isInGroup ? isAlone : !hasGroupToJoin)

  return (
    <Springy
      role="checkbox"
      aria-label={`Group ${room.name}`}
      aria-checked={isInGroup}
      aria-busy={isPending}
      disabled={isDisabled}
      depth={0.12}
      onPress={() =>
        controller.rooms.setGrouped(room.id, !isInGroup).then(announceRefusal)
      }
      className="size-12 items-center justify-center rounded-full"
    >
      {isPending ? (
        <Spinner label="Waiting for the speakers" />
      ) : (
        <View
          className={clsx(
            'size-9 items-center justify-center rounded-full',
            isInGroup ? 'bg-brand' : 'bg-ink/10',
            isDisabled && (isOut || !isInGroup) && 'opacity-40',
          )}
        >
          <Icon
            name={isInGroup ? 'check' : 'plus'}
            size={20}
            tone={isInGroup ? 'ground' : 'ink'}
          />
        </View>
      )}
    </Springy>
  )
}
