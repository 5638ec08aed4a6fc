import type { SpeakerClient } from '@/lib/speakers/SpeakerClient'
import type { AppState } from '@/lib/stores/state'
import type { Work } from '@/lib/Work'

/**
 * What the parts of control share. "Forget all speakers" retires a context:
 * from then on it sees no household, changes nothing and sends nothing.
 */
export interface ControlContext {
  client: SpeakerClient
  work: Work
  state(): AppState
  update(change: Partial<AppState>): void
  isRetired(): boolean
}
