import { renderCover } from './covers'
import type { DemoSpeaker } from './DemoSpeaker'
import type { House } from './House'
import { artPath, element, elements } from './markup'
import { XML, type WireReply } from './wire'

export function coverReply(name: string | null | undefined): WireReply {
  const body = renderCover(name ?? '')
  const headers = {
    'content-type': 'image/png',
    'transfer-encoding': 'chunked',
  }
  return body ? { status: 200, headers, body } : { status: 404 }
}

/** What a speaker serves by GET: its description, and art. */
export function answerGet(
  house: House,
  speaker: DemoSpeaker,
  path: string,
): WireReply {
  if (path === '/xml/device_description.xml') {
    return { status: 200, headers: XML, body: description(house, speaker) }
  }
  const decks = house.speakers.map(({ deck }) => deck)
  const known = [
    ...house.stations,
    ...decks.flatMap((deck) => [deck.now().track, ...deck.queue]),
    ...house.saved.flatMap(({ tracks }) => tracks),
  ]
  return coverReply(
    known.find((item) => item && artPath(item.uri) === path)?.cover,
  )
}

function description(house: House, speaker: DemoSpeaker): string {
  const identity = (type: string, suffix: string): string =>
    elements({
      deviceType: `urn:schemas-upnp-org:device:${type}:1`,
      friendlyName: `${speaker.address.host} - ${speaker.model}`,
      manufacturer: 'Sonos, Inc.',
      modelName: speaker.model,
      UDN: `uuid:${speaker.id}${suffix}`,
    })
  const nested = [
    identity('MediaServer', '_MS'),
    identity('MediaRenderer', '_MR'),
  ]
  const device = [
    identity('ZonePlayer', ''),
    elements({ swGen: house.generation, roomName: speaker.name }),
    // Real firmware leaves such text between elements.
    '#UNFILLED_TAG_AND_VALUE#',
    element(
      'deviceList',
      {},
      nested.map((each) => element('device', {}, each)).join(''),
    ),
  ].join('\n')
  const root = { xmlns: 'urn:schemas-upnp-org:device-1-0' }
  return `<?xml version="1.0" encoding="utf-8" ?>\n${element('root', root, element('device', {}, device))}`
}
