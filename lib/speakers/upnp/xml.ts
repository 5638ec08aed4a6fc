import { decodeXML } from 'entities/decode'
import { Parser } from 'htmlparser2'
import { MAX_XML_DEPTH, MAX_XML_ELEMENTS } from '@/constants/limits'
import { RequestError } from '@/lib/network/RequestError'

/** Text and attributes stay escaped until they are asked for, since most never are. */
export interface XmlElement {
  /** Without its namespace prefix. */
  name: string
  rawAttributes: Record<string, string>
  rawText: string
  children: XmlElement[]
}

/** Reads what it can of a document, however malformed. `whole` says that its root was closed. */
export function parseLoosely(xml: string): {
  root: XmlElement | undefined
  whole: boolean
} {
  const document = newElement('', {})
  const ancestors: XmlElement[] = []
  let current = document
  let count = 0
  let whole = false
  let inCdata = false

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (ancestors.length >= MAX_XML_DEPTH || ++count > MAX_XML_ELEMENTS) {
          throw new RequestError('tooLarge')
        }
        const element = newElement(name, attributes)
        current.children.push(element)
        ancestors.push(current)
        current = element
      },
      ontext(text) {
        current.rawText += inCdata ? text.replaceAll('&', '&amp;') : text
      },
      oncdatastart: () => (inCdata = true),
      oncdataend: () => (inCdata = false),
      onclosetag(_name, implied) {
        current = ancestors.pop() ?? document
        if (current === document) whole ||= !implied
      },
    },
    { xmlMode: true, decodeEntities: false },
  )
  parser.end(xml)
  return { root: document.children[0], whole }
}

/** The root of a document that arrived whole. */
export function parseXml(xml: string): XmlElement {
  const { root, whole } = parseLoosely(xml)
  if (!root || !whole) throw new RequestError('unreadable')
  return root
}

export function child(
  parent: XmlElement | undefined,
  name: string,
): XmlElement | undefined {
  return parent?.children.find((element) => element.name === name)
}

export function children(
  parent: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return parent?.children.filter((element) => element.name === name) ?? []
}

/** The text of the first child of that name, or "" where there is none. */
export function textOf(parent: XmlElement | undefined, name: string): string {
  return unescapeOnce(child(parent, name)?.rawText ?? '')
}

export function attribute(element: XmlElement, name: string): string {
  return unescapeOnce(element.rawAttributes[name] ?? '')
}

/** A child that must hold a whole number. */
export function numberOf(parent: XmlElement | undefined, name: string): number {
  const text = textOf(parent, name)
  if (!/^\d{1,10}$/.test(text)) throw new RequestError('unreadable')
  return Number(text)
}

function newElement(
  name: string,
  rawAttributes: Record<string, string>,
): XmlElement {
  const localName = name.slice(name.indexOf(':') + 1)
  return { name: localName, rawAttributes, rawText: '', children: [] }
}

function unescapeOnce(raw: string): string {
  return decodeXML(raw.trim())
}
