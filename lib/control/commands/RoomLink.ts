import { MESSAGES } from '@/constants/messages'
import { failureKind, isSilence } from '@/lib/network/RequestError'
import type { ControlContext } from '../context'
import type { Route } from '../household'
import type { Notices } from '../Notices'
import type { Poller } from '../Poller'
import type { RoomPlayback } from '../RoomPlayback'
import type { Routes } from '../Routes'

/** True where the commands that wait behind a failed one would only fail too, or land far too late. */
export function isOutOfReach(error: unknown): boolean {
  const kind = failureKind(error)
  // One cut connection proves nothing: the poll that follows decides.
  return kind === 'upnpOff' || (isSilence(error) && kind !== 'broken')
}

/** How one room's commands reach it, and what follows them. */
export class RoomLink {
  readonly playback: RoomPlayback

  constructor(
    readonly context: ControlContext,
    private readonly routes: Routes,
    private readonly poller: Poller,
    private readonly notices: Notices,
    private readonly roomId: string,
  ) {
    this.playback = poller.playbackOf(roomId)
  }

  /** Ask for this before every request, since a confirmation can lapse between two. */
  route(): Promise<Route> {
    return this.routes.ensure(this.roomId)
  }

  async read(): Promise<void> {
    await this.poller.read(this.playback)
  }

  async readUnlessFresh(): Promise<void> {
    const isFresh = this.playback.isFresh && this.routes.holding(this.roomId)
    if (!isFresh) await this.read()
  }

  followUp(): void {
    if (this.playback.isSelected) void this.poller.pollNow()
  }

  reportFailure(error: unknown, notice = noticeFor(error)): void {
    this.routes.expire()
    if (!this.playback.isSelected) return
    if (isOutOfReach(error)) {
      void this.poller.reportFailure(error)
    } else {
      this.notices.show(notice)
      this.followUp()
    }
  }
}

function noticeFor(error: unknown): string {
  return failureKind(error) === 'fault'
    ? MESSAGES.commandRefused
    : MESSAGES.commandUnsure
}
