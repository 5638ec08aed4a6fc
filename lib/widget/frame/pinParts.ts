import { MAX_PINS } from '@/constants/limits'
import { button, pictureOf, tapFor, type Scene } from './buttons'
import type { Frame } from './types'

/** Darkens the art, so that the turning light shows on a pale cover too. */
const SPINNING_ART_ALPHA = 0.55

export function spinningPatch(id: string): Frame {
  return {
    [`${id}_spin`]: { visible: true },
    [`${id}_art`]: { alpha: SPINNING_ART_ALPHA },
  }
}

export function pinParts(scene: Scene): Frame {
  const { pins, pinStart, room } = scene
  const { controls, plates, disc } = scene.colours
  const frame: Frame = {
    add_pins: {
      visible: pins.length === 0,
      ...button(scene, 'Pin favorites', room && { open: 'favorites' }),
    },
    add_pins_plate: { plate: plates.pill },
    add_pins_icon: { tint: controls.main },
    add_pins_text: { text: 'Pin favorites', tint: controls.main },
  }
  for (let index = 0; index < MAX_PINS; index++) {
    const id = `pin${index}`
    const pin = pins[index]
    const phase = pinStart?.pinId === pin?.id ? pinStart?.phase : undefined
    const tap = tapFor(
      scene,
      pin !== undefined && { type: 'startPin', pinId: pin.id },
    )
    frame[id] = {
      visible: pin !== undefined,
      ...button(scene, `Play ${pin?.title ?? ''}`, tap),
    }
    frame[`${id}_disc`] = { plate: disc.vinyl }
    frame[`${id}_grooves`] = { tint: disc.grooves }
    frame[`${id}_art`] = {
      ...pictureOf(scene, pin?.artUrl),
      alpha: phase === 'spinning' ? SPINNING_ART_ALPHA : 1,
    }
    frame[`${id}_spin`] = { visible: phase === 'spinning', tint: disc.sheen }
    frame[`${id}_rim`] = { tint: disc.grooves }
    frame[`${id}_hole`] = { plate: disc.vinyl }
    frame[`${id}_error`] = { visible: phase === 'failed', plate: disc.error }
    frame[`${id}_alert`] = { tint: disc.sheen }
    frame[`${id}_plate`] = { plate: plates.text }
    frame[`${id}_text`] = { text: pin?.title ?? '', tint: controls.main }
  }
  return frame
}
