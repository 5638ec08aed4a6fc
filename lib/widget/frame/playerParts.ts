import { stopsInstead } from '@/lib/control/commands/changes'
import { isActive } from '@/lib/control/progress'
import { withOthers } from '@/lib/stores/selectors'
import { isCutOff } from '../snapshot'
import { button, roundButton, tapFor, type Scene } from './buttons'
import type { Frame, Tap } from './types'
import { chipText, wordingOf } from './wording'

const OPEN_HOME: Tap = { open: 'home' }
const PLAY_LABELS = { play: 'Play', pause: 'Pause', stop: 'Stop' }

export const STILL_EQUALIZER: Frame = {
  equalizer: { visible: false },
  equalizer_still: { visible: true },
}

export function headerParts(scene: Scene): Frame {
  const { room, playback, live, presence } = scene
  const { accent, controls, plates } = scene.colours
  const ink = { tint: controls.main }
  const isMoving = live && playback?.transport === 'PLAYING'
  const isStale = presence === 'away' || (playback !== null && !live)
  return {
    room: room
      ? {
          label: `Room: ${withOthers(room.name, room.others)}`,
          tap: { open: 'rooms' },
        }
      : { label: 'Tunesill', tap: OPEN_HOME },
    room_plate: { plate: plates.chip },
    room_icon: ink,
    room_text: { ...ink, text: chipText(scene) },
    room_chevron: { ...ink, visible: room !== null },
    art: { label: 'Open Tunesill', tap: OPEN_HOME },
    equalizer_plate: { visible: room !== null, plate: accent.plate },
    equalizer: { visible: isMoving, tint: accent.main },
    equalizer_still: { visible: !isMoving, tint: accent.main },
    // With live updates off, nothing else would bring a stale widget back.
    ...roundButton(scene, 'refresh', plates.button, {
      visible: isStale && !isCutOff(scene),
      label: 'Refresh',
      tap: tapFor(scene, { type: 'retry' }),
    }),
  }
}

export function mainParts(scene: Scene): Frame {
  const { title, subtitle, status } = wordingOf(scene)
  const { controls, plates } = scene.colours
  const offers = scene.playback?.offers
  const skip = (type: 'previous' | 'next', label: string): Frame => {
    const tap = tapFor(scene, offers?.[type] === true && { type })
    return roundButton(scene, type, plates.button, button(scene, label, tap))
  }
  return {
    words: {
      label: [title, subtitle].filter(Boolean).join(', '),
      tap: OPEN_HOME,
    },
    words_plate: { plate: plates.text },
    title: { text: title, tint: controls.main },
    subtitle: { visible: subtitle !== '', text: subtitle, tint: controls.main },
    line: { text: status ?? title, tint: controls.main },
    ...skip('previous', 'Previous track'),
    ...playParts(scene),
    ...skip('next', 'Next track'),
    ...actionParts(scene),
  }
}

export function playParts(scene: Scene): Frame {
  const { playback, pinStart, presence } = scene
  const { main, edge, glyph } = scene.colours.accent
  // Pause is how a slow start is cancelled.
  const isStarting = pinStart !== null && pinStart.phase !== 'failed'
  const isPlaying =
    playback !== null && presence !== 'away' && isActive(playback)
  const halts = isStarting || isPlaying
  const halt =
    isPlaying && !isStarting && stopsInstead(playback) ? 'stop' : 'pause'
  const face = halts ? halt : 'play'
  const isOffered = isStarting || playback?.offers[face] === true
  const tap = tapFor(scene, isOffered && { type: halts ? 'pause' : 'play' })
  return {
    play: button(scene, PLAY_LABELS[face], tap),
    play_round_edge: { visible: !halts, plate: edge },
    play_round: { plate: main },
    play_square_edge: { visible: halts, plate: edge },
    play_square: { plate: main },
    play_icon: { glyph: face, tint: glyph },
  }
}

/** Retry, or Set up, in place of the transport buttons. */
function actionParts(scene: Scene): Frame {
  const { main, edge, glyph } = scene.colours.accent
  const isShown = !scene.room || isCutOff(scene)
  const text = scene.room ? 'Retry' : 'Set up'
  const retry = tapFor(
    scene,
    scene.presence !== 'retrying' && { type: 'retry' },
  )
  return {
    transport: { visible: !isShown },
    action: {
      visible: isShown,
      ...button(scene, text, scene.room ? retry : OPEN_HOME),
    },
    action_edge: { plate: edge },
    action_plate: { plate: main },
    action_icon: { glyph: scene.room ? 'retry' : 'search', tint: glyph },
    action_text: { text, tint: glyph },
  }
}
