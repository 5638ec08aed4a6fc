import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom'
import type { DemoSpeaker } from './DemoSpeaker'
import type { House } from './House'
import { elements, envelope } from './markup'
import {
  INVALID_ACTION,
  INVALID_ARGUMENTS,
  Refusal,
  refuseUnless,
} from './Refusal'
import type { Service } from './services/Action'
import { contentDirectory } from './services/contentDirectory'
import { groupRendering, rendering } from './services/rendering'
import { deviceProperties, topology } from './services/topology'
import { transportCommands } from './services/transportCommands'
import { transportReads } from './services/transportReads'
import { XML, type WireReply, type WireRequest } from './wire'

export const SERVICES: Record<string, Service> = {
  '/MediaRenderer/AVTransport/Control': {
    ...transportReads,
    ...transportCommands,
  },
  '/MediaRenderer/RenderingControl/Control': rendering,
  '/MediaRenderer/GroupRenderingControl/Control': groupRendering,
  '/MediaServer/ContentDirectory/Control': contentDirectory,
  '/ZoneGroupTopology/Control': topology,
  '/DeviceProperties/Control': deviceProperties,
}

export interface SoapCall {
  urn: string
  action: string
  args: Record<string, string>
}

/** Read with a strict parser that is not the app's, so that the app's mistakes cannot cancel out. */
export function readSoapCall(body: string): SoapCall | null {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing })
    const [soapBody] = parser
      .parseFromString(body, 'text/xml')
      .getElementsByTagNameNS(
        'http://schemas.xmlsoap.org/soap/envelope/',
        'Body',
      )
    const [call, ...args]: Element[] = [
      ...(soapBody?.getElementsByTagName('*') ?? []),
    ]
    if (!call) return null
    return {
      urn: call.namespaceURI ?? '',
      action: call.localName ?? '',
      args: Object.fromEntries(
        args.map((arg) => [arg.tagName, arg.textContent ?? '']),
      ),
    }
  } catch {
    return null
  }
}

export function faultReply(code: number): WireReply {
  const error = `<UPnPError xmlns="urn:schemas-upnp-org:control-1-0">${elements({ errorCode: code })}</UPnPError>`
  const reason = elements({ faultcode: 's:Client', faultstring: 'UPnPError' })
  return {
    status: 500,
    headers: XML,
    body: envelope(`<s:Fault>${reason}<detail>${error}</detail></s:Fault>`),
  }
}

export function answerSoap(
  house: House,
  speaker: DemoSpeaker,
  { path, headers }: WireRequest,
  call: SoapCall | null,
): WireReply {
  const service = SERVICES[path]
  const playsNothing = speaker.role === 'bridge' && path.startsWith('/Media')
  if (!service || playsNothing) return { status: 404 }
  if (!`${headers['content-type']}`.startsWith('text/xml'))
    return { status: 415 }
  if (!call) return { status: 400 }

  const urn = `urn:schemas-upnp-org:service:${path.split('/').at(-2)}:1`
  const { action: name, args } = call
  const action = service[name]
  try {
    const isNamed =
      call.urn === urn && headers.soapaction === `"${urn}#${name}"`
    refuseUnless(action && isNamed, INVALID_ACTION)
    const given = Object.keys(args).filter((arg) => action.takes.includes(arg))
    refuseUnless(given.join() === action.takes.join(), INVALID_ARGUMENTS)
    refuseUnless((args.InstanceID ?? '0') === '0', INVALID_ARGUMENTS)

    const results = action.run({
      house,
      speaker,
      userAgent: `${headers['user-agent']}`,
      text: (arg) => args[arg] ?? '',
    })
    const body = `<u:${name}Response xmlns:u="${urn}">${elements(results ?? {})}</u:${name}Response>`
    return { status: 200, headers: XML, body: envelope(body) }
  } catch (error) {
    if (error instanceof Refusal) return faultReply(error.code)
    throw error
  }
}
