import type { RoomCommand } from '@/lib/control/Controller'
import type { GlyphName } from '../layout/drawings'

export type Destination = 'home' | 'rooms' | 'favorites'

export type Tap = { open: Destination } | { command: RoomCommand }

export interface PartState {
  visible?: boolean
  text?: string
  /** The colour of a text, drawing or bar: #RRGGBB or #RRGGBBAA. */
  tint?: string
  /** The colour of a part's rounded ground, or of a bar's track. */
  plate?: string
  /** 0 to 1, for the part and all inside it. */
  alpha?: number
  glyph?: GlyphName
  picture?: { uri: string; grey: boolean } | null
  /** A bar's fill, from 0 to `BAR_FULL`. */
  value?: number
  /** Spoken. A part that has a label and no tap is a disabled button. */
  label?: string
  selected?: boolean
  tap?: Tap | null
}

export const BAR_FULL = 1000

/**
 * What each part of the layout shows, by part id. Launchers reuse views, so a
 * full frame sets the same properties in every state.
 */
export type Frame = Record<string, PartState>
