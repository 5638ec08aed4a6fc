import { parseAddress } from '../address'
import type { Announcement } from '../types'
import { speakerIdIn } from './description'

export const SSDP_GROUP = { host: '239.255.255.250', port: 1900 } as const

export const SEARCH_MESSAGE = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_GROUP.host}:${SSDP_GROUP.port}`,
  'MAN: "ssdp:discover"',
  'MX: 1',
  'ST: urn:schemas-upnp-org:device:ZonePlayer:1',
  '',
  '',
].join('\r\n')

/** Null for other devices, which answer whatever was searched for. */
export function readAnnouncement(datagram: string): Announcement | null {
  const headers = new Map<string, string>()
  for (const line of datagram.split('\n')) {
    const [name = '', ...value] = line.split(':')
    headers.set(name.trim().toUpperCase(), value.join(':').trim())
  }
  const id = speakerIdIn(headers.get('USN') ?? '')
  const address = parseAddress(headers.get('LOCATION') ?? '')
  if (!id || 'problem' in address) return null
  return {
    id,
    ...address,
    householdId: headers.get('X-RINCON-HOUSEHOLD') || null,
    bondedTo: headers.get('X-RINCON-PROXY') || null,
  }
}
