import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { WidgetFeed } from '@/lib/widget/WidgetFeed'
import { useController } from '../TunesillContext'
import { FramePlayer } from './FramePlayer'
import type { FrameStore } from './frameStore'

/** The selected room's frames, for as long as the screen is in view. */
export function useLiveFrames(): FrameStore {
  const { store } = useController()
  const [player] = useState(() => new FramePlayer())

  useFocusEffect(
    useCallback(() => {
      const feed = new WidgetFeed(player, () => true)
      feed.publish(store.getState())
      const unsubscribe = store.subscribe(() => feed.publish(store.getState()))
      return () => {
        unsubscribe()
        player.freeze()
      }
    }, [player, store]),
  )
  return player.store
}
