import { MESSAGES } from '@/constants/messages'
import { DISC_SPIN_MS, SLOW_ACTION_MS } from '@/constants/timing'
import { failureKind, RequestError } from '@/lib/network/RequestError'
import type { Pin, PinStartPhase } from '@/lib/stores/state'
import { isWithin, sleep } from '@/lib/time'
import type { KnownAddress } from '../household'
import { isActive } from '../progress'
import { whileAnswering } from '../whileAnswering'
import { cueFavorite, restoreMusic } from './cueFavorite'
import { isOutOfReach, type RoomLink } from './RoomLink'

const FLASH_MS = 1500
const CHECK_GAP_MS = 500
/** Changing station passes through STOPPED, so only a lasting stop is a failure. */
const MAX_STOPPED_MS = 5000

/** One tap on a pinned favorite, from its spinning disc to PLAYING or a failure. */
export class PinStart {
  isUnderWay = true
  private readonly tappedAt = Date.now()
  private coordinatorId?: string
  private restore?: () => Promise<void>
  private releaseTurn?: () => void

  constructor(
    private readonly link: RoomLink,
    readonly pin: Pin,
    private readonly events: {
      onFailure(error: unknown, notice: string): void
      onPlayedAfterCancel(): void
    },
  ) {
    this.show('spinning')
    setTimeout(() => this.isUnderWay && this.show('slow'), DISC_SPIN_MS)
  }

  /** Resolves when the next command may follow: once Play is accepted, or the start has ended. */
  run(): Promise<void> {
    return new Promise((resolve) => {
      this.releaseTurn = resolve
      this.link.context.work.track(this.start().finally(resolve))
    })
  }

  /** Sends no further step. What is on the wire cannot be called back. */
  cancel(): void {
    if (!this.isUnderWay) return
    this.isUnderWay = false
    this.show(null)
    this.releaseTurn?.()
  }

  private async start(): Promise<void> {
    try {
      // Tracked by itself, since a step on the wire can outlast a failed check.
      const steps = this.link.context.work.track(this.cueAndPlay())
      await whileAnswering(steps, () => this.checkOnSpeaker())
      this.releaseTurn?.()
      await this.untilPlaying()
      this.cancel()
    } catch (error) {
      if (!this.isUnderWay) return
      if (failureKind(error) === 'fault') {
        await this.restore?.().catch(() => undefined)
      }
      await this.fail(error)
    }
  }

  private async cueAndPlay(): Promise<void> {
    const { playback, context } = this.link
    const step = (): Promise<KnownAddress> => this.nextStep()
    if (!this.isUnderWay) return
    await this.link.readUnlessFresh()
    const { media, known } = playback
    await cueFavorite(context.client, step, this.pin)

    const cuedAt = Date.now()
    if (media && known) {
      this.restore = () =>
        restoreMusic(context.client, step, media, known, cuedAt)
    }
    await context.client.press(await step(), 'Play', SLOW_ACTION_MS)
    if (this.isUnderWay) playback.expectNothing()
    else this.events.onPlayedAfterCancel()
  }

  private async nextStep(): Promise<KnownAddress> {
    const { coordinator } = await this.link.route()
    this.coordinatorId ??= coordinator.id
    const mayGoOn =
      this.isUnderWay &&
      isWithin(SLOW_ACTION_MS, this.tappedAt) &&
      coordinator.id === this.coordinatorId
    if (!mayGoOn) throw new RequestError('fault')
    return coordinator
  }

  private async checkOnSpeaker(): Promise<void> {
    try {
      const { coordinator } = await this.link.route()
      await this.link.context.client.readMedia(coordinator)
    } catch (error) {
      if (isOutOfReach(error)) throw error
    }
    if (!isWithin(SLOW_ACTION_MS, this.tappedAt))
      throw new RequestError('fault')
  }

  private async untilPlaying(): Promise<void> {
    let activeAt = Date.now()
    while (this.isUnderWay) {
      await this.link.read()
      const { known } = this.link.playback
      if (known?.transport === 'PLAYING') return
      if (known && isActive(known)) activeAt = Date.now()
      const hasHope =
        isWithin(MAX_STOPPED_MS, activeAt) &&
        isWithin(SLOW_ACTION_MS, this.tappedAt)
      if (!hasHope) throw new RequestError('fault')
      await sleep(CHECK_GAP_MS)
    }
  }

  private async fail(error: unknown): Promise<void> {
    if (!this.isUnderWay) return
    this.isUnderWay = false
    this.show('failed')
    // Running out of time on a speaker that still answers reads is not "offline".
    const ranOut = !isWithin(SLOW_ACTION_MS, this.tappedAt)
    const cause = ranOut ? new RequestError('fault') : error
    this.events.onFailure(cause, MESSAGES.startFailed)
    this.releaseTurn?.()

    const flash = this.link.context.state().pinStart
    await sleep(FLASH_MS)
    if (this.link.context.state().pinStart === flash) this.show(null)
  }

  private show(phase: PinStartPhase | null): void {
    if (!this.link.playback.isSelected) return
    this.link.context.update({
      pinStart: phase && { pinId: this.pin.id, phase },
    })
  }
}
