import type { NowPlaying, SourceKind } from './types'

interface Wording {
  title: string
  subtitle: string
}

const NOTHING: Wording = {
  title: 'Nothing playing',
  subtitle: 'The queue is empty',
}
const UNTITLED: Wording = { title: 'Untitled track', subtitle: '' }

/** What to say of a source that gives no title. A `named` source also stands in for a missing artist. */
const FALLBACKS: Record<SourceKind, Wording & { named?: true }> = {
  none: NOTHING,
  'group-member': { title: 'Joining a group', subtitle: '' },
  queue: UNTITLED,
  track: UNTITLED,
  radio: { title: 'Radio', subtitle: 'Live radio', named: true },
  tv: { title: 'TV', subtitle: 'Sound from your TV', named: true },
  'line-in': { title: 'Line-in', subtitle: 'Wired input', named: true },
  airplay: { title: 'AirPlay', subtitle: 'From another device', named: true },
  'spotify-connect': {
    title: 'Spotify Connect',
    subtitle: 'From another device',
    named: true,
  },
}

/** Two lines of text for any source. The title is never empty. */
export function describeNowPlaying(nowPlaying: NowPlaying): Wording {
  const { title, artist, album, station, source } = nowPlaying
  const fallback = FALLBACKS[source]
  if (!title) {
    return {
      title: station ?? fallback.title,
      subtitle: artist ?? fallback.subtitle,
    }
  }
  const credits = [artist, station].filter((name) => name && name !== title)
  const standIn = album ?? (fallback.named ? fallback.title : (artist ?? ''))
  return { title, subtitle: credits.join(' · ') || standIn }
}
