import type { House } from './House'
import type { Fields } from './markup'

const ZONE_PLAYER = 'urn:schemas-upnp-org:device:ZonePlayer:1'

function datagram(headers: Fields): string {
  const lines = Object.entries(headers)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`)
  return ['HTTP/1.1 200 OK', ...lines, '', ''].join('\r\n')
}

/** A device of another make, which answers whatever was searched for. */
export function strayReply(origin: string): string {
  return datagram({
    LOCATION: `${origin}/description.xml`,
    SERVER: 'Lamps/1.0 UPnP/1.0',
    ST: 'upnp:rootdevice',
    USN: 'uuid:00000000-0000-4000-8000-000000000001::upnp:rootdevice',
  })
}

export function searchReplies(house: House, message: string): string[] {
  const demanded = [
    'HOST: 239.255.255.250:1900',
    'MAN: "ssdp:discover"',
    `ST: ${ZONE_PLAYER}`,
  ]
  const isWellFormed =
    message.startsWith('M-SEARCH * HTTP/1.1\r\n') &&
    message.endsWith('\r\n\r\n') &&
    /\r\nMX: \d/.test(message) &&
    demanded.every((line) => message.includes(`\r\n${line}\r\n`))
  if (!isWellFormed) return []

  return house.speakers
    .filter(({ power }) => power === 'on')
    .map((speaker) =>
      datagram({
        'CACHE-CONTROL': 'max-age = 1800',
        EXT: '',
        LOCATION: speaker.location,
        SERVER: 'Linux UPnP/1.0 Sonos/95.0-00000 (ZPS18)',
        ST: ZONE_PLAYER,
        USN: `uuid:${speaker.id}::${ZONE_PLAYER}`,
        'X-RINCON-HOUSEHOLD': house.id,
        'X-RINCON-BOOTSEQ': 12,
        'X-RINCON-PROXY':
          speaker.role === 'satellite' ? speaker.bondedTo?.id : undefined,
      }),
    )
}
