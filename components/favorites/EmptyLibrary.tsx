import type { ReactNode } from 'react'
import { MESSAGES } from '@/constants/messages'
import Pill from '../Pill'
import SkeletonRows from '../SkeletonRows'
import StatePanel from '../StatePanel'
import { LIBRARY_FAILED, TROUBLES } from '../troubles'
import { useAppState, useController } from '../TunesillContext'

/** Why the list has nothing in it, and what to do next. */
export default function EmptyLibrary({
  onClearFilter,
}: {
  onClearFilter: () => void
}): ReactNode {
  const { favorites } = useController()
  const { status, items } = useAppState((state) => state.library)
  const trouble = useAppState((state) => TROUBLES[state.presence])

  if (items.length > 0) {
    return (
      <StatePanel
        icon="magnify"
        title="No matches"
        advice="Try fewer or shorter words."
      >
        <Pill label="Clear filter" onPress={onClearFilter} />
      </StatePanel>
    )
  }
  if (status === 'failed') {
    return (
      <StatePanel {...(trouble ?? LIBRARY_FAILED)}>
        <Pill
          label="Retry"
          icon="refresh"
          look="main"
          onPress={favorites.load}
        />
      </StatePanel>
    )
  }
  if (status !== 'ready') return <SkeletonRows label="Loading favorites" />
  return (
    <StatePanel
      icon="star-outline"
      title={MESSAGES.noFavorites}
      advice="Save a station, album or playlist to Sonos Favorites in the Sonos app, then refresh."
    >
      <Pill label="Refresh" icon="refresh" onPress={favorites.load} />
    </StatePanel>
  )
}
