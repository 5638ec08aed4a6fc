import equal from 'fast-deep-equal'
import { RequestError } from '@/lib/network/RequestError'
import type { Playing, SpeakerClient } from '@/lib/speakers/SpeakerClient'
import type { Loudness } from '@/lib/speakers/types'
import { volumeTargetOf } from './household'
import type { Routes } from './Routes'

const MAX_TRIES = 3

/**
 * Reads a room in one round trip: the reads go out on the assumed route, beside
 * the request that confirms it, and are repeated only if that proves wrong.
 */
export async function readRoom(
  client: SpeakerClient,
  routes: Routes,
  roomId: string,
): Promise<[Playing, Loudness]> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const assumed = routes.assumed(roomId)
    if (!assumed) break
    const confirmation = routes.confirm(roomId)
    const reads = Promise.all([
      client.readPlaying(assumed.coordinator),
      client.readLoudness(volumeTargetOf(assumed)),
    ])
    // On a wrong route they are never awaited, and their failure means nothing.
    reads.catch(() => undefined)
    if (equal(await confirmation, assumed)) return reads
  }
  throw new RequestError('stranger')
}
