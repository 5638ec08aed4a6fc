import { keysOf } from '@/lib/keysOf'
import type { WidgetFrames, WidgetHostPort, WidgetSchedule } from '../host'
import { cardLayout } from '../layout/card'
import { flatten, type Part } from '../layout/parts'
import { variantsOf, WIDGET_SIZES } from '../layout/variants'
import { layoutName, resourceName } from './names'
import { operationsOf } from './operations'

/** The Kotlin side, which takes JSON. */
export interface NativeWidgets {
  show(display: string, schedule: string): void
  schedule(schedule: string): void
}

const VARIANTS = keysOf(WIDGET_SIZES)
  .flatMap((size) => variantsOf(size))
  .map((variant) => {
    const named = flatten(cardLayout(variant)).flatMap(
      (part): [string, Part][] => (part.id ? [[part.id, part]] : []),
    )
    return { variant, parts: new Map(named) }
  })

const PARTS = new Map(VARIANTS.flatMap(({ parts }) => [...parts]))

const LAYOUTS = VARIANTS.map(({ variant, parts }) => ({
  ...variant,
  name: layoutName(variant),
  lacks: [...PARTS.keys()].filter((id) => !parts.has(id)).map(resourceName),
}))

/** Turns frames into the calls that Kotlin makes on the launcher's views. */
export class AndroidWidgetHost implements WidgetHostPort {
  constructor(private readonly native: NativeWidgets) {}

  show(
    { frame, resting, previews }: WidgetFrames,
    schedule: WidgetSchedule,
  ): void {
    const display = {
      layouts: LAYOUTS,
      frame: operationsOf(frame, PARTS),
      resting: operationsOf(resting, PARTS),
      previews: Object.fromEntries(
        previews.map(({ command, patch, lastsMs }) => [
          JSON.stringify(command),
          { operations: operationsOf(patch, PARTS), lastsMs },
        ]),
      ),
    }
    this.native.show(JSON.stringify(display), encodeSchedule(schedule))
  }

  schedule(schedule: WidgetSchedule): void {
    this.native.schedule(encodeSchedule(schedule))
  }
}

function encodeSchedule({ ticks, ...times }: WidgetSchedule): string {
  return JSON.stringify({
    ...times,
    ticks: ticks.map(({ at, patch }) => ({
      at,
      operations: operationsOf(patch, PARTS),
    })),
  })
}
