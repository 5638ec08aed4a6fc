import { escapeUTF8 } from 'entities/escape'

export type Fields = Record<string, string | number | undefined>

const present = (fields: Fields): [string, string][] =>
  Object.entries(fields).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, escapeUTF8(`${value}`)]],
  )

/** An element for each field that has a value. */
export function elements(fields: Fields): string {
  return present(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('')
}

export function element(name: string, attributes: Fields, inner = ''): string {
  const opening = [
    name,
    ...present(attributes).map(([key, value]) => `${key}="${value}"`),
  ]
  return inner
    ? `<${opening.join(' ')}>${inner}</${name}>`
    : `<${opening.join(' ')}/>`
}

export function didl(entries: string): string {
  return `<DIDL-Lite xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/" xmlns:r="urn:schemas-rinconnetworks-com:metadata-1-0/" xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/">${entries}</DIDL-Lite>`
}

export function didlItem(fields: Fields, extra = ''): string {
  const attributes = { id: -1, parentID: -1, restricted: 'true' }
  return didl(element('item', attributes, elements(fields) + extra))
}

export function envelope(body: string): string {
  return `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/"><s:Body>${body}</s:Body></s:Envelope>`
}

/** The path at which a speaker serves the art of `uri`, whose own escapes are escaped again. */
export function artPath(uri: string): string {
  return `/getaa?s=1&u=${encodeURIComponent(uri)}`
}
