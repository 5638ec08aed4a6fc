import { escapeUTF8 } from 'entities/escape'
import type { Saved } from '../catalogue'
import type { House } from '../House'
import { artPath, didl, element, elements } from '../markup'
import { INVALID_ARGUMENTS, NOT_NOW, refuseUnless } from '../Refusal'
import { integer, type Service } from './Action'

export const ACCOUNT =
  '<desc id="cdudn" nameSpace="urn:schemas-rinconnetworks-com:metadata-1-0/">SA_RINCON230663_X_#Svc230663-0-Token</desc>'

const CLASSES: Record<Saved['kind'], string> = {
  station: 'object.item.audioItem.audioBroadcast',
  track: 'object.item.audioItem.musicTrack',
  album: 'object.container.album.musicAlbum',
  playlist: 'object.container.playlistContainer',
  sonosPlaylist: 'object.container.playlistContainer',
  shortcut: 'object.container',
}

function resource(uri: string): string {
  const protocolInfo = `${uri.split(':')[0]}:*:*:*`
  return uri ? element('res', { protocolInfo }, escapeUTF8(uri)) : '<res></res>'
}

/** What a favorite carries as `r:resMD`. */
export function metadataOf({ kind, title, uri }: Saved): string {
  const id = uri.split(/[:?]/)[1] ?? 'root'
  const fields = elements({ 'dc:title': title, 'upnp:class': CLASSES[kind] })
  return didl(
    element('item', { id, parentID: id, restricted: 'true' }, fields + ACCOUNT),
  )
}

function favorite(house: House, item: Saved, index: number): string {
  const id = `FV:2/${house.firstFavoriteNumber + index}`
  return element(
    'item',
    { id, parentID: 'FV:2', restricted: 'false' },
    elements({
      'dc:title': item.title,
      'upnp:class': 'object.itemobject.item.sonos-favorite',
      'r:ordinal': index,
    }) +
      resource(item.uri) +
      elements({
        'upnp:albumArtURI': item.cover
          ? `${house.artOrigin}/covers/${item.cover}?size=800&format=png`
          : undefined,
        'r:type': item.kind === 'shortcut' ? 'shortcut' : 'instantPlay',
        'r:description': item.description,
        'r:resMD': metadataOf(item),
      }),
  )
}

function playlist(item: Saved, index: number): string {
  const art = item.tracks
    .slice(0, 4)
    .map(({ uri }) => ({ 'upnp:albumArtURI': artPath(uri) }))
  return element(
    'container',
    { id: `SQ:${index + 1}`, parentID: 'SQ:', restricted: 'true' },
    elements({ 'dc:title': item.title }) +
      resource(item.uri) +
      [{ 'upnp:class': CLASSES[item.kind] }, ...art].map(elements).join(''),
  )
}

export const contentDirectory: Service = {
  Browse: {
    takes: [
      'ObjectID',
      'BrowseFlag',
      'Filter',
      'StartingIndex',
      'RequestedCount',
      'SortCriteria',
    ],
    run(call) {
      const { house, userAgent } = call
      const wantsPlaylists = call.text('ObjectID') === 'SQ:'
      refuseUnless(wantsPlaylists || call.text('ObjectID') === 'FV:2', NOT_NOW)
      refuseUnless(
        call.text('BrowseFlag') === 'BrowseDirectChildren',
        INVALID_ARGUMENTS,
      )

      const matches = house.saved
        .filter(({ kind }) => (kind === 'sonosPlaylist') === wantsPlaylists)
        // Real speakers keep some favorites from anything but a Sonos controller.
        .filter(({ kind }) => kind !== 'album' || userAgent.includes('Sonos/'))
      const start = integer(call, 'StartingIndex', 0, Infinity)
      const asked = integer(call, 'RequestedCount', 0, Infinity) || Infinity
      const page = matches.slice(
        start,
        start + Math.min(asked, house.pageLimit),
      )
      const entries = page.map((item, index) =>
        wantsPlaylists
          ? playlist(item, start + index)
          : favorite(house, item, start + index),
      )
      return {
        Result: entries.length > 0 ? didl(entries.join('')) : '',
        NumberReturned: page.length,
        TotalMatches: matches.length,
        UpdateID: house.firstFavoriteNumber,
      }
    },
  },
}
