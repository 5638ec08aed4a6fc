import type { Frame, PartState } from '../frame/types'
import type { Part } from '../layout/parts'
import { androidColour, LINKS, resourceName } from './names'

/** One call on a RemoteViews. Binder.kt has a line for each kind, and decides nothing. */
export type Operation = [
  view: string,
  kind:
    | 'int'
    | 'float'
    | 'boolean'
    | 'text'
    | 'colour'
    | 'tint'
    | 'drawable'
    | 'picture'
    | 'command'
    | 'link',
  setter: string,
  value:
    | string
    | number
    | boolean
    | { uri: string; grey: boolean; pixels: number }
    | null,
]

const VISIBLE = 0
const GONE = 8
/** Far more than a line shows. Android refuses an update that is too large. */
const MAX_TEXT = 500

const TINT_SETTERS: Partial<Record<Part['kind'], string>> = {
  drawing: 'setImageTintList',
  bar: 'setProgressTintList',
  loop: 'setIndeterminateTintList',
}

export function operationsOf(
  frame: Frame,
  parts: Map<string, Part>,
): Operation[] {
  const operations: Operation[] = []
  for (const id in frame) {
    const [part, state] = [parts.get(id), frame[id]]
    if (part && state) addOperations(operations, resourceName(id), part, state)
  }
  return operations
}

function addOperations(
  list: Operation[],
  view: string,
  part: Part,
  state: PartState,
): void {
  const {
    visible,
    alpha,
    text,
    tint,
    plate,
    glyph,
    picture,
    value,
    label,
    selected,
    tap,
  } = state
  if (visible !== undefined)
    list.push([view, 'int', 'setVisibility', visible ? VISIBLE : GONE])
  if (alpha !== undefined) list.push([view, 'float', 'setAlpha', alpha])
  if (text !== undefined)
    list.push([view, 'text', 'setText', text.slice(0, MAX_TEXT)])
  if (value !== undefined) list.push([view, 'int', 'setProgress', value])
  if (glyph)
    list.push([view, 'drawable', 'setImageResource', resourceName(glyph)])
  if (tint) {
    const setter = TINT_SETTERS[part.kind]
    list.push([
      view,
      setter ? 'tint' : 'colour',
      setter ?? 'setTextColor',
      androidColour(tint),
    ])
  }
  if (plate) {
    const setter =
      part.kind === 'bar'
        ? 'setProgressBackgroundTintList'
        : 'setBackgroundTintList'
    list.push([view, 'tint', setter, androidColour(plate)])
  }
  if (picture !== undefined && part.kind === 'picture') {
    list.push([
      view,
      'picture',
      'setImageBitmap',
      picture && { ...picture, pixels: part.pixels },
    ])
  }
  if (label !== undefined)
    list.push([view, 'text', 'setContentDescription', label.slice(0, MAX_TEXT)])
  if (selected !== undefined)
    list.push([view, 'text', 'setStateDescription', selected ? 'Selected' : ''])
  if (tap !== undefined)
    list.push([view, 'boolean', 'setEnabled', tap !== null])
  if (tap) {
    list.push(
      'open' in tap
        ? [view, 'link', 'onClick', LINKS[tap.open]]
        : [view, 'command', 'onClick', JSON.stringify(tap.command)],
    )
  }
}
