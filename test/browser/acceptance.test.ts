import { expect, test } from 'vitest'
import { furnishPlainHouse } from '@/dev/house/furnish'
import {
  countOf,
  expectToMove,
  FIVE_PINS,
  freshInstall,
  setUpApp,
  storedKeys,
  textOf,
  timeUntil,
} from '../support/browser'
import { contrast, measureContrast, pixelsOf } from '../support/pixels'

const inMedium = (id) => `[data-testid="widget-medium"] [data-testid="${id}"]`

test('1. First-launch discovery', async () => {
  const visit = await freshInstall({
    furnish: (house) => furnishPlainHouse(house, 2, 0),
  })
  await Promise.all(
    ['Room 1', 'Room 2'].map((name) =>
      visit.button(name).waitFor({ timeout: 8000 }),
    ),
  )
  await visit.button('Room 1').click()
  await textOf(visit.app.getByTestId('home-preview')).toMatch(
    /Room 1.*Slow Light.*Harbour Lanterns/,
  )
})

test('2. Not on Wi-Fi', async () => {
  const visit = await freshInstall()
  await visit.flip('Wi-Fi')
  await visit.load()
  await countOf(
    visit.app.getByText('Connect to the Wi-Fi your speakers use'),
  ).toBe(1)
  await visit.button('Retry').click()
  await countOf(visit.button('Kitchen')).toBe(0)
  expect(await storedKeys(visit)).toEqual([])
})

test('3. Play/pause from the widget', async () => {
  const visit = await setUpApp({ room: 'Study' })
  await countOf(visit.medium.getByTestId('equalizer')).toBe(0)
  expect(
    await timeUntil(visit.button('Play', visit.medium), inMedium('equalizer')),
  ).toBeLessThan(2000)
  expect(visit.house.room('Study').deck.now().state).toBe('PLAYING')
  await expectToMove(visit.medium.getByTestId('equalizer'))
})

test('4. Favorites limit', async () => {
  const visit = await setUpApp({ pins: FIVE_PINS })
  expect(await visit.button('Pin Far Ridge').isDisabled()).toBe(true)
  expect(
    await visit.app.getByText('Remove one to add another (max 5)').isVisible(),
  ).toBe(true)
})

test('5. One-tap favorite', async () => {
  const visit = await setUpApp({
    pins: ['Morning Radio', 'Dinner Jazz'],
    viewport: { width: 390, height: 844 },
  })
  await visit.button('Show the home screen').click()
  visit.lan.faults.push({ action: 'AddURIToQueue', lagMs: 1400 })

  await visit.large.getByTestId('pin1').click()
  await expectToMove(visit.large.getByTestId('pin1_spin'))
  await textOf(visit.large.getByTestId('title')).toBe('Second Helping')
  expect(visit.house.room('Kitchen').deck.now()).toMatchObject({
    state: 'PLAYING',
    track: { album: 'Table for Six' },
  })
  expect(await visit.app.isVisible()).toBe(false)
})

test('6. Medium widget layout', async () => {
  const visit = await setUpApp({ pins: ['Dinner Jazz'] })
  await countOf(visit.button('Play Dinner Jazz', visit.large)).toBe(1)
  await countOf(visit.medium.locator('[data-testid*="pin"]')).toBe(0)
  await countOf(visit.button('Volume 40', visit.medium)).toBe(1)
})

test('7. Countdown', async () => {
  const visit = await freshInstall()
  const { deck } = visit.house.room('Kitchen')
  deck.pause()
  deck.seekTime(30)
  await visit.setUp()
  await textOf(visit.medium.getByTestId('clock')).toBe('2:30')

  const watching = visit.medium.getByTestId('timeline').evaluate(
    (timeline) =>
      new Promise((resolve) => {
        const steps = []
        const look = () => {
          const bar = timeline
            .querySelectorAll('rect')[1]
            .getBoundingClientRect().width
          if (timeline.textContent !== steps.at(-1)?.clock)
            steps.push({
              clock: timeline.textContent,
              bar,
              at: performance.now(),
            })
          if (steps.length === 6) resolve(steps)
        }
        look()
        new MutationObserver(look).observe(timeline, {
          subtree: true,
          characterData: true,
          childList: true,
        })
      }),
  )
  await visit.button('Play', visit.medium).click()
  const steps = await watching
  expect(steps.map(({ clock }) => clock)).toEqual([
    '2:30',
    '2:29',
    '2:28',
    '2:27',
    '2:26',
    '2:25',
  ])
  steps
    .slice(1)
    .forEach(({ bar }, index) => expect(bar).toBeGreaterThan(steps[index].bar))
  expect(Math.round((steps[5].at - steps[1].at) / 1000)).toBe(4)
})

test('8. Presets', async () => {
  const visit = await setUpApp()
  const presets = visit.medium.getByRole('button', { name: /^Volume \d+$/ })
  await visit.button('Volume').click()
  await visit.button('Fewer buttons').click({ clickCount: 2 })
  await textOf(presets).toBe('10 | 25 | 40')

  await visit.button('More buttons').click({ clickCount: 2 })
  await countOf(presets).toBe(5)
  await presets.nth(4).click()
  await expect.poll(() => visit.house.room('Kitchen').volume).toBe(80)
  await textOf(visit.medium.locator('[aria-selected="true"]')).toBe('80')
})

test('9. Grouping', async () => {
  const visit = await setUpApp()
  visit.house.groupingLagMs = 1500
  await visit.button('Room: Kitchen', visit.medium).click()
  await visit.app.getByRole('checkbox', { name: 'Group Patio' }).click()
  await countOf(visit.app.getByText('Joining…')).toBe(1)

  const grouped = visit.app
    .getByTestId('room-row')
    .filter({ hasText: 'Kitchen + Patio' })
  await countOf(grouped.filter({ hasText: 'Playing · Slow Light' })).toBe(2)
  expect(visit.house.room('Patio').leader).toBe(visit.house.room('Kitchen'))
})

test('10. Transparency and Auto', async () => {
  const visit = await setUpApp()
  const { medium } = visit
  const emptySpots = [
    [5, 90],
    [178, 3],
    [300, 20],
    [180, 80],
    [352, 130],
  ]
  const wallpaper = await pixelsOf(
    medium,
    '[data-testid="widget-medium"] { opacity: 0 }',
  )
  await visit.goTo('Appearance')
  await visit.radio('Background', 'White').click()
  expect((await pixelsOf(medium))(5, 90)).not.toEqual(wallpaper(5, 90))

  await visit.slide('Transparency', 0, 1)
  await countOf(visit.app.getByText('100 %')).toBe(1)
  const pixel = await pixelsOf(medium)
  for (const spot of emptySpots)
    expect(pixel(...spot)).toEqual(wallpaper(...spot))

  const [card, play] = [
    await medium.boundingBox(),
    await medium.getByTestId('play_square').boundingBox(),
  ]
  const onPlay = [
    Math.round(play.x - card.x) + 5,
    Math.round(play.y - card.y) + 24,
  ]
  expect(pixel(...onPlay)).toEqual([0xff, 0xb2, 0x24])
  expect(contrast(pixel(...onPlay), wallpaper(...onPlay))).toBeGreaterThan(3)
  for (const { id, ratio } of await measureContrast(medium))
    expect(ratio, id).toBeGreaterThan(4.5)
})

test('11. Offline speaker', async () => {
  const visit = await setUpApp()
  await visit.flip('Unplug Kitchen')
  const next = visit.button('Next track', visit.medium)
  expect(await timeUntil(next, inMedium('title'), 'Room offline')).toBeLessThan(
    3000,
  )

  await visit.flip('Unplug Kitchen')
  await visit.button('Retry', visit.medium).click()
  await textOf(visit.medium.getByTestId('title')).toBe('Slow Light')
})

test('12. Forget all', async () => {
  const visit = await setUpApp({ pins: ['Dinner Jazz', 'Garden'] })
  await visit.goTo('Settings')
  await visit.button('Forget all speakers').click()
  await visit.button('Cancel').click()
  await countOf(visit.button('Cancel')).toBe(0)
  expect(await storedKeys(visit)).toContain('tunesill.pins')

  visit.lan.blocksMulticast = true
  await visit.button('Forget all speakers').click()
  await visit.button('Forget').click()
  await countOf(visit.app.getByText('Looking for speakers…')).toBe(1)
  await textOf(visit.large.getByTestId('title')).toBe('Tap to set up')
  await textOf(visit.large.or(visit.app)).not.toMatch(
    /Kitchen|Dinner Jazz|Garden/,
  )
  await expect.poll(() => storedKeys(visit)).toEqual([])
  await expect
    .poll(() =>
      visit.page.evaluate(
        async () => (await (await caches.open('art')).keys()).length,
      ),
    )
    .toBe(0)
})
