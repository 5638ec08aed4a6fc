import { expect, test } from 'vitest'
import { SMALL_PHONE } from '@/dev/Visit'
import { countOf, setUpApp } from '../support/browser'

const paintOf = (widget) =>
  widget.evaluate((root) => {
    const style = (id) =>
      getComputedStyle(root.querySelector(`[data-testid="${id}"]`))
    return {
      fill: style('fill').backgroundColor,
      fade: style('fill').opacity,
      play: style('play_square').backgroundColor,
      title: style('title').color,
    }
  })

test('each picker repaints its own part of every widget, and the look survives a restart', async () => {
  const visit = await setUpApp()
  await visit.goTo('Appearance')
  let expected = await paintOf(visit.medium)
  for (const [group, name, change] of [
    ['Background', 'Plum', { fill: 'rgb(85, 32, 106)' }],
    ['Accent', 'Lime', { play: 'rgb(163, 230, 53)' }],
    ['Controls', 'Ice', { title: 'rgb(196, 234, 255)' }],
  ]) {
    await visit.radio(group, name).click()
    expected = { ...expected, ...change }
    for (const widget of [
      visit.medium,
      visit.large,
      visit.app.getByTestId('appearance-preview'),
    ]) {
      expect(await paintOf(widget)).toEqual(expected)
    }
    expect(await visit.radio(group, name).isChecked()).toBe(true)
  }
  await visit.page.waitForFunction(() =>
    localStorage['tunesill.appearance'].includes('ice'),
  )
  await visit.load()
  await countOf(visit.medium.getByTestId('clock')).toBe(1)
  expect(await paintOf(visit.medium)).toEqual(expected)
})

test('on a small phone the preview stays in view, and follows the slider as it moves', async () => {
  const visit = await setUpApp({ viewport: SMALL_PHONE })
  const preview = visit.app.getByTestId('appearance-preview')
  await visit.goTo('Appearance')
  await visit.radio('Preview size', 'Large').click()
  const place = await preview.boundingBox()

  const slider = visit.app.getByRole('slider', { name: 'Transparency' })
  await slider.hover({ position: { x: 4, y: 24 } })
  const track = await slider.boundingBox()
  await visit.page.mouse.down()
  await visit.page.mouse.move(track.x + track.width / 2, track.y + 24, {
    steps: 4,
  })
  await expect
    .poll(async () => Number((await paintOf(preview)).fade))
    .toBeCloseTo(0.5, 1)
  expect(await preview.boundingBox()).toEqual(place)
  expect(place.y + place.height).toBeLessThan(track.y)
})

test('a hard choice is honoured with an offer of Auto, and a reset can be undone', async () => {
  const visit = await setUpApp()
  const title = () =>
    expect.poll(async () => (await paintOf(visit.medium)).title)
  await visit.goTo('Appearance')
  await visit.radio('Controls', 'Navy').click()
  await title().toBe('rgb(20, 34, 79)')

  await visit.button('Reset appearance').click()
  await title().toBe('rgb(255, 255, 255)')
  await visit.button('Undo').click()
  await title().toBe('rgb(20, 34, 79)')

  await visit.button('Use Auto').click()
  await title().toBe('rgb(255, 255, 255)')
  await countOf(visit.app.getByText('hard to read')).toBe(0)
})

test('with reduced motion the equalizer stands still', async () => {
  const visit = await setUpApp({ reducedMotion: 'reduce' })
  const equalizer = visit.medium.getByTestId('equalizer')
  await visit.page.waitForTimeout(500)
  const before = await equalizer.innerHTML()
  await visit.page.waitForTimeout(300)
  expect(await equalizer.innerHTML()).toBe(before)
})
