import { expect, test } from 'vitest'
import { ALBUMS, STATIONS } from '@/dev/house/catalogue'
import { pass, settledHome } from '../support/home'

async function widgetPlaying(source) {
  const { phone, room } = await settledHome()
  room.deck.queue = source.queue ?? []
  room.deck.load(source)
  if (room.deck.actions().includes('Play')) room.deck.play()
  await pass(10_000)
  const { widget } = phone
  return {
    text: `${widget.title.text} / ${widget.subtitle.text}`,
    buttons: ['previous', 'play', 'next']
      .filter((id) => widget[id].tap)
      .map((id) => widget[id].label),
    clock: widget.timeline.visible
      ? 'countdown'
      : widget.footnote_plate.visible
        ? 'elapsed'
        : 'none',
  }
}

const ALL = ['Previous track', 'Pause', 'Next track']
const [track] = ALBUMS.waves

test.each(
  [
    [
      { kind: 'queue', queue: ALBUMS.dusk },
      'Slow Light / Harbour Lanterns',
      ['Pause', 'Next track'],
      'countdown',
    ],
    [
      { kind: 'queue', queue: [{ ...track, durationSec: 0 }] },
      'Sodium Lamps / Neon Almanac',
      ['Pause', 'Next track'],
      'elapsed',
    ],
    [{ kind: 'queue' }, 'Nothing playing / The queue is empty', [], 'none'],
    [{ kind: 'nothing' }, 'Nothing playing / The queue is empty', [], 'none'],
    [
      { kind: 'station', station: STATIONS.morning },
      'Paper Boats / Atlas Parade · Morning Radio',
      ['Stop'],
      'elapsed',
    ],
    [
      {
        kind: 'queue',
        queue: [
          {
            uri: 'https://radio.example/live?key=1',
            title: 'live?key=1',
            durationSec: 0,
          },
        ],
      },
      'Radio / Live radio',
      ['Pause', 'Next track'],
      'elapsed',
    ],
    [{ kind: 'tv' }, 'TV / Sound from your TV', [], 'none'],
    [{ kind: 'lineIn' }, 'Turntable / Line-in', ['Stop'], 'elapsed'],
    [{ kind: 'airplay' }, 'AirPlay / From another device', ALL, 'elapsed'],
    [
      { kind: 'spotify', track },
      'Sodium Lamps / Neon Almanac',
      ALL,
      'countdown',
    ],
    [{ kind: 'spotify' }, 'Spotify Connect / From another device', ALL, 'none'],
  ].map(([source, text, buttons, clock]) => ({ source, text, buttons, clock })),
)('$source.kind shows $text', async ({ source, ...shown }) =>
  expect(await widgetPlaying(source)).toEqual(shown),
)

test.each([
  ['', 'Harbour Talk / Live radio'],
  ['ZPSTR_CONNECTING', 'Harbour Talk / Live radio'],
  ['https://radio.example/live', 'Harbour Talk / Live radio'],
  ['jingle_04.mp3', 'Harbour Talk / Live radio'],
  [' - ', 'Harbour Talk / Live radio'],
  [
    'TYPE=SNG|TITLE text="Break" id="1"|ARTIST |ALBUM ',
    'Harbour Talk / Live radio',
  ],
  [
    'BR P|TYPE=SNG|TITLE Ebb - Live|ARTIST Fern|ALBUM Tides',
    'Ebb - Live / Fern · Harbour Talk',
  ],
  ['News: the morning hour', 'News: the morning hour / Harbour Talk'],
])('a station that sends %j shows %j', async (onAir, text) => {
  const station = { ...STATIONS.talk, onAir }
  expect((await widgetPlaying({ kind: 'station', station })).text).toBe(text)
})

test('a fixed line-out says so, and offers no level', async () => {
  const { phone, room, commands } = await settledHome()
  const stale = phone.commandFor('Volume 40')
  room.fixedOutput = true
  await pass(10_000)
  expect(phone.widget.fixed.visible).toBe(true)
  expect(phone.commandFor('Volume 40')).toBeUndefined()
  void phone.controller.send(stale)
  await pass(300)
  expect(commands()).toEqual([])
})
