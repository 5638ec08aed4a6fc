import type { Controller } from '@/lib/control/Controller'
import { createController } from '@/lib/control/createController'
import type { Ports } from '@/lib/ports'
import { connectWidget } from '@/lib/widget/connectWidget'
import type { WidgetEvent } from '@/lib/widget/host'

export interface Tunesill {
  controller: Controller
  ports: Ports
  /** Resolves when the event's work is done, and never rejects. */
  handleWidgetEvent(event: WidgetEvent): Promise<void>
}

/** The whole product except its screens. The app and the widget share one. */
export function createTunesill(ports: Ports): Tunesill {
  const controller = createController(ports)
  const handleWidgetEvent = connectWidget(controller, ports.widgetHost)
  return { controller, ports, handleWidgetEvent }
}
