import { expect, test } from 'vitest'
import { realHousehold } from '@/dev/relay/households'
import {
  countOf,
  FIVE_PINS,
  freshInstall,
  setUpApp,
  textOf,
} from '../support/browser'

test('a full tour asks only speakers and art, anonymously, and logs nothing', async () => {
  const [asked, loaded, logged] = [[], [], []]
  const visit = await setUpApp({
    pins: FIVE_PINS,
    beforeLoad({ page }) {
      page.on('request', (request) => loaded.push(request.url()))
      page.on('console', (message) => logged.push(message.text()))
      // What the app asks of its HTTP port, before the relay can refuse any of it.
      page.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) =>
          asked.push(JSON.parse(payload).request),
        ),
      )
    },
  })
  for (const label of [
    'Pause',
    'Play',
    'Next track',
    'Volume 40',
    'Mute',
    'Play Garden',
    'Play Morning Radio',
  ]) {
    await visit.button(label, visit.large).click()
  }
  await visit.button('Room: Kitchen', visit.large).click()
  await visit.app.getByRole('checkbox', { name: 'Group Patio' }).click()
  await visit.button('Study').click()
  await visit.goTo('Appearance')
  await visit.radio('Background', 'Forest').click()
  await visit.goTo('Home')
  await visit.button('Add widget').click()
  await visit.button('Volume').click()
  await visit.button('Close').click()
  await visit.goTo('Settings')
  await visit.button('Re-run discovery').click()
  await visit.button('Forget all speakers').click()
  await visit.button('Forget').click()
  await countOf(visit.button('Kitchen')).toBe(1)

  const speakers = visit.house.speakers.map(
    ({ location }) => new URL(location).origin,
  )
  const kindOf = ({ url, method, headers, body }) => {
    const { origin, pathname } = new URL(url)
    const isAnonymous =
      method === 'GET' && !body && Object.keys(headers).join() === 'Connection'
    if (speakers.includes(origin)) return 'speaker'
    return isAnonymous &&
      origin === visit.house.artOrigin &&
      pathname.startsWith('/covers/')
      ? 'art'
      : url
  }
  expect(new Set(asked.filter(Boolean).map(kindOf))).toEqual(
    new Set(['speaker', 'art']),
  )
  expect(new Set(loaded.map((url) => new URL(url).origin))).toEqual(
    new Set([visit.url]),
  )
  // Paper warns of its animation driver in any browser.
  expect(logged.filter((line) => !line.includes('useNativeDriver'))).toEqual([])
})

test('with --speaker, the page finds and controls that speaker’s household', async () => {
  const visit = await freshInstall({
    relayTo({ lan }) {
      lan.blocksMulticast = true
      return realHousehold(
        `localhost:${lan.houses[0].room('Study').address.port}`,
      )
    },
  })
  await visit.setUp('Kitchen')
  await visit.pin('Dinner Jazz')
  await visit.button('Next track', visit.medium).click()
  await textOf(visit.medium.getByTestId('title')).toBe('Salt on the Window')
  await countOf(visit.large.getByTestId('pin0_art')).toBe(1)
})
