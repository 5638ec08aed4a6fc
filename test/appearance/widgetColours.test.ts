import { contrast, luminance } from 'colorizr'
import equal from 'fast-deep-equal'
import { expect, test } from 'vitest'
import { isHardToRead } from '@/lib/appearance/controlsColour'
import { ACCENTS, BACKGROUNDS, CONTROLS } from '@/lib/appearance/palettes'
import { widgetColours } from '@/lib/appearance/widgetColours'
import { framesOf } from '@/lib/widget/frame/framesOf'
import { PLAYING } from '../support/snapshots'

const CHOICES = Object.keys(BACKGROUNDS).flatMap((background) =>
  Object.keys(ACCENTS).flatMap((accent) =>
    ['auto', ...Object.keys(CONTROLS)].map((controls) => ({
      background,
      accent,
      controls,
    })),
  ),
)
const frameFor = (appearance) => framesOf({ ...PLAYING, appearance }, 0).frame

test.each([0, 59, 60, 100])(
  'all 1,100 choices hold at transparency %i',
  (transparency) => {
    expect(CHOICES).toHaveLength(1100)
    for (const choice of CHOICES) {
      const appearance = { ...choice, transparency }
      const frame = frameFor(appearance)
      const isLightCard =
        ['white', 'brandYellow'].includes(choice.background) &&
        transparency < 60
      const ink =
        CONTROLS[choice.controls]?.colour ??
        (isLightCard ? '#111315' : '#FFFFFF')
      const accent = ACCENTS[choice.accent].colour
      const { from } = BACKGROUNDS[choice.background]

      const rules = {
        fill:
          frame.fill.plate === from &&
          frame.fill.alpha === 1 - transparency / 100,
        onlyTheFillFades: Object.entries(frame).every(
          ([id, { alpha = 1 }]) =>
            alpha === 1 || /^(fill|veil|quieter|louder)$/.test(id),
        ),
        accent:
          frame.play_square.plate === accent && frame.equalizer.tint === accent,
        glyph: contrast(frame.play_icon.tint, accent) >= 4.5,
        edge:
          transparency > 0 || contrast(frame.play_square_edge.plate, from) >= 2,
        controls: [
          'title',
          'subtitle',
          'clock',
          'progress',
          'room_text',
          'previous_icon',
          'next_icon',
        ].every((id) => frame[id].tint === ink),
        volume:
          frame.bar0_plate.plate === ink &&
          contrast(frame.preset1_text.tint, frame.preset1_plate.plate) >= 4.5,
        autoIsNeverHard:
          choice.controls !== 'auto' || !isHardToRead(appearance),
        validColours: Object.values(frame)
          .flatMap(({ tint, plate }) => [tint, plate])
          .every((colour) => !colour || /^#([\da-f]{2}){3,4}$/i.test(colour)),
      }
      expect(
        Object.keys(rules).filter((rule) => !rules[rule]),
        JSON.stringify(appearance),
      ).toEqual([])
    }
  },
)

test('each picker changes its own parts and no others', () => {
  const base = {
    background: 'slate',
    accent: 'amber',
    controls: 'ice',
    transparency: 20,
  }
  const changedBy = (change) => {
    const [before, after] = [frameFor(base), frameFor({ ...base, ...change })]
    return Object.keys(before).filter((id) => !equal(before[id], after[id]))
  }
  const FILL = /^(fill|veil|placeholder)/
  const ACCENT = /^(play_|equalizer|action_)/
  const unless = (ids, pattern) => ids.filter((id) => !pattern.test(id))

  for (const accent of Object.keys(ACCENTS))
    expect(unless(changedBy({ accent }), ACCENT)).toEqual([])
  for (const controls of Object.keys(CONTROLS)) {
    expect(
      changedBy({ controls }).filter((id) => FILL.test(id) || ACCENT.test(id)),
    ).toEqual([])
  }
  // What lies directly behind a control is made of the palette too.
  for (const background of Object.keys(BACKGROUNDS)) {
    expect(
      unless(
        unless(changedBy({ background }), FILL),
        /_plate$|_edge$|^timeline$/,
      ),
    ).toEqual([])
  }
})

test('every palette is clear of the range where Auto would be ambiguous, and leaves its cover visible', () => {
  for (const [background, { from, to }] of Object.entries(BACKGROUNDS)) {
    for (const end of [from, to])
      expect(luminance(end) < 0.18 || luminance(end) > 0.5, end).toBe(true)
    expect(
      widgetColours({ ...PLAYING.appearance, background }).fill.veilAlpha,
    ).toBeLessThan(0.85)
  }
})
