import type { CoverName } from './covers'

export interface Track {
  uri: string
  title: string
  artist: string
  album: string
  durationSec: number
  cover: CoverName | null
}

export interface Station {
  uri: string
  name: string
  /** What it sends as `r:streamContent`. */
  onAir: string
  cover: CoverName | null
}

/** One entry in a household's favorites or playlists. */
export interface Saved {
  kind:
    'station' | 'track' | 'album' | 'playlist' | 'shortcut' | 'sonosPlaylist'
  title: string
  description: string
  uri: string
  cover: CoverName | null
  tracks: Track[]
}

const SERVICE_QUERY = 'sid=901&flags=8224&sn=3'

function album(
  title: string,
  artist: string,
  cover: CoverName,
  songs: Record<string, number>,
): Track[] {
  return Object.entries(songs).map(([song, durationSec], index) => ({
    uri: `x-sonos-http:track%3a${cover}%2f${index + 1}.mp4?${SERVICE_QUERY}`,
    title: song,
    artist,
    album: title,
    durationSec,
    cover,
  }))
}

/** All of this music is invented. */
export const ALBUMS = {
  dusk: album('Far Ridge', 'Harbour Lanterns', 'dusk', {
    'Slow Light': 180,
    'Salt on the Window': 214,
    'Low Tide Choir': 247,
    'The Last Ferry': 198,
  }),
  ripples: album('Still Water', 'Meridian Field', 'ripples', {
    Undertow: 312,
    'Glass Morning': 268,
    'Ten Fathoms': 295,
  }),
  shapes: album('Table for Six', 'The Tuesday Quartet', 'shapes', {
    'Second Helping': 233,
    'Candle Wax Waltz': 276,
    'Dishes Can Wait': 205,
  }),
  waves: album('Overpass', 'Neon Almanac', 'waves', {
    'Sodium Lamps': 241,
    'Exit Nineteen': 222,
    'Rear View': 259,
  }),
  leaves: album('Allotment', 'Fern & Thistle', 'leaves', {
    'Runner Beans': 171,
    'Rain Barrel': 189,
    'Cold Frame': 204,
  }),
  arches: album('Open Doors', 'Terracotta Club', 'arches', {
    Courtyard: 194,
    'Noon Bells': 227,
    'Long Shadows': 252,
  }),
}

export const STATIONS = {
  morning: {
    uri: 'x-sonosapi-stream:s90001?sid=254&flags=8224&sn=0',
    name: 'Morning Radio',
    onAir: 'Atlas Parade - Paper Boats',
    cover: 'sunburst',
  },
  talk: {
    uri: 'x-rincon-mp3radio://radio.example/harbour-talk.mp3?token=demo',
    name: 'Harbour Talk',
    onAir: '',
    cover: null,
  },
} satisfies Record<string, Station>

function savedStation({ uri, name, cover }: Station): Saved {
  const description = 'Radio station'
  return { kind: 'station', title: name, description, uri, cover, tracks: [] }
}

export function savedList(
  kind: 'album' | 'playlist' | 'sonosPlaylist',
  number: number,
  title: string,
  tracks: Track[],
): Saved {
  return {
    kind,
    title,
    description:
      kind === 'album' ? `Album by ${tracks[0]?.artist}` : 'Playlist',
    uri:
      kind === 'sonosPlaylist'
        ? `file:///jffs/settings/savedqueues.rsq#${number}`
        : `x-rincon-cpcontainer:1006206c${kind}%3a${number}?${SERVICE_QUERY}`,
    cover: tracks[0]?.cover ?? null,
    tracks,
  }
}

function savedTrack(track: Track): Saved {
  const { title, artist, uri, cover } = track
  const description = `By ${artist}`
  return { kind: 'track', title, description, uri, cover, tracks: [track] }
}

const { dusk, ripples, shapes, waves, leaves, arches } = ALBUMS

export const DEMO_SAVED: Saved[] = [
  savedStation(STATIONS.morning),
  savedList('playlist', 1, 'Deep Focus', ripples),
  savedList('playlist', 2, 'Dinner Jazz', shapes),
  savedList('playlist', 3, 'Night Drive', waves),
  savedList('album', 4, 'Far Ridge', dusk),
  ...arches.slice(0, 1).map(savedTrack),
  savedStation(STATIONS.talk),
  {
    kind: 'shortcut',
    title: 'New Releases',
    description: 'Shortcut',
    uri: '',
    cover: 'dots',
    tracks: [],
  },
  savedList('sonosPlaylist', 1, 'Garden', [...leaves, ...arches]),
  savedList('sonosPlaylist', 2, 'Slow Sunday', [...arches, ...ripples]),
]
