import { failureKind, isSilence } from '@/lib/network/RequestError'
import { findSpeaker } from '@/lib/stores/selectors'
import type { AppState, Household, Presence } from '@/lib/stores/state'
import { isAtHome } from './homeNetworks'
import { withSpeaker } from './household'

/** What a failed read says of the selected room. */
export function presenceAfter(error: unknown, state: AppState): Presence {
  if (!isAtHome(state)) return 'away'
  if (failureKind(error) === 'upnpOff') return 'upnpOff'
  return isSilence(error) ? 'offline' : 'unreadable'
}

/** Notes a speaker coming or going. `lastSeen` moves only then, so that a steady poll writes nothing. */
export function withReachability(
  household: Household | null,
  speakerId: string,
  reachable: boolean,
  heardAt: number,
): Household | null {
  const speaker = findSpeaker(household, speakerId)
  if (!speaker || speaker.reachable === reachable) return household
  const lastSeen = Math.max(speaker.lastSeen, heardAt)
  return withSpeaker(household, speakerId, { reachable, lastSeen })
}
