import { classOf } from '@/lib/speakers/playables'
import type { LibraryItem } from '@/lib/speakers/types'
import type { IconName } from '../Icon'

interface Kind {
  name: string
  icon: IconName
}

const KINDS: [RegExp, Kind][] = [
  [/audioBroadcast/, { name: 'Station', icon: 'radio' }],
  [/audioBook/, { name: 'Audiobook', icon: 'book-open-variant' }],
  [/podcast/, { name: 'Podcast', icon: 'podcast' }],
  [/musicAlbum/, { name: 'Album', icon: 'album' }],
  [/playlist/, { name: 'Playlist', icon: 'playlist-music' }],
  [/musicTrack/, { name: 'Track', icon: 'music-note' }],
]

export function kindOf(
  item: Pick<LibraryItem, 'sourceKind' | 'metadata'>,
): Kind {
  if (item.sourceKind === 'PLAYLIST')
    return { name: 'Sonos playlist', icon: 'playlist-music' }
  const itemClass = classOf(item)
  const kind = KINDS.find(([pattern]) => pattern.test(itemClass))?.[1]
  return kind ?? { name: 'Favorite', icon: 'star-outline' }
}
