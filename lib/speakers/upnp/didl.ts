import type { LibraryItem } from '../types'
import { parseLoosely, textOf, type XmlElement } from './xml'

export interface Tags {
  title: string | null
  artist: string | null
  album: string | null
  artUrl: string | null
  itemClass: string | null
  /** What a station says it is playing. */
  streamContent: string | null
}

/** What speakers put where they have nothing to say: TV's title is the speaker's id. */
const PLACEHOLDER = /^(NOT_IMPLEMENTED$|ZPSTR_|RINCON_)/

/** The first item of a DIDL-Lite document. Malformed metadata gives what could be read. */
export function readTags(didl: string): Tags {
  const item = firstItem(didl)
  return {
    title: tag(item, 'title'),
    artist: tag(item, 'creator') ?? tag(item, 'albumArtist'),
    album: tag(item, 'album'),
    artUrl: tag(item, 'albumArtURI'),
    itemClass: tag(item, 'class'),
    streamContent: tag(item, 'streamContent'),
  }
}

export function readLibraryItems(
  didl: string,
  sourceKind: LibraryItem['sourceKind'],
): LibraryItem[] {
  const entries = parseLoosely(didl).root?.children ?? []
  return entries.map((entry) => ({
    id: entry.rawAttributes.id ?? '',
    title: textOf(entry, 'title') || 'Untitled',
    description: tag(entry, 'description'),
    artUrl: tag(entry, 'albumArtURI'),
    sourceKind,
    uri: textOf(entry, 'type') === 'shortcut' ? null : tag(entry, 'res'),
    metadata: textOf(entry, 'resMD'),
  }))
}

function firstItem(didl: string): XmlElement | undefined {
  try {
    return parseLoosely(didl).root?.children[0]
  } catch {
    // Metadata past a limit must not cost the transport state beside it.
    return undefined
  }
}

function tag(item: XmlElement | undefined, name: string): string | null {
  const text = textOf(item, name)
  return text && !PLACEHOLDER.test(text) ? text : null
}
