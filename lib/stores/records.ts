import * as z from 'zod/mini'
import { MAX_PINS, MAX_PRESETS } from '@/constants/limits'
import {
  ACCENTS,
  BACKGROUNDS,
  CONTROLS,
  DEFAULT_APPEARANCE,
} from '@/lib/appearance/palettes'
import { keysOf } from '@/lib/keysOf'
import { SOURCE_KINDS, TRANSPORTS } from '@/lib/speakers/types'
import type { StoredState } from './state'

/** A change to any schema below raises this, with a migration and a new sample in test/storage. */
const FORMAT_VERSION = 1

export type RecordName = keyof StoredState

export const DEFAULTS: StoredState = {
  household: null,
  selectedRoomId: null,
  removedRoomName: null,
  homeNetworks: [],
  lastDiscoveryAt: null,
  playback: null,
  pins: [],
  appearance: DEFAULT_APPEARANCE,
  volumeConfig: {
    mode: 'PRESETS',
    presetCount: MAX_PRESETS,
    presetLevels: [10, 25, 40, 60, 80],
  },
  liveUpdates: true,
}

export const RECORD_NAMES = keysOf(DEFAULTS)

const text = z.string()
const optionalText = z.nullable(text)
const number = z.number()
const optionalNumber = z.nullable(number)
const flag = z.boolean()
const between = (min: number, max: number): z.ZodMiniType<number> =>
  z.int().check(z.gte(min), z.lte(max))
const percent = between(0, 100)

const SCHEMAS: { [Name in RecordName]: z.ZodMiniType<StoredState[Name]> } = {
  household: z.nullable(
    z.object({
      id: text,
      speakers: z.array(
        z.object({
          id: text,
          roomName: text,
          host: text,
          port: between(1, 65535),
          model: optionalText,
          lastSeen: number,
          reachable: flag,
        }),
      ),
      rooms: z.array(z.object({ id: text, name: text, coordinatorId: text })),
    }),
  ),
  selectedRoomId: optionalText,
  removedRoomName: optionalText,
  homeNetworks: z.array(z.object({ name: optionalText, subnet: optionalText })),
  lastDiscoveryAt: optionalNumber,
  playback: z.nullable(
    z.object({
      roomId: text,
      transport: z.enum(TRANSPORTS),
      source: z.enum(SOURCE_KINDS),
      title: optionalText,
      artist: optionalText,
      album: optionalText,
      station: optionalText,
      artUrl: optionalText,
      trackNumber: number,
      durationSec: optionalNumber,
      positionSec: optionalNumber,
      fetchedAt: number,
      offers: z.object({
        play: flag,
        pause: flag,
        stop: flag,
        next: flag,
        previous: flag,
      }),
      volume: percent,
      muted: flag,
      volumeFixed: flag,
    }),
  ),
  pins: z
    .array(
      z.object({
        id: text,
        title: text,
        artUrl: optionalText,
        sourceKind: z.enum(['SERVICE_FAVORITE', 'PLAYLIST']),
        uri: text,
        metadata: text,
      }),
    )
    .check(z.maxLength(MAX_PINS)),
  appearance: z.object({
    background: z.enum(keysOf(BACKGROUNDS)),
    accent: z.enum(keysOf(ACCENTS)),
    controls: z.enum(['auto', ...keysOf(CONTROLS)]),
    transparency: percent,
  }),
  volumeConfig: z.object({
    mode: z.enum(['PRESETS', 'SLIDER']),
    presetCount: between(1, MAX_PRESETS),
    presetLevels: z.array(percent).check(z.length(MAX_PRESETS)),
  }),
  liveUpdates: flag,
}

const Envelope = z.object({
  version: z.literal(FORMAT_VERSION),
  value: z.unknown(),
})

export function storageKey(name: RecordName): string {
  return `tunesill.${name}`
}

export function encodeRecord(value: StoredState[RecordName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, value })
}

/** A missing or damaged record reads as its default. */
export function decodeRecord<Name extends RecordName>(
  name: Name,
  stored: string | null,
): StoredState[Name] {
  if (stored === null) return DEFAULTS[name]
  try {
    return SCHEMAS[name].parse(Envelope.parse(JSON.parse(stored)).value)
  } catch {
    return DEFAULTS[name]
  }
}
