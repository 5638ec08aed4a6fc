import { MESSAGES } from '@/constants/messages'
import { describeNowPlaying } from '@/lib/speakers/describeNowPlaying'
import type { SourceKind, Transport } from '@/lib/speakers/types'
import type { AppState, RoomStatus } from '@/lib/stores/state'
import type { IconName } from '../Icon'

interface RoomSummary {
  line: string
  icon: IconName
  artUrl?: string | null
  isPlaying?: boolean
  /** It cannot be grouped now. */
  isOut?: boolean
}

const PENDING = { joining: 'Joining…', leaving: 'Leaving…' }

const STATES: Record<Transport, string> = {
  PLAYING: 'Playing',
  TRANSITIONING: 'Starting',
  PAUSED: 'Paused',
  STOPPED: 'Stopped',
  UNKNOWN: 'Idle',
}

const SOURCE_ICONS: Partial<Record<SourceKind, IconName>> = {
  tv: 'television',
  radio: 'radio',
  'line-in': 'audio-input-rca',
  airplay: 'cast-audio-variant',
}

/** `leaders` is the status of the room's coordinator, whose music it plays. */
export function summariseRoom(room: {
  own: RoomStatus | undefined
  leaders: RoomStatus | undefined
  pending: AppState['regrouping'][string] | undefined
  isAway: boolean
}): RoomSummary {
  const { own, leaders, pending, isAway } = room
  const out = (line: string): RoomSummary => ({
    line,
    icon: 'speaker-off',
    isOut: true,
  })
  if (isAway) return out('Out of reach')
  if (own?.kind === 'offline') return out('Offline')
  if (own?.kind === 'upnpOff') return out(MESSAGES.upnpOffTitle)
  if (pending) return { line: PENDING[pending], icon: 'speaker' }

  const nowPlaying =
    own && leaders?.kind === 'online' ? leaders.nowPlaying : null
  if (!nowPlaying) return { line: 'Checking…', icon: 'speaker' }
  const { source, transport, artUrl } = nowPlaying
  const { title } = describeNowPlaying(nowPlaying)
  return {
    line: source === 'none' ? title : `${STATES[transport]} · ${title}`,
    icon: SOURCE_ICONS[source] ?? 'speaker',
    artUrl,
    isPlaying: transport === 'PLAYING',
  }
}
