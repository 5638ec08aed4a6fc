import equal from 'fast-deep-equal'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { DEFAULTS } from './records'
import type { AppState } from './state'

export type AppStore = StoreApi<AppState>

const { appearance, volumeConfig, liveUpdates, ...speakerRecords } = DEFAULTS

/** All that "Forget all speakers" resets. The user's look and volume buttons stay. */
export const WITHOUT_SPEAKERS = {
  ...speakerRecords,
  presence: 'connecting',
  liveUntil: 0,
  nextPollAt: null,
  notice: null,
  pinStart: null,
  art: {},
  discovery: { status: 'idle', found: [], problem: null },
  roomStatus: {},
  regrouping: {},
  library: { status: 'idle', items: [] },
} satisfies Partial<AppState>

export const INITIAL_STATE: AppState = {
  ...WITHOUT_SPEAKERS,
  appearance,
  volumeConfig,
  liveUpdates,
  loaded: false,
  storageProblem: null,
  network: { onWifi: false, connectionId: null, name: null, subnet: null },
}

export function createAppStore(): AppStore {
  return createStore(() => INITIAL_STATE)
}

/** Fields that are equal already keep their identity, so they cause no write and no redraw. */
export function updateChanged(
  store: AppStore,
  change: Partial<AppState>,
): void {
  const state = store.getState()
  const changed = Object.entries(change).filter(
    ([field, value]) => !equal(value, state[field as keyof AppState]),
  )
  if (changed.length > 0) store.setState(Object.fromEntries(changed))
}
