import { DEFAULT_APPEARANCE, type Appearance } from '@/lib/appearance/palettes'
import { exportPage } from './bundler'
import { launchChromium } from './chromium'
import { Visit } from './Visit'

const STORE_IMAGES = 'fastlane/metadata/android/en-US/images'
/** Stores allow no picture more than twice as tall as it is wide. */
const STORE_PHONE = { width: 390, height: 780 }
/** Long enough for art to arrive and sheets to rise. */
const SETTLE_MS = 900

const LOOKS: [
  track: string,
  size: 'medium' | 'large',
  look: Partial<Appearance>,
][] = [
  ['Slow Light', 'large', {}],
  [
    'Sodium Lamps',
    'medium',
    { background: 'midnight', accent: 'sky', controls: 'ice' },
  ],
  ['Second Helping', 'medium', { background: 'brandYellow', accent: 'ink' }],
  ['Undertow', 'large', { background: 'forest', accent: 'lime' }],
]

async function captureScreens(visit: Visit): Promise<void> {
  let count = 0
  const capture = async (name: string): Promise<void> => {
    await visit.page.waitForTimeout(SETTLE_MS)
    await visit.page.screenshot({
      path: `${STORE_IMAGES}/phoneScreenshots/${++count}-${name}.png`,
      // What only the dev page has.
      style:
        '[aria-label="Show the home screen"], [data-testid="switches"] { display: none !important }',
    })
  }

  await visit.setUp()
  await visit.pin(
    'Morning Radio',
    'Deep Focus',
    'Dinner Jazz',
    'Night Drive',
    'Garden',
  )
  await visit.load()
  await visit.button('Show the home screen').click()
  await capture('widgets')
  await visit.button('Open Tunesill', visit.medium).click()
  await capture('home')
  await visit.button('Rooms').click()
  await visit.app.getByRole('checkbox', { name: 'Group Patio' }).click()
  await capture('rooms')
  await visit.button('Close').click()
  await visit.goTo('Appearance')
  await visit.radio('Background', 'Plum').click()
  await visit.radio('Accent', 'Rose').click()
  await capture('appearance')
  await visit.goTo('Favorites')
  await capture('favorites')
  await visit.goTo('Home')
  await visit.button('Volume').click()
  await capture('volume')
}

async function captureLooks(visit: Visit): Promise<void> {
  const { deck } = visit.house.room('Kitchen')
  const pictures: string[] = []
  for (const [track, size, look] of LOOKS) {
    deck.seekTrack(deck.queue.findIndex(({ title }) => title === track))
    deck.seekTime(70)
    await visit.restyle({ ...DEFAULT_APPEARANCE, ...look })
    await visit.button('Show the home screen').click()
    await visit.page.waitForTimeout(SETTLE_MS)
    const png = (await visit[size].screenshot()).toString('base64')
    pictures.push(`<img src="data:image/png;base64,${png}">`)
  }

  await visit.page.setViewportSize({ width: 1024, height: 500 })
  await visit.page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: flex; flex-flow: column wrap; place-content: center; gap: 16px;
        background: radial-gradient(70% 120% at 0 0, #4a3818, transparent), radial-gradient(70% 120% at 100% 100%, #2d2757, #151718) }
      img { width: 336px; border-radius: 26px; box-shadow: 0 8px 24px #0008 }
    </style>${pictures.join('')}`)
  await visit.page.screenshot({ path: 'docs/widgets.png' })
  await visit.page.screenshot({
    path: `${STORE_IMAGES}/featureGraphic.png`,
    scale: 'css',
  })
}

async function run(): Promise<void> {
  await exportPage()
  const browser = await launchChromium()
  const visit = await Visit.prepare(browser, {
    viewport: STORE_PHONE,
    deviceScaleFactor: 2,
  })
  await visit.load()
  await captureScreens(visit)
  await captureLooks(visit)
  await visit.close()
  await browser.close()
}

void run()
