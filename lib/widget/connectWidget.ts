import type { Controller } from '@/lib/control/Controller'
import type { WidgetEvent, WidgetHostPort } from './host'
import { WidgetFeed } from './WidgetFeed'

/** By then the user has given up on a tap, and would be startled to have it obeyed. */
const TAP_LIFETIME_MS = 20_000

/** Keeps the launcher's widgets drawn, and returns the one handler for their events. */
export function connectWidget(
  controller: Controller,
  host: WidgetHostPort,
): (event: WidgetEvent) => Promise<void> {
  const { store } = controller
  const feed = new WidgetFeed(host, (state) => state.liveUpdates)
  let isQueued = false

  function publishSoon(): void {
    if (isQueued) return
    isQueued = true
    queueMicrotask(() => {
      isQueued = false
      feed.publish(store.getState())
    })
  }
  // Loading is no news to the host, and a frame then would wipe the preview of the tap that woke us.
  store.subscribe((_state, before) => before.loaded && publishSoon())

  async function act(event: WidgetEvent): Promise<void> {
    switch (event.type) {
      case 'tap':
        if (Date.now() - event.at > TAP_LIFETIME_MS) return
        return controller.send(event.command)
      case 'poll':
        return controller.pollIfDue()
      case 'wake':
        // A widget that was just placed may have no frame yet.
        feed.invalidate()
        return controller.wake()
      case 'stopLiveUpdates':
        await controller.ready
        return controller.settings.setLiveUpdates(false)
    }
  }

  return async (event) => {
    await act(event)
    // A new process may know something that no change has announced, such as being away.
    publishSoon()
    // Timers stop when the background task ends, so it stays open for all that the event began.
    await controller.idle()
  }
}
