import { REQUEST_TIMEOUT_MS } from '@/constants/timing'
import { failureKind } from '@/lib/network/RequestError'
import { startsDirectly, withoutShuffle } from '@/lib/speakers/playables'
import { queueUri } from '@/lib/speakers/sources'
import type { SpeakerClient } from '@/lib/speakers/SpeakerClient'
import type { Media, Playable } from '@/lib/speakers/types'
import type { Playback } from '@/lib/stores/state'
import { isWithin } from '@/lib/time'
import type { KnownAddress } from '../household'
import { isActive, positionAt } from '../progress'

/** Gives the coordinator for the next request, or throws where none may follow. */
export type NextStep = () => Promise<KnownAddress>

/** Makes a favorite the thing that Play starts. The queue is added to, never cleared. */
export async function cueFavorite(
  client: SpeakerClient,
  step: NextStep,
  item: Playable,
): Promise<void> {
  if (startsDirectly(item)) return client.load(await step(), item)

  const { firstTrack, isOnQueue } = await append(client, step, item)
  if (!isOnQueue) {
    const coordinator = await step()
    await client.load(coordinator, {
      uri: queueUri(coordinator.id),
      metadata: '',
    })
  }
  // The play mode is the queue's own only once the queue is loaded.
  const coordinator = await step()
  const [playMode] = await Promise.all([
    client.readPlayMode(coordinator),
    client.seekTrack(coordinator, firstTrack),
  ])
  if (withoutShuffle(playMode) !== playMode) {
    await client.setPlayMode(await step(), withoutShuffle(playMode))
    await client.seekTrack(await step(), firstTrack)
  }
}

async function append(
  client: SpeakerClient,
  step: NextStep,
  item: Playable,
): Promise<{ firstTrack: number; isOnQueue: boolean }> {
  const coordinator = await step()
  const askedAt = Date.now()
  const queueLength = async (): Promise<number | null> => {
    const media = await client.readMedia(coordinator).catch(() => null)
    return media?.uri === queueUri(coordinator.id) ? media.tracks : null
  }
  const lengthBefore = queueLength()
  const firstTrack = await client
    .enqueue(coordinator, item)
    .catch(async (error: unknown) => {
      // An add whose reply was lost still completes, so sending it again would double the tracks.
      const before = await lengthBefore
      if (failureKind(error) === 'fault' || before === null) throw error
      if (((await queueLength()) ?? 0) <= before) throw error
      return before + 1
    })
  const isStillTrue = isWithin(REQUEST_TIMEOUT_MS, askedAt)
  return { firstTrack, isOnQueue: isStillTrue && (await lengthBefore) !== null }
}

/** Brings back what a room had on before a favorite that loaded but would not play. */
export async function restoreMusic(
  client: SpeakerClient,
  step: NextStep,
  media: Media,
  playback: Playback,
  interruptedAt: number,
): Promise<void> {
  // AirPlay and Spotify Connect sessions end when they are replaced.
  if (!['queue', 'track', 'radio', 'tv', 'line-in'].includes(playback.source)) {
    return
  }
  await client.load(await step(), media)
  if (media.source === 'queue') {
    await client.seekTrack(await step(), playback.trackNumber)
    const position = positionAt(playback, interruptedAt)
    if (position && playback.durationSec) {
      await client.seekTime(await step(), position)
    }
  }
  if (isActive(playback)) await client.press(await step(), 'Play')
}
