import { expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { savedList, ALBUMS } from '@/dev/house/catalogue'
import { metadataOf } from '@/dev/house/services/contentDirectory'
import { range } from '@/lib/numbers'
import { socketHome, until } from '../support/home'

const tapAll = (phone, labels) =>
  Promise.all(
    labels.map((label) => phone.commandFor(label)).map(phone.controller.send),
  )

test('ten quick taps on Next skip ten tracks', async () => {
  const { phone, room } = await socketHome()
  await tapAll(
    phone,
    range(10).map(() => 'Next track'),
  )
  expect(room.deck.now().index).toBe(11)
  await until(() => phone.widget.title.text === room.deck.queue[11].title)
})

test('volume taps end on the last value, however slow the first', async () => {
  const { phone, lan, room, sent } = await socketHome()
  lan.faults.push({ action: 'SetVolume', lagMs: 300, times: 1 })
  void phone.tap('Volume 80')
  await until(() => sent('SetVolume').length === 1)
  await tapAll(phone, ['Volume 10', 'Volume 60', 'Volume 40'])
  expect(sent('SetVolume').map(({ args }) => args.DesiredVolume)).toEqual([
    '80',
    '40',
  ])
  expect(room.volume).toBe(40)
})

test('a hang-up after Next ran does not skip twice, or put the room offline', async () => {
  const { phone, lan, room, arrivals } = await socketHome()
  lan.faults.push({ action: 'Next', wire: 'hangUpAfter' })
  void phone.tap('Next track')
  await until(() => phone.widget.title.text === 'Salt on the Window')
  expect(room.deck.now().index).toBe(2)
  expect(new Set(arrivals.map(({ headers }) => headers.connection))).toEqual(
    new Set(['close']),
  )
})

test('a hang-up before Pause ran is made good', async () => {
  const { phone, lan, room } = await socketHome()
  lan.faults.push({ action: 'Pause', wire: 'hangUpBefore', times: 1 })
  await tapAll(phone, ['Pause'])
  expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')
})

test('a reset after a complete reply is no failure', async () => {
  const { phone, lan, room } = await socketHome()
  lan.faults.push({ wire: 'resetAfterBody' })
  room.volume = 61
  await phone.controller.wake()
  expect(phone.state).toMatchObject({
    presence: 'online',
    playback: { volume: 61 },
  })
})

test.each([
  ['endless', { wire: 'endless' }],
  ['cut short', { wire: 'cutShort' }],
  ['too deep', { reply: { status: 200, body: '<a>'.repeat(100_000) } }],
  [
    'declared too large',
    {
      reply: {
        status: 200,
        headers: { 'content-length': '999999999' },
        body: '<',
      },
    },
  ],
])(
  'a reply that is %s is refused, and the next poll recovers',
  async (_, fault) => {
    const { phone, lan } = await socketHome()
    lan.faults.push({ action: 'GetPositionInfo', times: 1, ...fault })
    await phone.controller.wake()
    // Had the limit not been met, the request would have timed out as "Room offline".
    expect(phone.widget.footnote.text).toBe(MESSAGES.unreadableReply)
    expect(phone.widget.title.text).toBe('Slow Light')
    await phone.controller.wake()
    expect(phone.state.presence).toBe('online')
  },
)

test.each([
  ['endless', { wire: 'endless' }],
  ['cut short with status 200', { wire: 'cutShort' }],
  ['missing', { reply: { status: 404 } }],
  [
    'a web page',
    { reply: { status: 200, body: '<html>Sign in to this Wi-Fi</html>' } },
  ],
])(
  'a cover that is %s gives the placeholder, and is not cached',
  async (_, fault) => {
    const { phone, lan } = await socketHome()
    await phone.controller.idle()
    lan.faults.push({ action: 'art', ...fault })
    await phone.tap('Next track')
    expect(phone.widget.placeholder.visible).toBe(true)
    expect(phone.files.size).toBe(1)
  },
)

test('names pass through both layers of XML unchanged', async () => {
  const name = `R&B <"Tom's"> &amp; ]]> مطبخ 厨房 🎷`
  const { phone, house, room, sent } = await socketHome()
  const saved = savedList('playlist', 77, name, [
    { ...ALBUMS.waves[0], title: name, artist: name },
  ])
  house.saved.push(saved)
  room.name = name
  await phone.controller.favorites.load()
  phone.pin(name)
  await phone.controller.idle()
  await phone.tap(`Play ${name}`)

  expect(sent('AddURIToQueue')[0].args).toMatchObject({
    EnqueuedURI: saved.uri,
    EnqueuedURIMetaData: metadataOf(saved),
  })
  for (const id of ['room_text', 'title', 'pin0_text'])
    expect(phone.widget[id].text).toBe(name)
  // The house serves a cover only at its exact path, with %25 escapes and a plain &.
  expect(phone.state.playback.artUrl).toMatch(/^\/getaa\?s=1&u=.*%253a/)
  expect(phone.widget.cover.picture).not.toBeNull()
})
