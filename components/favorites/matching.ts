import type { LibraryItem } from '@/lib/speakers/types'

/** So that "cafe" finds "Café", and a straight apostrophe a curly one. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
}

/** The items that hold every word of `filter`. */
export function matching(items: LibraryItem[], filter: string): LibraryItem[] {
  const words = plain(filter).split(/\s+/).filter(Boolean)
  if (words.length === 0) return items
  return items.filter(({ title, description }) => {
    const text = plain(`${title} ${description ?? ''}`)
    return words.every((word) => text.includes(word))
  })
}
