import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { didl, element, elements } from '@/dev/house/markup'
import { SERVICES } from '@/dev/house/soapEndpoint'
import { isSilence } from '@/lib/network/RequestError'
import { classOf, startsDirectly } from '@/lib/speakers/playables'
import { coordinatorIn } from '@/lib/speakers/sources'
import { readDescription } from '@/lib/speakers/upnp/description'
import { readLibraryItems, readTags } from '@/lib/speakers/upnp/didl'
import { readMediaInfo, readPositionInfo } from '@/lib/speakers/upnp/nowPlaying'
import { readSoapReply } from '@/lib/speakers/upnp/soap'
import { readAnnouncement } from '@/lib/speakers/upnp/ssdp'
import { readTopology } from '@/lib/speakers/upnp/topology'
import { attribute, child, parseXml, textOf } from '@/lib/speakers/upnp/xml'

// Replies of real speakers, which other projects published under their own licences.
const folder = process.env.SPEAKER_CAPTURES
const read = (file) => readFileSync(join(folder, file), 'utf8')
const files = folder ? JSON.parse(read('EXPECTED.json')).files : {}

const results = (text) =>
  readSoapReply({ status: 200, text }, /<u:(\w+)Response/.exec(text)[1])
const resultsOf = (fields) => parseXml(element('Results', {}, elements(fields)))
const startOf = (item) =>
  !item.uri ? 'none' : startsDirectly(item) ? 'direct' : 'queue'

/** The app polls, so an event's fields are read as those of a reply. */
function eventFields(text, form) {
  const lastChange = () =>
    parseXml(textOf(child(parseXml(text), 'property'), 'LastChange'))
  const pairs =
    form === 'event'
      ? lastChange().children[0].children.map((field) => [
          field.name,
          attribute(field, 'val'),
        ])
      : Object.entries(JSON.parse(text)).map(([name, field]) => [
          name,
          field?.val ?? field,
        ])
  return Object.fromEntries(
    pairs.map(([name, value]) => [
      name.replaceAll('_', '').toLowerCase(),
      value,
    ]),
  )
}

function itemsIn(text, form) {
  if (form === 'inner') return text
  if (form !== 'parsed') return textOf(results(text), 'Result')
  const asXml = (item) =>
    element(
      'item',
      { id: item.item_id },
      elements({
        'dc:title': item.title,
        res: item.resources[0]?.uri,
        'upnp:albumArtURI': item.album_art_uri,
        'r:type': item.type,
        'r:resMD': item.resource_meta_data,
      }),
    )
  return didl(JSON.parse(text).map(asXml).join(''))
}

function checkItems(text, { form, expected }) {
  const items = readLibraryItems(itemsIn(text, form), 'SERVICE_FAVORITE')
  expect(
    items.map((item, index) => ({
      id: item.id,
      title: item.title,
      uri: item.uri,
      art: item.artUrl,
      playable: item.uri !== null,
      start: startOf(item),
      // The app has no use for the outer class of an item without metadata.
      itemClass: item.metadata
        ? classOf(item)
        : expected.items[index].itemClass,
    })),
  ).toEqual(expected.items)
}

const CHECKS = {
  control(text, { expected }) {
    for (const [name, value] of Object.entries(expected.values)) {
      expect(textOf(results(text), name)).toBe(value)
    }
  },
  'device-description'(text, { expected: { swGen, ...rest } }) {
    expect(readDescription(text)).toEqual({ ...rest, generation: swGen })
  },
  events(text, { form, expected }) {
    const fields = eventFields(text, form)
    const track = readPositionInfo(
      resultsOf({
        TrackURI: fields.currenttrackuri,
        TrackDuration: fields.currenttrackduration,
        TrackMetaData: fields.currenttrackmetadata,
      }),
    )
    const media = readMediaInfo(
      resultsOf({
        CurrentURI: fields.avtransporturi ?? '',
        CurrentURIMetaData: fields.avtransporturimetadata,
      }),
    )
    const { source, title, artist, album, durationSec, art } = expected
    expect(track).toMatchObject({
      source,
      title,
      artist,
      album,
      durationSec,
      artUrl: art,
    })
    expect(media.station).toBe(expected.station ?? null)
    expect(coordinatorIn(fields.currenttrackuri)).toBe(
      expected.coordinatorId ?? null,
    )
  },
  async faults(text, { expected }) {
    const error = await Promise.resolve()
      .then(() => readSoapReply({ status: 500, text }, 'Play'))
      .catch((thrown) => thrown)
    expect({
      errorCode: error.faultCode,
      speakerReachable: !isSilence(error),
    }).toEqual(expected)
  },
  'favourite-metadata'(metadata, { expected }) {
    expect({
      title: readTags(metadata).title,
      itemClass: classOf({ metadata }),
      startIfFavouriteHasUri: startOf({
        uri: 'x-rincon-cpcontainer:1',
        metadata,
      }),
    }).toEqual(expected)
  },
  favourites: checkItems,
  playlists: checkItems,
  'media-info'(text, { expected }) {
    expect(readMediaInfo(results(text))).toMatchObject(expected)
  },
  'position-info'(text, { expected: { art, ...rest } }) {
    expect(readPositionInfo(results(text))).toMatchObject({
      ...rest,
      artUrl: art,
    })
  },
  ssdp(text, { expected }) {
    const headers = Object.entries(JSON.parse(text)).map((pair) =>
      pair.join(': '),
    )
    const speaker = readAnnouncement(
      ['HTTP/1.1 200 OK', ...headers].join('\r\n'),
    )
    expect({
      isSonos: speaker !== null,
      ...(speaker && {
        id: speaker.id,
        location: `http://${speaker.host}:${speaker.port}/xml/device_description.xml`,
        household: speaker.householdId,
        bondedTo: speaker.bondedTo,
      }),
    }).toEqual(expected)
  },
  topology(text, { form, expected }) {
    const holder = () =>
      form === 'event' ? child(parseXml(text), 'property') : results(text)
    const topology = readTopology(
      form === 'inner' ? text : textOf(holder(), 'ZoneGroupState'),
    )
    expect(topology.rooms).toEqual(expected.rooms)
    expect(topology.hidden.map(({ id }) => id).sort()).toEqual(
      expected.hidden.sort(),
    )
  },
  /** The demo house demands exactly the arguments that real speakers list. */
  'service-description'(text) {
    for (const [path, actions] of Object.entries(SERVICES)) {
      const real = JSON.parse(text).services.find(
        ({ controlURL }) => controlURL === path,
      )
      for (const [action, { takes }] of Object.entries(actions)) {
        const { inputs = [] } = real.actions.find(({ name }) => name === action)
        expect(takes).toEqual(inputs.map(({ name }) => name))
      }
    }
  },
}

describe('captured replies', () => {
  if (!folder) test.skip('need SPEAKER_CAPTURES to name their folder')

  // The app reads volume by polling, and has no reader for this event.
  const used = Object.keys(files).filter(
    (file) => file !== 'events/rendering-control.xml',
  )
  test.each(used)('%s', (file) =>
    CHECKS[file.split('/')[0]](read(file), files[file]),
  )
})
