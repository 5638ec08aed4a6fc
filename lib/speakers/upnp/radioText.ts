import type { Tags } from './didl'

type Song = Pick<Tags, 'title' | 'artist' | 'album'>

const ADDRESS = /^(x-[a-z0-9-]+:\S|[a-z][a-z0-9-]*:\/\/|www\.\S+$)/i
const FILE_NAME =
  /\.(mp3|m3u8?|aacp?|pls|ogg|flac|m4a|wma|asx|wav)(\?|$)|\?\w+=/i
/** Some stations leak their scheduler's fields during adverts. */
const ADVERT_MARKER = /\w="/

/** Null for a URL, a file name or a marker. */
export function readable(text: string | null | undefined): string | null {
  const tidy = text?.trim()
  const junk = [ADDRESS, FILE_NAME, ADVERT_MARKER]
  return tidy && !junk.some((pattern) => pattern.test(tidy)) ? tidy : null
}

/** The song on a station, from whichever of its conventions the station follows. */
export function readRadioSong(tags: Tags, trackUri: string): Song {
  const content = tags.streamContent
  if (!content) {
    // Unless the station sends ordinary tags, the title is the tail of its URL.
    const isUrlTail = trackUri.includes(`/${tags.title}`)
    return { ...tags, title: isUrlTail ? null : readable(tags.title) }
  }

  // Tested before dashes, because these values can contain them.
  if (/(^|\|)TYPE=/.test(content)) {
    const fields = content.split('|')
    const field = (name: string): string | null =>
      readable(fields.find((f) => f.startsWith(name))?.slice(name.length + 1))
    return {
      title: field('TITLE'),
      artist: field('ARTIST'),
      album: field('ALBUM'),
    }
  }

  const [first, ...rest] = ` ${content} `.split(' - ')
  return rest.length
    ? {
        title: readable(rest.join(' - ')),
        artist: readable(first),
        album: null,
      }
    : { title: readable(first), artist: null, album: null }
}
