import { isCutOff } from '../snapshot'
import { pictureOf, type Scene } from './buttons'
import type { Frame } from './types'

export function fillParts(scene: Scene): Frame {
  const { from, to, alpha, veilAlpha, placeholder } = scene.colours.fill
  const cover = pictureOf(
    scene,
    isCutOff(scene) ? null : scene.playback?.artUrl,
  )
  return {
    fill: { plate: from, alpha },
    fill_ramp: { tint: to },
    cover,
    veil: { visible: cover.visible, alpha: veilAlpha },
    veil_left: { plate: from },
    veil_right: { tint: from },
    veil_upper: { tint: to },
    veil_lower: { plate: to },
    placeholder: { visible: !cover.visible, tint: placeholder },
  }
}
