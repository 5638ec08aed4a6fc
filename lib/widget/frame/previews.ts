import { DISC_SPIN_MS } from '@/constants/timing'
import { transportChange, volumeChange } from '@/lib/control/commands/changes'
import type { RoomCommand } from '@/lib/control/Controller'
import type { WidgetFrames } from '../host'
import type { Scene } from './buttons'
import { spinningPatch } from './pinParts'
import { playParts, STILL_EQUALIZER } from './playerParts'
import type { Frame } from './types'
import { levelPatch, muteParts } from './volumeParts'

/** Longer than a cold start. If no frame has come by then, none will. */
const PREVIEW_MS = 5000

/** The expected look after each tap that a frame offers, and after a toggle's second tap. */
export function previewsOf(
  scene: Scene,
  frame: Frame,
): WidgetFrames['previews'] {
  const previews: WidgetFrames['previews'] = []
  const add = (id: string, parts: Frame): Frame | undefined => {
    const tap = parts[id]?.tap
    if (!tap || !('command' in tap)) return undefined
    const { command } = tap
    const patch = patchFor(scene, id, command)
    const lastsMs = command.type === 'startPin' ? DISC_SPIN_MS : PREVIEW_MS
    previews.push({ command, patch, lastsMs })
    return patch
  }
  for (const id in frame) {
    const toggled = frame[id]?.visible !== false && add(id, frame)
    if (toggled) add(id, toggled)
  }
  return previews
}

function patchFor(scene: Scene, id: string, command: RoomCommand): Frame {
  const { playback, colours } = scene
  if (command.type === 'retry' || !playback) {
    return { [id]: { alpha: colours.dimmed } }
  }
  switch (command.type) {
    case 'play':
    case 'pause': {
      const after = transportChange(command.type, playback.fetchedAt).apply(
        playback,
      )
      return {
        ...playParts({ ...scene, playback: after, pinStart: null }),
        ...STILL_EQUALIZER,
      }
    }
    case 'next':
    case 'previous':
      return {
        progress: { value: 0 },
        [`${id}_plate`]: { plate: colours.controls.track },
      }
    case 'startPin':
      return spinningPatch(id)
    case 'setMute':
      return muteParts(scene, command.muted)
    default:
      return levelPatch(scene, volumeChange(command).apply(playback).volume)
  }
}
