import { afterAll, beforeAll, expect, onTestFinished } from 'vitest'
import { launchChromium } from '@/dev/chromium'
import { Visit } from '@/dev/Visit'

export const FIVE_PINS = [
  'Morning Radio',
  'Deep Focus',
  'Dinner Jazz',
  'Night Drive',
  'Garden',
]

let browser
beforeAll(async () => void (browser = await launchChromium()), 60_000)
afterAll(() => browser?.close(), 60_000)

/** A fresh install, open on its first screen. A test fails if the page throws. */
export async function freshInstall({ beforeLoad, ...options } = {}) {
  const visit = await Visit.prepare(browser, options)
  const errors = []
  visit.page.on('pageerror', ({ message }) => errors.push(message))
  onTestFinished(async () => {
    await visit.close()
    expect(errors).toEqual([])
  })
  await beforeLoad?.(visit)
  await visit.load()
  return visit
}

export async function setUpApp({ room, pins = [], ...options } = {}) {
  const visit = await freshInstall(options)
  await visit.setUp(room)
  if (pins.length > 0) await visit.pin(...pins)
  return visit
}

export const textOf = (locator) =>
  expect.poll(async () => (await locator.allTextContents()).join(' | '))
export const countOf = (locator) => expect.poll(() => locator.count())

export const storedKeys = ({ page }) =>
  page.evaluate(() => Object.keys(localStorage))

/** Clicks, and resolves with the milliseconds until `selector` holds `text`, by the page's own clock. */
export async function timeUntil(button, selector, text = '') {
  const page = button.page()
  await page.evaluate(
    ([wanted, words]) => {
      let clickedAt
      addEventListener('click', () => (clickedAt = performance.now()), true)
      window.timing = new Promise((resolve) =>
        new MutationObserver(() => {
          if (document.querySelector(wanted)?.textContent.includes(words))
            resolve(performance.now() - clickedAt)
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        }),
      )
    },
    [selector, text],
  )
  await button.click()
  return page.evaluate(() => window.timing)
}

export async function expectToMove(locator) {
  const before = await locator.innerHTML()
  await expect
    .poll(() => locator.innerHTML(), { interval: 10 })
    .not.toBe(before)
}
