import equal from 'fast-deep-equal'
import { SLOW_ACTION_MS } from '@/constants/timing'
import type { AppState } from '@/lib/stores/state'
import { ticksOf } from './frame/clock'
import { framesOf } from './frame/framesOf'
import type { WidgetHostPort } from './host'
import { snapshotOf, type WidgetSnapshot } from './snapshot'

/** Feeds one renderer: a full frame when the look changes, and otherwise only the coming ticks. */
export class WidgetFeed {
  private shown: WidgetSnapshot | null = null
  private scheduled: unknown

  constructor(
    private readonly host: WidgetHostPort,
    private readonly isTicking: (state: AppState) => boolean,
  ) {}

  /** Makes the next `publish` send a full frame. */
  invalidate(): void {
    this.shown = null
  }

  publish(state: AppState): void {
    if (!state.loaded) return
    const now = Date.now()
    const { liveUntil, nextPollAt, liveUpdates } = state
    const snapshot = snapshotOf(state, now, this.isTicking(state))
    const timing = [liveUntil, nextPollAt, liveUpdates]
    const looksNew = !equal(snapshot, this.shown)
    if (!looksNew && equal(timing, this.scheduled)) return
    this.shown = snapshot
    this.scheduled = timing

    const schedule = {
      ticks: ticksOf(snapshot, now, liveUntil),
      // A frame that is not live can still show something pending, which must expire too.
      restAt: snapshot.live ? liveUntil : now + SLOW_ACTION_MS,
      nextPollAt,
      liveUpdates: liveUpdates && snapshot.room !== null,
    }
    if (looksNew) this.host.show(framesOf(snapshot, now), schedule)
    else this.host.schedule(schedule)
  }
}
