import { expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { furnishPlainHouse } from '@/dev/house/furnish'
import { NO_WIFI } from '@/dev/ports/SwitchableWifi'
import { pass, simulatedHome } from '../support/home'

const ROOMS = ['Bedroom', 'Kitchen', 'Living Room', 'Patio', 'Study']
const found = (phone) =>
  phone.state.discovery.found.map(({ rooms }) => rooms.map(({ name }) => name))

async function search(phone, ms = 8100) {
  void phone.controller.discovery.search()
  await pass(ms)
}

async function enter(phone, text) {
  const outcome = phone.controller.discovery.addByAddress(text)
  await pass(3000)
  return outcome
}

test.each([1, 2])(
  'lists rooms, not pair halves, surrounds or bridges (generation %i)',
  async (generation) => {
    const { phone, house, sent } = simulatedHome()
    house.generation = generation
    await search(phone, 85)
    expect(found(phone)).toEqual([ROOMS])
    expect(phone.state.discovery.status).toBe('searching')

    await pass(8000)
    expect(phone.state.discovery).toMatchObject({
      status: 'done',
      problem: null,
    })
    expect(sent('GetZoneGroupState')).toHaveLength(1)
    expect(phone.records.size).toBe(0)
  },
)

test('keeps two households apart, and stores only the one picked', async () => {
  const { phone, lan } = simulatedHome()
  const older = furnishPlainHouse(lan.addHouse(), 2, 1)
  older.generation = 1
  await search(phone)
  expect(found(phone)).toEqual([ROOMS, ['Room 1', 'Room 2']])

  phone.controller.discovery.chooseRoom(older.room('Room 2').id)
  void phone.controller.favorites.load()
  await search(phone)
  expect(phone.state.household.rooms.map(({ name }) => name)).toEqual([
    'Room 1',
    'Room 2',
  ])
  expect(phone.state.library.items).toHaveLength(1)
})

test('says that UPnP is off, not that nothing was found', async () => {
  const { phone, house } = simulatedHome()
  house.upnpOff = true
  await search(phone)
  expect(phone.state.discovery.problem).toBe('upnpOff')
})

test('sends nothing without Wi-Fi', async () => {
  const { phone } = simulatedHome()
  phone.wifi.join(NO_WIFI)
  await search(phone, 10)
  expect(phone.state.discovery).toMatchObject({
    status: 'done',
    problem: 'noWifi',
  })
  expect(phone.searches).toBe(0)
})

test('does not wait for a first speaker that hangs', async () => {
  const { phone, lan, house } = simulatedHome()
  lan.faults.push({ speaker: house.room('Kitchen'), lagMs: Infinity })
  await search(phone, 700)
  expect(found(phone)).toEqual([ROOMS])
})

test('pieces together a household that refuses its topology', async () => {
  const { phone, house, commands } = simulatedHome()
  house.refusesTopology = true
  house.join(house.room('Patio'), house.room('Kitchen'))
  await search(phone, 500)
  expect(found(phone)).toEqual([ROOMS])

  phone.controller.discovery.chooseRoom(house.room('Patio').id)
  await pass(9000)
  expect(phone.widget.room_text.text).toBe('Patio + 1')
  house.join(house.room('Study'), house.room('Kitchen'))
  void phone.tap('Pause')
  await pass(500)
  expect(commands()).toEqual(['Kitchen Pause'])
  expect(phone.widget.room_text.text).toBe('Patio + 2')
})

test('finds a household by one address where multicast is blocked', async () => {
  const { phone, lan, house } = simulatedHome()
  lan.blocksMulticast = true
  await search(phone)
  expect(phone.state.discovery.problem).toBe('nothingFound')

  expect(
    await enter(phone, ` http://${house.room('Study').address.host}:1400/ `),
  ).toEqual({ ok: true })
  expect(found(phone)).toEqual([ROOMS])
  expect(phone.state.discovery.problem).toBeNull()
})

test('names why an address gave no speakers', async () => {
  const { phone, lan, house } = simulatedHome()
  house.upnpOff = true
  const causes = {
    [lan.takeAddress().host]: MESSAGES.addressSilent,
    [lan.artServer.host]: MESSAGES.addressNotSonos,
    [house.room('Study').address.host]: MESSAGES.upnpOff,
    '203.0.113.9': MESSAGES.addressNotLocal,
  }
  for (const [host, message] of Object.entries(causes)) {
    expect(await enter(phone, host)).toEqual({ ok: false, message })
  }
})
