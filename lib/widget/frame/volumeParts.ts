import { MAX_VOLUME } from '@/constants/limits'
import { MESSAGES } from '@/constants/messages'
import { VOLUME_BARS } from '../layout/metrics'
import { takesCommands } from '../snapshot'
import { button, roundButton, tapFor, type Scene } from './buttons'
import type { Frame } from './types'

const STEP = 2
const LEVELS_PER_BAR = MAX_VOLUME / VOLUME_BARS

export function volumeParts(scene: Scene): Frame {
  const { playback, volumeConfig, colours } = scene
  const { controls, plates } = colours
  const isFixed = playback?.volumeFixed === true
  const hasPresets = !isFixed && volumeConfig.mode === 'PRESETS'
  const hasSlider = !isFixed && volumeConfig.mode === 'SLIDER'
  const alpha = takesCommands(scene) ? 1 : colours.dimmed
  const step = (id: string, label: string, by: number): Frame => {
    const tap = tapFor(scene, hasSlider && { type: 'stepVolume', by })
    return roundButton(scene, id, plates.pill, button(scene, label, tap))
  }

  const frame: Frame = {
    ...muteParts(scene, playback?.muted === true),
    presets: { visible: hasPresets },
    slider: { visible: hasSlider },
    fixed: { visible: isFixed, alpha },
    fixed_plate: { plate: plates.pill },
    fixed_text: { text: MESSAGES.volumeFixed, tint: controls.main },
    ...step('quieter', 'Volume down', -STEP),
    ...step('louder', 'Volume up', STEP),
    bars: { alpha },
    bars_plate: { plate: plates.text },
    level: { text: `${playback?.volume ?? ''}`, tint: controls.main },
    ...presetFaces(scene, audibleLevel(scene)),
    ...barFaces(scene, audibleLevel(scene) ?? 0),
  }
  const nearest = nearestPreset(scene, audibleLevel(scene))
  volumeConfig.presetLevels.forEach((level, index) => {
    const visible = index < volumeConfig.presetCount
    const tap = tapFor(
      scene,
      hasPresets && visible && { type: 'setVolume', level },
    )
    const selected = index === nearest
    frame[`preset${index}`] = {
      visible,
      selected,
      ...button(scene, `Volume ${level}`, tap),
    }
  })
  for (let index = 0; index < VOLUME_BARS; index++) {
    const level = (index + 1) * LEVELS_PER_BAR
    const tap = tapFor(scene, hasSlider && { type: 'volumeBar', level })
    frame[`bar${index}`] = { label: `Volume ${level}`, tap }
  }
  return frame
}

export function muteParts(scene: Scene, muted: boolean): Frame {
  const { controls, plates } = scene.colours
  const tap = tapFor(scene, { type: 'setMute', muted: !muted })
  return {
    mute: button(scene, muted ? 'Unmute' : 'Mute', tap),
    mute_plate: { plate: muted ? controls.main : plates.text },
    mute_icon: {
      glyph: muted ? 'muted' : 'volume',
      tint: muted ? controls.onMain : controls.main,
    },
  }
}

/** The least that must be repainted to show a newly chosen level. */
export function levelPatch(scene: Scene, level: number): Frame {
  const unmuted = scene.playback?.muted ? muteParts(scene, false) : {}
  if (scene.volumeConfig.mode === 'PRESETS') {
    return { ...unmuted, ...presetFaces(scene, level) }
  }
  const lit = [litBars(audibleLevel(scene) ?? 0), litBars(level)]
  return {
    ...unmuted,
    ...barFaces(scene, level, Math.min(...lit), Math.max(...lit)),
    level: { text: `${level}` },
  }
}

function audibleLevel({ playback }: Scene): number | null {
  return playback && !playback.muted ? playback.volume : null
}

function nearestPreset({ volumeConfig }: Scene, volume: number | null): number {
  if (volume === null) return -1
  const distances = volumeConfig.presetLevels
    .slice(0, volumeConfig.presetCount)
    .map((level) => Math.abs(level - volume))
  return distances.indexOf(Math.min(...distances))
}

function presetFaces(scene: Scene, volume: number | null): Frame {
  const { controls, plates } = scene.colours
  const nearest = nearestPreset(scene, volume)
  const frame: Frame = {}
  scene.volumeConfig.presetLevels.forEach((level, index) => {
    const isNearest = index === nearest
    frame[`preset${index}_plate`] = {
      plate: isNearest ? controls.main : plates.pill,
    }
    frame[`preset${index}_text`] = {
      text: `${level}`,
      tint: isNearest ? controls.onMain : controls.main,
    }
  })
  return frame
}

function litBars(volume: number): number {
  return Math.ceil(volume / LEVELS_PER_BAR)
}

function barFaces(
  scene: Scene,
  volume: number,
  from = 0,
  to = VOLUME_BARS,
): Frame {
  const { main, track } = scene.colours.controls
  const frame: Frame = {}
  for (let index = from; index < to; index++) {
    frame[`bar${index}_plate`] = {
      plate: index < litBars(volume) ? main : track,
    }
  }
  return frame
}
