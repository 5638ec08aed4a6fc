import { expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { pass, settledHome } from '../support/home'

async function groupOfThree() {
  const home = await settledHome()
  for (const name of ['Patio', 'Study'])
    home.house.join(home.house.room(name), home.room)
  await pass(10_000)
  return home
}

test('a slow join stays pending until the speakers agree', async () => {
  const { phone, house, room, commands } = await settledHome()
  const patio = house.room('Patio')
  house.groupingLagMs = 23_000
  const outcome = phone.controller.rooms.setGrouped(patio.id, true)
  await pass(20_000)
  expect(phone.state.regrouping).toEqual({ [patio.id]: 'joining' })
  void phone.tap('Pause')
  await pass(100)
  expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')

  await pass(4000)
  expect(await outcome).toEqual({ ok: true })
  expect(phone.state.regrouping).toEqual({})
  expect(phone.widget.room_text.text).toBe('Kitchen + 1')
  expect(commands()).toEqual(['Patio SetAVTransportURI', 'Kitchen Pause'])
})

test('a join that never happens expires with a message', async () => {
  const { phone, house } = await settledHome()
  house.groupingLagMs = 600_000
  const outcome = phone.controller.rooms.setGrouped(
    house.room('Patio').id,
    true,
  )
  await pass(31_000)
  expect(await outcome).toEqual({ ok: false, message: MESSAGES.regroupFailed })
  expect(phone.state.regrouping).toEqual({})
})

test('the coordinator hands over, and stays selected alone', async () => {
  const { phone, house, room, commands } = await groupOfThree()
  void phone.controller.rooms.setGrouped(room.id, false)
  await pass(1000)
  expect(commands()).toEqual(['Kitchen DelegateGroupCoordinationTo'])
  expect(house.room('Study').leader.name).toBe('Patio')
  expect(house.room('Patio').deck.now().state).toBe('PLAYING')
  expect(phone.widget.room_text.text).toBe('Kitchen')
})

test('members leave one at a time, before their coordinator', async () => {
  const { phone, house, commands } = await groupOfThree()
  house.groupingLagMs = 5000
  for (const name of ['Kitchen', 'Patio', 'Study']) {
    void phone.controller.rooms.setGrouped(house.room(name).id, false)
  }
  await pass(4000)
  expect(commands()).toEqual(['Patio BecomeCoordinatorOfStandaloneGroup'])
  await pass(8000)
  expect(commands().slice(1)).toEqual([
    'Study BecomeCoordinatorOfStandaloneGroup',
  ])
  expect(phone.state.regrouping).toEqual({})
})

test('one dead room does not delay the status of the others', async () => {
  const { phone, house } = await settledHome()
  const status = (name) => phone.state.roomStatus[house.room(name).id]
  house.room('Bedroom').power = 'unplugged'
  phone.controller.rooms.watch()
  phone.controller.setAppOpen(true)
  await pass(50)
  expect(status('Study').nowPlaying).toMatchObject({
    title: 'Undertow',
    transport: 'PAUSED',
  })
  expect(status('Bedroom')).toBeUndefined()
  await pass(2900)
  expect(status('Bedroom')).toEqual({ kind: 'offline' })
})
