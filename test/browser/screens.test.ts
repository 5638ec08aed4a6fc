import { describe, expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { furnishPlainHouse } from '@/dev/house/furnish'
import { PHONE } from '@/dev/Visit'
import { countOf, freshInstall, setUpApp, textOf } from '../support/browser'

const pinsOn = ({ large }) =>
  textOf(large.locator('[data-testid^="pin"][data-testid$="_text"]'))

async function drag({ page }, locator, byX, byY) {
  await locator.hover()
  const { x, y, width, height } = await locator.boundingBox()
  await page.mouse.down()
  await page.waitForTimeout(200)
  await page.mouse.move(x + width / 2 + byX, y + height / 2 + byY, {
    steps: 20,
  })
  await page.waitForTimeout(200)
  await page.mouse.up()
}

describe('Setup', () => {
  test('gives tips where nothing is found, and takes a typed address', async () => {
    const visit = await freshInstall({
      beforeLoad: ({ lan }) => (lan.blocksMulticast = true),
    })
    await countOf(
      visit.app.getByText('Check that the speakers are powered on.'),
    ).toBe(1)
    await visit.button('Enter a speaker’s address').click()
    const field = visit.app.getByRole('textbox', { name: 'Speaker address' })
    await field.fill('192.168.1')
    await field.press('Enter')
    await textOf(visit.app.getByRole('alert')).toBe(MESSAGES.addressMalformed)
    expect(await field.inputValue()).toBe('192.168.1')

    const { host, port } = visit.house.room('Study').address
    await field.fill(` http://${host}:${port} `)
    await visit.button('Connect').click()
    await countOf(visit.button('Living Room')).toBe(1)
  })

  test('searches by itself when Wi-Fi comes on', async () => {
    const visit = await freshInstall()
    await visit.flip('Wi-Fi')
    await countOf(visit.button('Kitchen')).toBe(0)
    await visit.flip('Wi-Fi')
    await countOf(visit.button('Kitchen')).toBe(1)
  })
})

test('the Room Picker closes back to whatever opened it', async () => {
  const visit = await setUpApp({ viewport: PHONE })
  await visit.button('Rooms').click()
  await visit.button('Study').click()
  await textOf(visit.app.getByTestId('title')).toBe('Undertow')
  expect(await visit.app.isVisible()).toBe(true)

  await visit.button('Show the home screen').click()
  await visit.button('Room: Study', visit.medium).click()
  await visit.button('Bedroom').click()
  await textOf(visit.medium.getByTestId('title')).toBe('Paper Boats')
  expect(await visit.app.isVisible()).toBe(false)

  await visit.button('Pin favorites', visit.large).click()
  await textOf(visit.app.getByRole('tab', { selected: true })).toContain(
    'Favorites',
  )
})

describe('Favorites', () => {
  test('are reordered by drag, and unpinned by swipe or button with an undo', async () => {
    const visit = await setUpApp({
      pins: ['Morning Radio', 'Deep Focus', 'Dinner Jazz'],
    })
    await drag(visit, visit.button('Reorder Morning Radio, slot 1'), 0, 125)
    await pinsOn(visit).toBe('Deep Focus | Dinner Jazz | Morning Radio')

    await drag(visit, visit.app.getByTestId('pinned-row').nth(1), -170, 0)
    await pinsOn(visit).toBe('Deep Focus | Morning Radio')
    await visit.button('Undo').click()
    await pinsOn(visit).toBe('Deep Focus | Dinner Jazz | Morning Radio')

    await visit.button('Unpin Deep Focus').click()
    await pinsOn(visit).toBe('Dinner Jazz | Morning Radio')
    await visit.button('Pin Dinner Jazz').click()
    await textOf(visit.app.getByRole('status')).toBe('Already pinned')
    expect(await visit.button('Pin New Releases').isDisabled()).toBe(true)
  })

  test('are reordered by screen-reader actions', async () => {
    const visit = await setUpApp({ pins: ['Morning Radio', 'Deep Focus'] })
    // A browser has no such actions, so this calls the handler that Android would.
    await visit.button('Reorder Deep Focus, slot 2').evaluate((node) => {
      let fiber =
        node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))]
      while (!fiber.memoizedProps.accessibilityActions) fiber = fiber.return
      const { accessibilityActions, onAccessibilityAction } =
        fiber.memoizedProps
      const { name } = accessibilityActions.find(
        ({ label }) => label === 'Move up',
      )
      onAccessibilityAction({ nativeEvent: { actionName: name } })
    })
    await pinsOn(visit).toBe('Deep Focus | Morning Radio')
  })

  test('can be filtered once the list is long, down to its last page', async () => {
    const visit = await setUpApp({
      room: 'Room 1',
      furnish: (house) => furnishPlainHouse(house, 1, 700),
    })
    await visit.goTo('Favorites')
    await visit.app.getByLabel('Filter favorites').pressSequentially('cafe 700')
    await countOf(
      visit.app.getByTestId('library').getByRole('button', { name: /^Pin / }),
    ).toBe(1)
    await countOf(visit.button('Pin Café Mix № 700')).toBe(1)
  })

  test('say so when there are none, or when they cannot be read', async () => {
    const visit = await setUpApp({
      room: 'Room 1',
      furnish: (house) => furnishPlainHouse(house, 1, 0),
    })
    visit.lan.faults.push({ action: 'Browse', refuse: 501 })
    await visit.goTo('Favorites')
    await countOf(visit.app.getByText(MESSAGES.libraryFailed)).toBe(1)
    visit.lan.faults = []
    await visit.button('Retry').click()
    await countOf(
      visit.app.getByText('No favorites saved on your speakers'),
    ).toBe(1)
  })
})

describe('Volume', () => {
  test('levels read as people type them, and a bad one keeps the old value', async () => {
    const visit = await setUpApp()
    const presets = textOf(
      visit.medium.getByRole('button', { name: /^Volume \d+$/ }),
    )
    const field = (number) => visit.app.getByLabel(`Button ${number} level`)
    await visit.button('Volume').click()
    for (const [number, text] of [
      [1, ' 5 '],
      [5, '90%'],
      [3, '150'],
    ]) {
      await field(number).fill(text)
      await field(number).press('Enter')
    }
    await textOf(visit.app.getByRole('alert')).toContain(MESSAGES.badLevel)
    expect(await field(3).inputValue()).toBe('40')

    await visit.button('Fewer buttons').click()
    await visit.button('More buttons').click()
    await field(2).fill('20')
    await visit.button('Close').click()
    await presets.toBe('5 | 20 | 40 | 60 | 90')
  })

  test('as a slider drags in the app, and is tapped on the widget', async () => {
    const visit = await setUpApp()
    const volume = () => expect.poll(() => visit.house.room('Kitchen').volume)
    await visit.button('Volume').click()
    await visit.radio('Volume control', 'Slider').click()
    await visit.slide('Room volume', 0.25, 0.5)
    await volume().toBe(50)
    await visit.page.waitForTimeout(1000)

    // The slider follows these, and must not send them a second time.
    const sent = []
    visit.lan.onArrival = ({ action }) =>
      action.startsWith('Set') && sent.push(action)
    await visit.button('Volume up', visit.medium).click()
    await volume().toBe(52)
    await visit.button('Volume 15', visit.medium).click()
    await volume().toBe(15)
    expect(sent).toEqual(['SetRelativeVolume', 'SetVolume'])
  })
})

test('Settings lists the speakers, and finds a new one', async () => {
  const visit = await setUpApp()
  await visit.goTo('Settings')
  const { address } = visit.house.add('Attic', 'Sonos Roam')
  await visit.button('Re-run discovery').click()
  await countOf(visit.app.getByText('Found 6 rooms with 11 speakers.')).toBe(1)
  await textOf(visit.app.getByTestId('speaker-row').first()).toMatch(
    new RegExp(`Attic.*Seen just now.*Sonos Roam · 127.0.0.1:${address.port}`),
  )
})

test('a screen that throws gives a way back', async () => {
  const visit = await setUpApp()
  await visit.page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- Settings formats a date as it draws
    Date.prototype.toLocaleString = null
  })
  await visit.goTo('Settings')
  await countOf(visit.app.getByText(MESSAGES.crashed)).toBe(1)
  await visit.button('Back to Tunesill').click()
  await textOf(visit.app.getByTestId('title')).toBe('Slow Light')
})
