import type { WidgetColours } from '@/lib/appearance/widgetColours'
import type { RoomAction } from '@/lib/control/Controller'
import { takesCommands, type WidgetSnapshot } from '../snapshot'
import type { Frame, PartState, Tap } from './types'

/** A snapshot at one moment, with its colours worked out. */
export type Scene = WidgetSnapshot & { colours: WidgetColours; now: number }

/** A tap for the room that the scene shows, or null where it cannot be sent. */
export function tapFor(scene: Scene, action: RoomAction | false): Tap | null {
  if (!scene.room || !action) return null
  const isAllowed = action.type === 'retry' || takesCommands(scene)
  return isAllowed ? { command: { ...action, roomId: scene.room.id } } : null
}

export function button(
  scene: Scene,
  label: string,
  tap: Tap | null,
): PartState {
  return { label, tap, alpha: tap ? 1 : scene.colours.dimmed }
}

export function roundButton(
  scene: Scene,
  id: string,
  plate: string,
  tile: PartState,
): Frame {
  return {
    [id]: tile,
    [`${id}_plate`]: { plate },
    [`${id}_icon`]: { tint: scene.colours.controls.main },
  }
}

export function pictureOf(
  scene: Scene,
  artUrl: string | null | undefined,
): PartState {
  const uri = artUrl ? scene.art[artUrl] : undefined
  const grey = scene.presence === 'away'
  return { visible: Boolean(uri), picture: uri ? { uri, grey } : null }
}
