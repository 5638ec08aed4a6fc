import equal from 'fast-deep-equal'
import pLimit from 'p-limit'
import { DRAG_INTERVAL_MS } from '@/constants/timing'
import { failureKind } from '@/lib/network/RequestError'
import type { VolumeTarget } from '@/lib/speakers/types'
import { isWithin, sleep } from '@/lib/time'
import { volumeTargetOf } from '../household'
import type { Change } from '../RoomPlayback'
import { volumeChange, type VolumeAction } from './changes'
import { isOutOfReach, type RoomLink } from './RoomLink'

interface Request {
  action: VolumeAction
  change: Change
  dragging: boolean
}

/** A finger that rests for longer begins a new drag. */
const DRAG_PAUSE_MS = 5000

/** One room's volume and mute. Taps that pile up behind a request go out as one. */
export class VolumeLane {
  private readonly inTurn = pLimit(1)
  private waiting: Request[] = []
  private draggedAt = -Infinity

  constructor(private readonly link: RoomLink) {}

  adjust(action: VolumeAction, dragging = false): Promise<void> {
    const change = volumeChange(action)
    this.waiting.push({ action, change, dragging })
    this.link.playback.show(change)
    return this.inTurn(() => this.sendWaiting())
  }

  private async sendWaiting(): Promise<void> {
    const batch = this.waiting.splice(0)
    if (batch.length === 0) return
    const dragging = batch.at(-1)?.dragging ?? false
    try {
      await this.send(batch)
      this.draggedAt = dragging ? Date.now() : -Infinity
      if (!dragging && this.waiting.length === 0) this.link.followUp()
    } catch (error) {
      if (isOutOfReach(error)) batch.push(...this.waiting.splice(0))
      this.link.reportFailure(error)
    }
    this.link.playback.withdraw(batch.map(({ change }) => change))
    if (dragging) await sleep(DRAG_INTERVAL_MS)
  }

  private async send(batch: Request[]): Promise<void> {
    // Unmuting, and the limit on a raise, depend on the present state.
    await this.link.readUnlessFresh()
    const target = await this.target()
    try {
      await this.deliver(batch)
    } catch (error) {
      if (isOutOfReach(error)) throw error
      await this.link.read()
      // A lost request may have run, and a step or a bar would then raise the level twice.
      const isWorthRepeating =
        failureKind(error) === 'fault'
          ? !equal(target, await this.target())
          : batch.some(({ action }) => action.type === 'setVolume')
      if (!isWorthRepeating) throw error
      await this.deliver(batch)
    }
  }

  private async deliver(batch: Request[]): Promise<void> {
    const { playback, context } = this.link
    const changes = batch.map(({ change }) => change)
    const before = playback.known
    const after = playback.withChanges(changes)
    if (!before || !after) return
    const mutes = batch.filter(({ action }) => action.type === 'setMute').length

    await playback.deliver('volume', changes, async () => {
      if (mutes < batch.length && !before.volumeFixed) {
        await this.sendLevel(after.volume, stepsIn(batch))
      }
      // After the level, so that unmuting never lets the old one be heard.
      if (mutes > 0 || after.muted !== before.muted) {
        await context.client.setMute(await this.target(), after.muted)
      }
    })
  }

  private async sendLevel(level: number, steps: number | null): Promise<void> {
    const { client } = this.link.context
    const { address, wholeGroup } = await this.target()
    // Once per drag, or rounding would wear away the balance between rooms.
    if (wholeGroup && !isWithin(DRAG_PAUSE_MS, this.draggedAt)) {
      await client.snapshotGroupVolume(address)
    }
    // Steps are relative, so that − never raises a volume that was just turned down by hand.
    if (steps === null) await client.setVolume(await this.target(), level)
    else await client.stepVolume(await this.target(), steps)
  }

  private async target(): Promise<VolumeTarget> {
    return volumeTargetOf(await this.link.route())
  }
}

/** The sum of a batch's steps, or null where it names a level. */
function stepsIn(batch: Request[]): number | null {
  let sum = 0
  for (const { action } of batch) {
    if ('level' in action) return null
    if ('by' in action) sum += action.by
  }
  return sum
}
