import { sleep } from '@/lib/time'
import type { ControlContext } from './context'

const NOTICE_MS = 4000

/** A few words on the widget, which clear themselves. */
export class Notices {
  private shown = 0

  constructor(private readonly context: ControlContext) {}

  show(notice: string): void {
    const mine = ++this.shown
    this.context.update({ notice })
    this.context.work.track(
      sleep(NOTICE_MS).then(() => {
        if (this.shown === mine) this.context.update({ notice: null })
      }),
    )
  }
}
