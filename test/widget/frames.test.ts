import { expect, test } from 'vitest'
import { formatClock } from '@/lib/widget/frame/clock'
import { patched } from '@/lib/widget/frame/frameAt'
import { framesOf } from '@/lib/widget/frame/framesOf'
import { cardLayout } from '@/lib/widget/layout/card'
import { flatten } from '@/lib/widget/layout/parts'
import { variantsOf } from '@/lib/widget/layout/variants'
import { EVERY_STATE, PLAYING } from '../support/snapshots'

const shapeOf = (frame) =>
  Object.entries(frame)
    .flatMap(([id, part]) => Object.keys(part).map((key) => `${id}.${key}`))
    .sort()
const previewOf = ({ previews }, type) =>
  previews.find(({ command }) => command.type === type).patch

test('every state sets the same properties, of exactly the layout’s parts', () => {
  const { frame } = framesOf(PLAYING, 0)
  const parts = variantsOf('large').flatMap((variant) =>
    flatten(cardLayout(variant)),
  )
  expect(new Set(Object.keys(frame))).toEqual(
    new Set(parts.flatMap(({ id }) => id ?? [])),
  )
  for (const state of EVERY_STATE)
    expect(shapeOf(framesOf(state, 0).frame)).toEqual(shapeOf(frame))
  for (const { id } of parts.filter(({ tappable }) => tappable))
    expect(frame[id].label, id).toBeTruthy()
})

test('at rest nothing moves or waits, and there is a way to refresh', () => {
  for (const state of EVERY_STATE.filter(({ playback }) => playback)) {
    const { frame, resting } = framesOf(state, 0)
    const rested = patched(frame, resting)
    expect(
      [rested.equalizer, rested.pin1_spin, rested.pin1_error].map(
        ({ visible }) => visible,
      ),
    ).toEqual([false, false, false])
    expect(rested.timeline.visible).toBe(state.presence === 'away')
    expect(rested.subtitle.text).not.toBe('Starting…')
    expect(
      [rested.refresh, rested.action].some(
        ({ visible, tap }) => visible && tap,
      ),
    ).toBe(true)
  }
})

test('only the title and the clear art open Home', () => {
  const parts = Object.entries(framesOf(PLAYING, 0).frame)
  expect(
    parts.filter(([, { tap }]) => tap?.open === 'home').map(([id]) => id),
  ).toEqual(['art', 'words'])
})

test('a toggle can be previewed back and forth before JavaScript starts', () => {
  const frames = framesOf(PLAYING, 0)
  expect(previewOf(frames, 'pause')).toMatchObject({
    play_icon: { glyph: 'play' },
    play: { tap: { command: { type: 'play' } } },
  })
  expect(previewOf(frames, 'play')).toMatchObject({
    play_icon: { glyph: 'pause' },
    play: { tap: { command: { type: 'pause' } } },
  })
  expect(previewOf(frames, 'startPin')).toMatchObject({
    pin0_spin: { visible: true },
  })
})

test.each([
  [0, 5, 10],
  [32, 5, 25],
  [33, 5, 40],
  [100, 5, 80],
  [100, 3, 40],
])(
  'at volume %i, with %i presets, %i is highlighted',
  (volume, presetCount, level) => {
    const state = {
      ...PLAYING,
      playback: { ...PLAYING.playback, volume },
      volumeConfig: { ...PLAYING.volumeConfig, presetCount },
    }
    const selected = Object.values(framesOf(state, 0).frame).filter(
      (part) => part.selected,
    )
    expect(selected.map(({ label }) => label)).toEqual([`Volume ${level}`])
  },
)

test('the countdown stops at 0:00, and is frozen unless playing', () => {
  const clock = (transport, now) =>
    framesOf({ ...PLAYING, playback: { ...PLAYING.playback, transport } }, now)
      .frame.clock.text
  expect([
    clock('PLAYING', 0),
    clock('PLAYING', 5000),
    clock('PLAYING', 999_000),
    clock('PAUSED', 5000),
  ]).toEqual(['2:30', '2:25', '0:00', '2:30'])
  expect([59, 761, 3600, 36_005].map(formatClock)).toEqual([
    '0:59',
    '12:41',
    '1:00:00',
    '10:00:05',
  ])
})
