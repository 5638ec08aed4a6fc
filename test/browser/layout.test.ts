import { expect, test } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { SMALL_PHONE } from '@/dev/Visit'
import { countOf, FIVE_PINS, freshInstall, setUpApp } from '../support/browser'

const NAMES = [
  'Grand-mère’s Über-long Conservatory & Reading Nook',
  'غرفة المعيشة الكبيرة',
  '🎷🌙 Night Owl',
  'Wohnzimmerlautsprecherecke',
]

function furnish(house) {
  furnishDemoHouse(house)
  NAMES.forEach((name, index) => {
    house.rooms[index].name = name
    house.saved[index] = { ...house.saved[index], title: name }
  })
}

/** What runs off the screen, has no role or name, or is too small for a thumb. */
const flawsIn = (app) =>
  app.evaluate((root) => {
    const flaws = []
    const shown = (selector) =>
      [...root.querySelectorAll(selector)].filter(
        (node) =>
          node.checkVisibility() &&
          !node.closest('[aria-hidden="true"], [data-testid$="-preview"]'),
      )
    for (const node of shown('[dir], input')) {
      const { left, right } = node.getBoundingClientRect()
      const scrollsSideways = node.closest('[aria-label^="Preview"]')
      const spills =
        getComputedStyle(node).overflowX === 'visible' &&
        node.scrollWidth > node.clientWidth + 1
      if (!scrollsSideways && (spills || left < 0 || right > innerWidth))
        flaws.push(`clipped: ${node.textContent}`)
    }
    for (const node of shown(
      'button, input, [tabindex="0"], [role="slider"]',
    )) {
      const name = node.ariaLabel ?? node.textContent.trim()
      if (!name || !(node.role || node.tagName === 'INPUT'))
        flaws.push(`unnamed: ${node.outerHTML.slice(0, 120)}`)
      if (
        node.role !== 'switch' &&
        Math.min(node.offsetWidth, node.offsetHeight) < 48
      )
        flaws.push(`small: ${name}`)
    }
    return flaws
  })

test.each(['100%', '200%'])(
  'every screen holds on a small phone at %s font size',
  async (fontSize) => {
    const visit = await freshInstall({ viewport: SMALL_PHONE, furnish })
    await visit.page.addStyleTag({ content: `html { font-size: ${fontSize} }` })
    const check = async (landmark) => {
      await visit.app.getByText(landmark).first().waitFor()
      await expect
        .poll(() => flawsIn(visit.app), { timeout: 3000, message: landmark })
        .toEqual([])
    }

    await visit.button('Enter a speaker’s address').click()
    await check('Pick a room')
    await visit.setUp(NAMES[0])
    await check('Add the widget')
    await visit.button('Rooms').click()
    await visit.app.getByRole('checkbox', { name: `Group ${NAMES[1]}` }).click()
    await check('Tap a room')
    await visit.button('Close').click()
    await visit.button('Volume').click()
    await check('Give each button')
    await visit.radio('Volume control', 'Slider').click()
    await check('can’t drag')
    await visit.button('Close').click()
    await visit.pin(NAMES[0])
    await check('On the widget')
    await visit.goTo('Appearance')
    await visit.radio('Controls', 'Navy').click()
    await check('hard to read')
    await visit.goTo('Settings')
    await check('Widget refresh')
    await visit.button('Forget all speakers').click()
    await check('This removes')
  },
)

test.each(['Presets', 'Slider'])(
  'widgets with %s keep every control from 280 to 480 dp, and a quarter shorter',
  async (mode) => {
    const visit = await setUpApp({ pins: FIVE_PINS, viewport: SMALL_PHONE })
    await visit.goTo('Home')
    await visit.button('Volume').click()
    await visit.radio('Volume control', mode).click()
    await visit.button('Show the home screen').click()
    const controls = await visit.large.getByRole('button').count()

    for (const height of [272, 204]) {
      for (const width of [280, 300, 480]) {
        await visit.page.setViewportSize({ width: width + 34, height: 900 })
        await expect
          .poll(() => visit.large.boundingBox())
          .toMatchObject({ width, height })
        await countOf(visit.large.getByRole('button')).toBe(controls)
        for (const widget of [visit.medium, visit.large]) {
          const spilled = await widget.evaluate((root) =>
            [...root.querySelectorAll('[data-testid]')]
              .filter((node) => {
                const inner = node.getBoundingClientRect()
                const outer = (
                  node.parentElement.closest('button') ?? root
                ).getBoundingClientRect()
                const overhangs = [
                  outer.left - inner.left,
                  outer.top - inner.top,
                  inner.right - outer.right,
                  inner.bottom - outer.bottom,
                ]
                return Math.max(...overhangs) > 0.6 || inner.width < 2
              })
              .map((node) => node.dataset.testid),
          )
          expect(spilled, `${width} by ${height}`).toEqual([])
        }
      }
      await visit.flip('Short launcher rows')
    }
  },
)

test('a tick redraws only the clock and the bar', async () => {
  const visit = await setUpApp({
    reducedMotion: 'reduce',
    // React reports each commit to this hook, as it would to its developer tools.
    beforeLoad: ({ page }) =>
      page.addInitScript(() => {
        window.redrawn = new Set()
        const walk = (fiber) => {
          const before = fiber.alternate
          if (!before) return
          if (
            typeof fiber.type === 'string' &&
            fiber.memoizedProps !== before.memoizedProps
          ) {
            window.redrawn.add(
              fiber.stateNode.closest('[data-testid]')?.dataset.testid,
            )
          }
          if (fiber.child === before.child) return
          for (let child = fiber.child; child; child = child.sibling)
            walk(child)
        }
        window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
          supportsFiber: true,
          inject: () => 1,
          onCommitFiberRoot: (_, root) => walk(root.current),
        }
      }),
  })
  await visit.page.waitForTimeout(1500)
  await visit.page.evaluate(() => window.redrawn.clear())
  // Long enough to take in a poll.
  await visit.page.waitForTimeout(10_500)
  expect(await visit.page.evaluate(() => [...window.redrawn].sort())).toEqual([
    'clock',
    'progress',
  ])
})
