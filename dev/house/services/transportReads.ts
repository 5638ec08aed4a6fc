import type { Track } from '../catalogue'
import type { DemoSpeaker } from '../DemoSpeaker'
import { artPath, didlItem, type Fields } from '../markup'
import { onInstance, type Service } from './Action'
import { ACCOUNT } from './contentDirectory'

const UNKNOWN = 'NOT_IMPLEMENTED'

function clock(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(12, 19)
}

function mediaUri({ id, deck: { source }, follows }: DemoSpeaker): string {
  if (follows) return `x-rincon:${follows.id}`
  if (source.kind === 'station') return source.station.uri
  return {
    nothing: '',
    queue: `x-rincon-queue:${id}#0`,
    tv: `x-sonos-htastream:${id}:spdif`,
    lineIn: `x-rincon-stream:${id}`,
    airplay: `x-sonos-vli:${id}:1,airplay:0f1e2d3c`,
    spotify: `x-sonos-vli:${id}:2,spotify:4b5a6978`,
  }[source.kind]
}

function mediaMetadata({ id, deck: { source }, follows }: DemoSpeaker): string {
  if (follows) return ''
  if (source.kind === 'tv') return didlItem({ 'dc:title': id })
  // Real speakers write this attribute without a value.
  if (source.kind === 'lineIn')
    return didlItem({}, '<res x-rincon-stream></res>')
  if (source.kind !== 'station') return ''
  return (
    source.metadata ?? didlItem({ 'dc:title': source.station.name }, ACCOUNT)
  )
}

function trackFields(track: Track): Fields {
  return {
    TrackDuration: clock(track.durationSec),
    TrackMetaData: didlItem({
      res: track.uri,
      'r:streamContent': '',
      'upnp:albumArtURI': artPath(track.uri),
      'dc:title': track.title,
      'upnp:class': 'object.item.audioItem.musicTrack',
      'dc:creator': track.artist,
      'upnp:album': track.album,
    }),
  }
}

function sourceFields({ deck, follows }: DemoSpeaker): Fields {
  const { source } = deck
  const { track, state } = deck.now()
  if (
    follows ||
    source.kind === 'tv' ||
    (source.kind === 'spotify' && !track)
  ) {
    return { TrackDuration: UNKNOWN, TrackMetaData: UNKNOWN, RelTime: UNKNOWN }
  }
  if (source.kind === 'station') {
    const { uri, onAir, cover } = source.station
    const fileName = 'live.aac?token=demo&listener=1'
    return {
      TrackURI: `aac://http://radio.example/${fileName}`,
      TrackMetaData: didlItem({
        'r:streamContent':
          state === 'TRANSITIONING' ? 'ZPSTR_BUFFERING' : onAir,
        'upnp:albumArtURI': cover ? artPath(uri) : undefined,
        'dc:title': cover ? uri : fileName,
        'upnp:class': 'object.item',
      }),
    }
  }
  if (source.kind === 'lineIn') {
    return {
      TrackDuration: '',
      TrackMetaData: didlItem({ 'dc:title': 'Turntable' }),
    }
  }
  if (source.kind !== 'queue') return track ? trackFields(track) : {}
  return track
    ? { ...trackFields(track), TrackURI: track.uri }
    : { Track: 0, TrackURI: '' }
}

export const transportReads: Service = {
  GetTransportInfo: onInstance([], ({ speaker }) => ({
    // A member says this whatever its group does.
    CurrentTransportState: speaker.follows
      ? 'PLAYING'
      : speaker.deck.now().state,
    CurrentTransportStatus: 'OK',
    CurrentSpeed: 1,
  })),
  GetPositionInfo: onInstance([], ({ speaker }) => {
    const { index, positionSec } = speaker.deck.now()
    return {
      Track: index + 1,
      TrackDuration: clock(0),
      TrackMetaData: '',
      TrackURI: mediaUri(speaker),
      RelTime: clock(positionSec),
      AbsTime: UNKNOWN,
      RelCount: 2147483647,
      AbsCount: 2147483647,
      ...sourceFields(speaker),
    }
  }),
  GetMediaInfo: onInstance([], ({ speaker }) => {
    const { source, queue } = speaker.deck
    const isOnQueue = source.kind === 'queue' && !speaker.follows
    return {
      NrTracks: isOnQueue ? queue.length : Number(mediaUri(speaker) !== ''),
      MediaDuration: UNKNOWN,
      CurrentURI: mediaUri(speaker),
      CurrentURIMetaData: mediaMetadata(speaker),
      NextURI: '',
      NextURIMetaData: '',
      PlayMedium: 'NETWORK',
      RecordMedium: UNKNOWN,
      WriteStatus: UNKNOWN,
    }
  }),
  GetCurrentTransportActions: onInstance([], ({ speaker }) => ({
    Actions: speaker.follows ? 'Stop, Play' : speaker.deck.actions().join(', '),
  })),
  GetTransportSettings: onInstance([], ({ speaker: { deck } }) => ({
    PlayMode: deck.source.kind === 'queue' ? deck.playMode : 'NORMAL',
    RecQualityMode: UNKNOWN,
  })),
}
