import { sourceOf } from './sources'
import type { Playable } from './types'
import { readTags } from './upnp/didl'

/** A favorite's own class says nothing: the real one is in its metadata. */
export function classOf(item: Pick<Playable, 'metadata'>): string {
  return readTags(item.metadata).itemClass ?? ''
}

/** Streams are loaded as they are. A speaker plays anything else only from its queue. */
export function startsDirectly(item: Playable): boolean {
  return (
    ['radio', 'line-in', 'tv'].includes(sourceOf(item.uri)) ||
    item.uri.startsWith('x-sonosprog-http:') ||
    /\.(audioBroadcast|audioBook)\b/.test(classOf(item))
  )
}

const UNSHUFFLED = new Map([
  ['SHUFFLE_NOREPEAT', 'NORMAL'],
  ['SHUFFLE', 'REPEAT_ALL'],
  ['SHUFFLE_REPEAT_ONE', 'REPEAT_ONE'],
])

/** The play mode that repeats the same way, without shuffling. */
export function withoutShuffle(playMode: string): string {
  return UNSHUFFLED.get(playMode) ?? playMode
}
