import equal from 'fast-deep-equal'
import pLimit from 'p-limit'
import { SLOW_ACTION_MS } from '@/constants/timing'
import { failureKind, isFault } from '@/lib/network/RequestError'
import type { TransportButton } from '@/lib/speakers/SpeakerClient'
import type { Address } from '@/lib/speakers/types'
import type { Pin } from '@/lib/stores/state'
import { isWithin } from '@/lib/time'
import { isActive } from '../progress'
import type { Change } from '../RoomPlayback'
import { stopsInstead, transportChange, type TransportAction } from './changes'
import { PinStart } from './PinStart'
import { isOutOfReach, type RoomLink } from './RoomLink'

/** "Not now" and "no such track": the poll that follows shows why. */
const HARMLESS_FAULTS = [701, 711, 712]
/** Long enough to wait out a slow start. An older tap was held up by a frozen process. */
const MAX_WAIT_MS = SLOW_ACTION_MS + 10_000

const BUTTONS = {
  play: 'Play',
  pause: 'Pause',
  next: 'Next',
  previous: 'Previous',
} as const

/** One room's play, pause, skips and favorites, in the order that they were tapped. */
export class TransportLane {
  private readonly inTurn = pLimit(1)
  private outages = 0
  private start: PinStart | null = null
  private lastAction: TransportAction | 'start' | null = null

  constructor(private readonly link: RoomLink) {}

  async press(action: TransportAction): Promise<void> {
    const tappedAt = Date.now()
    const change = transportChange(action, tappedAt)
    const outages = this.outages
    this.lastAction = action
    if (action === 'pause') this.start?.cancel()
    this.link.playback.show(change)

    await this.inTurn(async () => {
      try {
        if (outages !== this.outages || !isWithin(MAX_WAIT_MS, tappedAt)) return
        await this.send(action, change)
        if (this.inTurn.pendingCount === 0) this.link.followUp()
      } catch (error) {
        this.fail(error)
      } finally {
        this.link.playback.withdraw([change])
      }
    })
  }

  async startPin(pin: Pin): Promise<void> {
    if (this.start?.isUnderWay && this.start.pin.id === pin.id) return
    this.start?.cancel()
    const outages = this.outages
    const start = new PinStart(this.link, pin, {
      onFailure: (error, notice) => this.fail(error, notice),
      onPlayedAfterCancel: () => {
        // Its Play was already on the wire, and may have overtaken the Pause.
        if (this.lastAction !== 'pause') return
        this.link.context.work.track(this.press('pause'))
      },
    })
    this.start = start
    this.lastAction = 'start'
    await this.inTurn(async () => {
      if (outages !== this.outages) start.cancel()
      await start.run()
    })
  }

  private fail(error: unknown, notice?: string): void {
    if (isOutOfReach(error)) this.outages++
    if (!notice && isFault(error, ...HARMLESS_FAULTS)) this.link.followUp()
    else this.link.reportFailure(error, notice)
  }

  private async send(action: TransportAction, change: Change): Promise<void> {
    const { playback, context } = this.link
    const deliver = (plan: [Address, TransportButton]): Promise<void> =>
      playback.deliver('transport', [change], () =>
        context.client.press(...plan),
      )

    const first = await this.plan(action)
    try {
      await deliver(first)
    } catch (error) {
      // A skip that is sent twice skips twice.
      if (action === 'next' || action === 'previous') throw error
      if (isOutOfReach(error)) throw error

      // Another app may have regrouped the room or changed its source.
      await this.link.read()
      const { known } = playback
      if (known && isActive(known) === (action === 'play')) return
      const second = await this.plan(action)
      if (equal(first, second) && failureKind(error) === 'fault') throw error
      await deliver(second)
    }
  }

  private async plan(
    action: TransportAction,
  ): Promise<[Address, TransportButton]> {
    const { coordinator } = await this.link.route()
    const { known, isFresh } = this.link.playback
    // Stop loses a queue's position, so it is never sent on old knowledge.
    const stops = action === 'pause' && isFresh && known && stopsInstead(known)
    return [coordinator, stops ? 'Stop' : BUTTONS[action]]
  }
}
