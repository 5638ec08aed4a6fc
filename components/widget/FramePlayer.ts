import { frameAt, nextChangeAt, patched } from '@/lib/widget/frame/frameAt'
import { STILL_EQUALIZER } from '@/lib/widget/frame/playerParts'
import type {
  WidgetFrames,
  WidgetHostPort,
  WidgetSchedule,
} from '@/lib/widget/host'
import { createFrameStore, paint } from './frameStore'

/** Does for a drawn widget what the launcher's host does for a real one: frames in, ticks on time. */
export class FramePlayer implements WidgetHostPort {
  readonly store = createFrameStore()
  private frames?: WidgetFrames
  private timer?: ReturnType<typeof setTimeout>

  show(frames: WidgetFrames, schedule: WidgetSchedule): void {
    this.frames = frames
    this.schedule(schedule)
  }

  schedule(schedule: WidgetSchedule): void {
    clearTimeout(this.timer)
    if (!this.frames) return
    const now = Date.now()
    paint(this.store, frameAt(this.frames, schedule, now))
    const next = nextChangeAt(schedule, now)
    if (next) this.timer = setTimeout(() => this.schedule(schedule), next - now)
  }

  /** Stops the clock and the equalizer where they are. */
  freeze(): void {
    clearTimeout(this.timer)
    paint(this.store, patched(this.store.getState(), STILL_EQUALIZER))
  }
}
