import type { SourceKind } from './types'

const MEMBER_PREFIX = 'x-rincon:'

/** The first match wins. Anything else is a single track. */
const SOURCES: [RegExp, SourceKind][] = [
  [/^$/, 'none'],
  [/^x-rincon:/, 'group-member'],
  [/^x-rincon-queue:/, 'queue'],
  [/^x-sonos-htastream:/, 'tv'],
  [/^x-rincon-stream:/, 'line-in'],
  [/^x-sonos-vli:.*,airplay:/, 'airplay'],
  [/^x-sonos-vli:.*,spotify:/, 'spotify-connect'],
  [
    /^(x-sonosapi-(stream|radio|hls)|x-rincon-mp3radio|hls-(radio|aac)|aac|pndrradio):/,
    'radio',
  ],
]

export function sourceOf(uri: string): SourceKind {
  return SOURCES.find(([pattern]) => pattern.test(uri))?.[1] ?? 'track'
}

/** The coordinator that a group member's URI points at. */
export function coordinatorIn(uri: string): string | null {
  return uri.startsWith(MEMBER_PREFIX) ? uri.slice(MEMBER_PREFIX.length) : null
}

export function memberUri(coordinatorId: string): string {
  return MEMBER_PREFIX + coordinatorId
}

/** Other suffixes are cloud queues, which cannot be added to. */
export function queueUri(coordinatorId: string): string {
  return `x-rincon-queue:${coordinatorId}#0`
}
