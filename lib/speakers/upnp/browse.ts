import {
  MAX_LIBRARY_CHARACTERS,
  MAX_LIBRARY_ITEMS,
  MAX_LIBRARY_PAGES,
} from '@/constants/limits'
import { RequestError } from '@/lib/network/RequestError'
import type { LibraryItem } from '../types'
import { readLibraryItems } from './didl'
import type { Call } from './soap'
import { numberOf, textOf, type XmlElement } from './xml'

const CONTAINERS = { SERVICE_FAVORITE: 'FV:2', PLAYLIST: 'SQ:' }
/** About 350 kB, which a speaker on weak Wi-Fi can send within the timeout. */
const PAGE_SIZE = 250

/** Every page of the speakers' favorites, or of their playlists. */
export async function browseAll(
  read: (call: Call) => Promise<XmlElement>,
  kind: LibraryItem['sourceKind'],
): Promise<LibraryItem[]> {
  const pages: LibraryItem[][] = []
  let index = 0
  let held = 0
  let characters = 0
  while (pages.length < MAX_LIBRARY_PAGES) {
    const reply = await read([
      'ContentDirectory',
      'Browse',
      {
        ObjectID: CONTAINERS[kind],
        BrowseFlag: 'BrowseDirectChildren',
        Filter: '*',
        StartingIndex: index,
        RequestedCount: PAGE_SIZE,
        SortCriteria: '',
      },
    ])
    const total = numberOf(reply, 'TotalMatches')
    const returned = numberOf(reply, 'NumberReturned')
    const didl = textOf(reply, 'Result')
    characters += didl.length
    if (characters > MAX_LIBRARY_CHARACTERS) break
    const items = readLibraryItems(didl, kind)
    held += items.length
    if (Math.max(total, held) > MAX_LIBRARY_ITEMS) break
    pages.push(items)
    index += returned
    if (returned === 0 || index >= total) return pages.flat()
  }
  throw new RequestError('tooLarge')
}
