import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { ALBUMS, STATIONS } from '@/dev/house/catalogue'
import { furnishPlainHouse } from '@/dev/house/furnish'
import { HOME_WIFI, NO_WIFI } from '@/dev/ports/SwitchableWifi'
import { pass, settledHome } from '../support/home'
import { RouteReferee } from '../support/RouteReferee'

const SEQUENCES = Number(process.env.SEQUENCES ?? 100)
const SEED = Number(process.env.SEED ?? 2027)

const TAPS = [
  { type: 'play' },
  { type: 'pause' },
  { type: 'next' },
  { type: 'previous' },
  { type: 'setVolume', level: 10 },
  { type: 'setVolume', level: 60 },
  { type: 'stepVolume', by: 2 },
  { type: 'setMute', muted: true },
  { type: 'startPin', slot: 0 },
  { type: 'startPin', slot: 1 },
]

const FAULTS = [
  { lagMs: 1500 },
  { replyLagMs: 2000 },
  { lagMs: Infinity },
  { refuse: 701 },
  { wire: 'hangUpBefore' },
  { wire: 'hangUpAfter' },
  { wire: 'truncated' },
  { wire: 'cutShort' },
  { action: 'AddURIToQueue', lagMs: 17_000 },
  { action: 'Play', lagMs: 6000 },
]

const EVENTS = {
  tap({ phone, referee }, { pick }) {
    const { slot, ...action } = TAPS[pick]
    const { selectedRoomId: roomId, pins } = phone.state
    const command = { ...action, roomId, pinId: pins[slot]?.id }
    referee.taps.add(command)
    void phone
      .send({ type: 'tap', command, at: Date.now() })
      .then(() => referee.taps.delete(command))
  },
  select: ({ phone }, { a }) => phone.controller.rooms.select(a.id),
  fault: ({ lan }, { a, pick }) =>
    lan.faults.push({ speaker: a, times: 1 + (pick % 4), ...FAULTS[pick] }),
  join: ({ house }, { a, b }) =>
    a.power === 'on' && b.power === 'on' && house.join(a, b),
  leave: ({ house }, { a }) => house.leave(a),
  turnKnob: (_, { a, pick }) => (a.volume = pick * 7),
  tuneIn(_, { a }) {
    a.leader.deck.load({ kind: 'station', station: STATIONS.morning })
    a.leader.deck.play()
  },
  unplug: (_, { a }) => (a.power = 'unplugged'),
  sleep: ({ house }, { a }) => house.putToSleep(a),
  plugIn: (_, { a }) => (a.power = 'on'),
  swapAddresses: (_, { a, b }) =>
    ([a.address, b.address] = [b.address, a.address]),
  moveAddress(home, { a }) {
    // With every address changed, recovery waits for a search, which backs off.
    if (home.moves++ < 2) a.address = home.lan.takeAddress()
  },
  switchUpnp: ({ house }, { pick }) => (house.upnpOff = pick < 3),
  switchScreen: ({ phone }, { pick }) => (phone.screenIsOn = pick < 5),
  switchWifi({ phone, referee }, { pick }) {
    if (pick < 3) referee.voidConfirmations()
    phone.join(pick < 3 ? NO_WIFI : HOME_WIFI)
  },
  kill({ phone, referee }) {
    referee.voidConfirmations()
    referee.taps.clear()
    phone.restart()
    void phone.send({ type: 'poll' })
  },
}

const step = fc.record({
  event: fc.oneof(
    fc.constant('tap'),
    fc.constantFrom('fault', 'fault', 'join', ...Object.keys(EVENTS)),
  ),
  a: fc.nat(2),
  b: fc.nat(2),
  pick: fc.nat(9),
  waitMs: fc.constantFrom(0, 0, 10, 30, 60, 300, 2000, 6000, 16_000),
})

function furnish(house) {
  furnishPlainHouse(house, 3, 3).room('Room 2').deck.queue = [...ALBUMS.waves]
  return house
}

async function endFaultsAndPollOnce({ phone, lan, house }) {
  lan.faults = []
  house.upnpOff = false
  for (const room of house.rooms) room.power = 'on'
  phone.screenIsOn = false
  phone.wifi.join(HOME_WIFI)
  // Requests that a fault has already caught run out first, with no poll among them.
  await pass(60_000)
  void phone.send({ type: 'wake' })
  // A poll that begins at a stale address spends one timeout on it.
  await pass(3500)
}

function expectWidgetToMatch({ phone, house }) {
  const room = house.rooms.find(({ id }) => id === phone.state.selectedRoomId)
  const group = house.groupOf(room)
  const { state, track } = room.leader.lastTold
  const untitled =
    room.leader.deck.source.kind === 'station'
      ? 'Paper Boats'
      : 'Nothing playing'
  const volume = Math.round(
    group.reduce((sum, each) => sum + each.volume, 0) / group.length,
  )
  expect(phone.widget).toMatchObject({
    room_text: {
      text: group.length > 1 ? `${room.name} + ${group.length - 1}` : room.name,
    },
    title: { text: track?.title ?? untitled },
    equalizer: { visible: state === 'PLAYING' },
    level: { text: `${volume}` },
    mute: { label: group.every(({ muted }) => muted) ? 'Unmute' : 'Mute' },
  })
  expect(phone.state).toMatchObject({
    pinStart: null,
    notice: null,
    removedRoomName: null,
  })
}

test(
  'random taps, outside changes and faults',
  { timeout: SEQUENCES * 2000 },
  async () => {
    let commands = 0
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { maxLength: 30, size: 'max' }),
        async (steps) => {
          const home = await settledHome({
            room: 'Room 1',
            pins: ['Morning Radio', 'Dinner Jazz'],
            furnish,
          })
          Object.assign(home, { referee: new RouteReferee(home), moves: 0 })
          // So that the referee sees every confirmation that the app holds.
          EVENTS.kill(home)
          const { rooms } = home.house
          for (const { event, a, b, pick, waitMs } of steps) {
            EVENTS[event](home, { a: rooms[a], b: rooms[b], pick })
            await pass(waitMs)
          }
          const overhear = home.lan.onArrival
          home.lan.onArrival = (arrival) => {
            // A track may end after the poll, so the widget is held to what was true during it.
            if (arrival.action === 'GetPositionInfo')
              arrival.speaker.lastTold = arrival.speaker.deck.now()
            overhear(arrival)
          }
          await endFaultsAndPollOnce(home)
          expect(home.referee.violations).toEqual([])
          expectWidgetToMatch(home)
          commands += home.referee.commands
        },
      ),
      { seed: SEED, numRuns: SEQUENCES },
    )
    expect(commands).toBeGreaterThan(SEQUENCES)
  },
)
