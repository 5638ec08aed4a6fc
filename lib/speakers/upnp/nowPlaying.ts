import { coordinatorIn, sourceOf } from '../sources'
import type { Media, NowPlaying, Offers, SourceKind, Transport } from '../types'
import { readTags } from './didl'
import { readable, readRadioSong } from './radioText'
import { textOf, type XmlElement } from './xml'

export type Track = Omit<NowPlaying, 'transport' | 'station' | 'offers'>

const TRANSPORTS = new Map<string, Transport>([
  ['PLAYING', 'PLAYING'],
  ['PAUSED_PLAYBACK', 'PAUSED'],
  ['STOPPED', 'STOPPED'],
  ['NO_MEDIA_PRESENT', 'STOPPED'],
  ['TRANSITIONING', 'TRANSITIONING'],
])

export function readMediaInfo(reply: XmlElement): Media {
  const uri = textOf(reply, 'CurrentURI')
  const metadata = textOf(reply, 'CurrentURIMetaData')
  const source = sourceOf(uri)
  const tags = readTags(metadata)
  return {
    uri,
    metadata,
    source,
    tracks: count(textOf(reply, 'NrTracks')),
    station: source === 'radio' ? readable(tags.title) : null,
    artUrl: tags.artUrl,
    coordinatorId: coordinatorIn(uri),
  }
}

/** `onStation` covers a station whose resolved stream has an ordinary URL. */
export function readPositionInfo(reply: XmlElement, onStation = false): Track {
  const uri = textOf(reply, 'TrackURI')
  // Zero means unknown.
  const durationSec = seconds(textOf(reply, 'TrackDuration')) || null
  // Other apps cast stations as plain web addresses.
  const isWebStream = durationSec === null && /^https?:/.test(uri)
  const source = onStation || isWebStream ? 'radio' : sourceOf(uri)
  const tags = readTags(textOf(reply, 'TrackMetaData'))
  const song = source === 'radio' ? readRadioSong(tags, uri) : tags
  return {
    source,
    title: song.title,
    artist: song.artist,
    album: song.album,
    artUrl: tags.artUrl,
    trackNumber: count(textOf(reply, 'Track')),
    durationSec,
    positionSec: seconds(textOf(reply, 'RelTime')),
  }
}

export function readTransportInfo(reply: XmlElement): Transport {
  return TRANSPORTS.get(textOf(reply, 'CurrentTransportState')) ?? 'UNKNOWN'
}

export function readOffers(actionList: string): Offers {
  const actions = actionList.split(',').map((action) => action.trim())
  return {
    play: actions.includes('Play'),
    pause: actions.includes('Pause'),
    stop: actions.includes('Stop'),
    next: actions.includes('Next'),
    previous: actions.includes('Previous'),
  }
}

export function combineNowPlaying(
  media: Media,
  track: Track,
  transport: Transport,
  offers: Offers,
): NowPlaying {
  const source = sourceFrom(media, track)
  const hasOwnMusic = source !== 'none' && source !== 'group-member'
  return {
    ...track,
    source,
    station: media.station,
    artUrl: track.artUrl ?? media.artUrl,
    positionSec: hasOwnMusic ? track.positionSec : null,
    // A member says PLAYING whatever its group does.
    transport: source === 'group-member' ? 'UNKNOWN' : transport,
    offers: hasOwnMusic ? offers : readOffers(''),
  }
}

function sourceFrom(media: Media, track: Track): SourceKind {
  if (['group-member', 'radio'].includes(track.source)) return track.source
  if (media.source === 'queue' && media.tracks === 0) return 'none'
  return media.source
}

function seconds(time: string): number | null {
  const [, h, m, s] = /^(\d{1,5}):(\d\d):(\d\d)/.exec(time) ?? []
  return s ? Number(h) * 3600 + Number(m) * 60 + Number(s) : null
}

function count(text: string): number {
  return /^\d{1,10}$/.test(text) ? Number(text) : 0
}
