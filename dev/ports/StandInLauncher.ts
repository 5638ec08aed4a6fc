import { createStore } from 'zustand/vanilla'
import { FramePlayer } from '@/components/widget/FramePlayer'
import type { WallpaperKey } from '@/components/widget/Wallpaper'
import type { LauncherPort, WifiPort } from '@/lib/ports'
import type { Destination, Tap } from '@/lib/widget/frame/types'
import type {
  WidgetEvent,
  WidgetFrames,
  WidgetHostPort,
  WidgetSchedule,
} from '@/lib/widget/host'
import type { WidgetSize } from '@/lib/widget/layout/variants'

const POINT_OUT_MS = 2000

interface LauncherState {
  /** In a phone-sized window, whether the home screen is in front of the app. */
  isInFront: boolean
  wallpaper: WallpaperKey
  hasShortRows: boolean
  /** Both widgets are always placed, so "Add widget" only points one out. */
  pointedOut: WidgetSize | null
}

/** The page's home screen. It takes frames and sends events as the phone's module does. */
export class StandInLauncher implements WidgetHostPort, LauncherPort {
  readonly player = new FramePlayer()
  readonly state = createStore<LauncherState>(() => ({
    isInFront: false,
    wallpaper: 'dark',
    hasShortRows: false,
    pointedOut: null,
  }))
  private send?: (event: WidgetEvent) => Promise<void>
  private open?: (destination: Destination) => void
  private pollTimer?: ReturnType<typeof setTimeout>

  connect(send: (event: WidgetEvent) => Promise<void>, wifi: WifiPort): void {
    this.send = send
    const wake = (): void => this.sendIfVisible({ type: 'wake' })
    document.addEventListener('visibilitychange', wake)
    wifi.subscribe(wake)
    wake()
  }

  show(frames: WidgetFrames, schedule: WidgetSchedule): void {
    this.player.show(frames, schedule)
    this.planPoll(schedule)
  }

  schedule(schedule: WidgetSchedule): void {
    this.player.schedule(schedule)
    this.planPoll(schedule)
  }

  readonly tap = (tap: Tap): void => {
    if ('command' in tap) {
      void this.send?.({ type: 'tap', command: tap.command, at: Date.now() })
    } else {
      this.state.setState({ isInFront: false })
      this.open?.(tap.open)
    }
  }

  onOpen(listener: (destination: Destination) => void): () => void {
    this.open = listener
    return () => (this.open = undefined)
  }

  returnTo(): void {
    this.state.setState({ isInFront: true })
  }

  async requestPin(size: WidgetSize): Promise<boolean> {
    this.state.setState({ isInFront: true, pointedOut: size })
    setTimeout(() => this.state.setState({ pointedOut: null }), POINT_OUT_MS)
    return true
  }

  private planPoll({ nextPollAt, liveUpdates }: WidgetSchedule): void {
    clearTimeout(this.pollTimer)
    if (nextPollAt === null || !liveUpdates) return
    this.pollTimer = setTimeout(
      () => this.sendIfVisible({ type: 'poll' }),
      nextPollAt - Date.now(),
    )
  }

  /** A hidden tab stands for a screen that is off. */
  private sendIfVisible(event: WidgetEvent): void {
    if (!document.hidden) void this.send?.(event)
  }
}
