import { escapeUTF8 } from 'entities/escape'
import type { SpeakerReply, SpeakerRequest } from '@/lib/network/Boundary'
import { RequestError } from '@/lib/network/RequestError'
import { child, numberOf, parseXml, type XmlElement } from './xml'

/** In the order that the action lists them. */
export type Arguments = Record<string, string | number>

interface ServiceInfo {
  root: string
  leading?: Arguments
  headers?: Record<string, string>
}

const RENDERER: ServiceInfo = {
  root: '/MediaRenderer',
  leading: { InstanceID: 0 },
}

const SERVICES = {
  AVTransport: RENDERER,
  RenderingControl: RENDERER,
  GroupRenderingControl: RENDERER,
  ContentDirectory: {
    root: '/MediaServer',
    // Speakers leave some favorites out unless this names a Sonos controller.
    headers: { 'User-Agent': 'Sonos/83.1-61210' },
  },
  ZoneGroupTopology: { root: '' },
  DeviceProperties: { root: '' },
} satisfies Record<string, ServiceInfo>

export type Call = [
  service: keyof typeof SERVICES,
  action: string,
  args?: Arguments,
]

export function soapRequest([service, action, args]: Call): Omit<
  SpeakerRequest,
  'timeoutMs'
> {
  const { root, leading, headers }: ServiceInfo = SERVICES[service]
  const urn = `urn:schemas-upnp-org:service:${service}:1`
  const fields = Object.entries({ ...leading, ...args })
    .map(([name, value]) => `<${name}>${escapeUTF8(`${value}`)}</${name}>`)
    .join('')
  return {
    path: `${root}/${service}/Control`,
    headers: {
      ...headers,
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${urn}#${action}"`,
    },
    body:
      '<?xml version="1.0" encoding="utf-8"?>' +
      '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
      `<s:Body><u:${action} xmlns:u="${urn}">${fields}</u:${action}></s:Body></s:Envelope>`,
  }
}

/** The element that holds the action's results. Throws the speaker's refusal. */
export function readSoapReply(reply: SpeakerReply, action: string): XmlElement {
  // A speaker answers 200 or 500, so this is some other device's web server.
  if (reply.status !== 200 && reply.status !== 500) {
    throw new RequestError('stranger')
  }
  const body = child(parseXml(reply.text), 'Body')
  const results = child(body, `${action}Response`)
  if (results) return results
  const error = child(child(child(body, 'Fault'), 'detail'), 'UPnPError')
  throw new RequestError('fault', numberOf(error, 'errorCode'))
}
