import type { ReactNode } from 'react'
import { View } from 'react-native'
import { findSpeaker } from '@/lib/stores/selectors'
import type { FoundHousehold } from '@/lib/stores/state'
import Icon from '../Icon'
import IconBadge from '../IconBadge'
import Springy from '../Springy'
import { useController } from '../TunesillContext'
import Words from '../Words'

export default function FoundRooms({
  household,
  title,
}: {
  household: FoundHousehold
  /** Needed only where there are several households. */
  title?: string
}): ReactNode {
  const controller = useController()
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Words kind="tag" tone="muted" role="heading" className="px-1 pt-1">
          {household.generation
            ? `${title} · Sonos S${household.generation}`
            : title}
        </Words>
      )}
      {household.rooms.map(({ id, name }) => (
        <Springy
          key={id}
          aria-label={name}
          depth={0.02}
          onPress={() => controller.discovery.chooseRoom(id)}
          className="flex-row items-center gap-3 rounded-card bg-card p-3"
        >
          <IconBadge name="speaker" />
          <View className="flex-1">
            <Words kind="label" numberOfLines={2}>
              {name}
            </Words>
            <Words kind="detail" numberOfLines={1}>
              {findSpeaker(household, id)?.model ?? 'Sonos'}
            </Words>
          </View>
          <Icon name="chevron-right" tone="muted" />
        </Springy>
      ))}
    </View>
  )
}
