import equal from 'fast-deep-equal'
import { createContext } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Frame, Tap } from '@/lib/widget/frame/types'

/** Each part subscribes to its own entry, so a tick redraws only the clock and the bar. */
export type FrameStore = StoreApi<Frame>

export function createFrameStore(): FrameStore {
  return createStore<Frame>(() => ({}))
}

export function paint(store: FrameStore, frame: Frame): void {
  const shown = store.getState()
  const changed = Object.entries(frame).filter(
    ([id, part]) => !equal(part, shown[id]),
  )
  if (changed.length > 0) store.setState(Object.fromEntries(changed))
}

export const WidgetContext = createContext<{
  store: FrameStore
  onTap?: (tap: Tap) => void
}>({ store: createFrameStore() })
