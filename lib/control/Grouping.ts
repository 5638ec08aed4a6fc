import pLimit from 'p-limit'
import { MESSAGES } from '@/constants/messages'
import { SLOW_ACTION_MS } from '@/constants/timing'
import { isSilence, RequestError } from '@/lib/network/RequestError'
import { findRoom, findSpeaker, groupOf } from '@/lib/stores/selectors'
import type { AppState, Room } from '@/lib/stores/state'
import { isWithin, sleep } from '@/lib/time'
import type { ControlContext } from './context'
import type { Outcome } from './Controller'
import type { Poller } from './Poller'
import type { Routes } from './Routes'

const CHECK_GAP_MS = 400

/** Changes groups one room at a time, and waits until the speakers agree. */
export class Grouping {
  private readonly inTurn = pLimit(1)
  /** Each room's latest request, which is the one that clears its pending mark. */
  private readonly latest = new Map<string, symbol>()

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
    private readonly poller: Poller,
  ) {}

  async setGrouped(roomId: string, grouped: boolean): Promise<Outcome> {
    const anchorId = this.context.state().selectedRoomId ?? roomId
    const request = Symbol()
    this.latest.set(roomId, request)
    this.mark(roomId, grouped ? 'joining' : 'leaving')
    try {
      if (grouped) await this.inTurn(() => this.join(roomId, anchorId))
      else await this.leaveAfterMembers(roomId, anchorId)
      return { ok: true }
    } catch {
      return { ok: false, message: MESSAGES.regroupFailed }
    } finally {
      if (this.latest.get(roomId) === request) this.mark(roomId, null)
      void this.poller.pollNow()
    }
  }

  private async join(roomId: string, anchorId: string): Promise<void> {
    await Promise.all([
      this.routes.ensure(roomId),
      this.routes.ensure(anchorId),
    ])
    const isJoined = (): boolean =>
      this.groupOf(roomId).some(({ id }) => id === anchorId)
    if (isJoined()) return
    // So that the rooms which it was leading play on.
    if (this.leads(roomId)) await this.leave(roomId, anchorId)

    const { coordinator } = await this.routes.ensure(anchorId)
    const { speaker } = await this.routes.ensure(roomId)
    const command = this.context.client.join(speaker, coordinator.id)
    await this.untilAgreed(command, [roomId, anchorId], isJoined)
  }

  /** A coordinator that leaves together with its members stalls, so it goes last. */
  private async leaveAfterMembers(
    roomId: string,
    anchorId: string,
  ): Promise<void> {
    const hasLeft = await this.inTurn(async () => {
      const { regrouping } = this.context.state()
      const [, ...others] = this.groupOf(roomId)
      const membersWait = others.some(({ id }) => regrouping[id] === 'leaving')
      if (membersWait && this.leads(roomId)) return false
      await this.leave(roomId, anchorId)
      return true
    })
    if (!hasLeft) await this.inTurn(() => this.leave(roomId, anchorId))
  }

  private async leave(roomId: string, anchorId: string): Promise<void> {
    const { client } = this.context
    const { speaker, grouped } = await this.routes.ensure(roomId)
    if (!grouped) return
    const { household } = this.context.state()
    const [, ...others] = this.groupOf(roomId)
    const successor = others.find(
      ({ id }) => findSpeaker(household, id)?.reachable,
    )
    const command =
      successor && this.leads(roomId)
        ? client.handOver(speaker, successor.id)
        : client.leave(speaker)
    const isAlone = (): boolean => this.groupOf(roomId).length === 1
    await this.untilAgreed(command, [roomId, anchorId], isAlone)
  }

  /** The topology decides, not the reply: a group can form long after it, or without one. */
  private async untilAgreed(
    command: Promise<void>,
    witnessIds: string[],
    isDone: () => boolean,
  ): Promise<void> {
    const sentAt = Date.now()
    let refusal: unknown
    const answered = command.catch((error: unknown) => {
      if (!isSilence(error)) refusal = error
    })
    await Promise.race([answered, sleep(CHECK_GAP_MS)])
    for (const witnessId of new Set(witnessIds)) {
      for (;;) {
        await this.routes.confirm(witnessId)
        if (isDone()) break
        if (refusal) throw refusal
        if (!isWithin(SLOW_ACTION_MS, sentAt)) throw new RequestError('timeout')
        await sleep(CHECK_GAP_MS)
      }
    }
  }

  private groupOf(roomId: string): Room[] {
    const { household } = this.context.state()
    const room = findRoom(household, roomId)
    return room ? groupOf(household, room) : []
  }

  private leads(roomId: string): boolean {
    const [room, ...others] = this.groupOf(roomId)
    return room?.coordinatorId === roomId && others.length > 0
  }

  private mark(
    roomId: string,
    change: AppState['regrouping'][string] | null,
  ): void {
    const regrouping = { ...this.context.state().regrouping }
    if (change) regrouping[roomId] = change
    else delete regrouping[roomId]
    this.context.update({ regrouping })
  }
}
