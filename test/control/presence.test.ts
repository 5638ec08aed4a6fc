import { describe, expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { furnishPlainHouse } from '@/dev/house/furnish'
import { HOME_WIFI, NO_WIFI } from '@/dev/ports/SwitchableWifi'
import { pass, settledHome } from '../support/home'

const OTHER_WIFI = {
  onWifi: true,
  connectionId: 'other',
  name: 'Elsewhere',
  subnet: '127.0.9.0/24',
}
const ONE_POLL = 10_500
const THREE_FAILURES = 45_000

describe('a silent room', () => {
  test('is offline within 3 s of a tap, drops the taps behind it, and Retry brings it back', async () => {
    const { phone, room } = await settledHome()
    room.power = 'unplugged'
    void phone.tap('Next track')
    void phone.tap('Next track')
    await pass(2990)
    expect(phone.widget.title.text).toBe('Room offline')

    room.power = 'on'
    void phone.tap('Retry')
    await pass(200)
    expect(phone.widget.title.text).toBe('Slow Light')
  })

  test('is searched for after three failures, then less and less often', async () => {
    const { phone, room } = await settledHome()
    room.power = 'unplugged'
    phone.searches = 0
    await pass(30_000)
    expect(phone.searches).toBe(0)
    await pass(15_000)
    expect(phone.searches).toBeGreaterThan(0)

    phone.requests = []
    await pass(3_600_000)
    const polls = phone.requests.filter(({ body }) =>
      body?.includes('GetTransportInfo'),
    )
    expect(polls.length).toBeLessThan(65)
    expect(phone.searches).toBeLessThan(16)
    expect(phone.state.selectedRoomId).toBe(room.id)

    room.power = 'on'
    await pass(63_000)
    expect(phone.state.presence).toBe('online')
  })

  test('that is asleep stays selected', async () => {
    const { phone, house, room } = await settledHome({ room: 'Patio' })
    house.putToSleep(room)
    await pass(600_000)
    expect(phone.widget).toMatchObject({
      title: { text: 'Room offline' },
      room_text: { text: 'Patio' },
    })
  })

  test('that was deleted gives way to the first room, with a notice', async () => {
    const { phone, house, room, commands } = await settledHome()
    const staleTap = phone.commandFor('Pause')
    house.remove(room)
    await pass(THREE_FAILURES)
    expect(phone.widget.footnote.text).toBe(
      'Kitchen is gone. Now controlling Bedroom',
    )

    void phone.controller.send(staleTap)
    void phone.tap('Volume 10')
    await pass(300)
    expect(commands()).toEqual(['Bedroom SetVolume'])
    expect(phone.state.removedRoomName).toBeNull()
  })
})

describe('changes behind the app’s back', () => {
  test('a new address is learnt from a neighbour, even without multicast', async () => {
    const { phone, lan, room } = await settledHome()
    lan.blocksMulticast = true
    room.address = lan.takeAddress()
    await pass(ONE_POLL + 3000)
    expect(phone.state.presence).toBe('online')
  })

  test('a lone speaker’s new address is matched by its id', async () => {
    const { phone, lan, room } = await settledHome({
      room: 'Room 1',
      furnish: (house) => furnishPlainHouse(house, 1, 0),
    })
    furnishPlainHouse(lan.addHouse(), 1, 0)
    room.address = lan.takeAddress()
    await pass(THREE_FAILURES)
    expect(phone.state.presence).toBe('online')
    expect(phone.state.household.speakers).toMatchObject([
      { id: room.id, ...room.address },
    ])
  })

  test('two speakers that swap addresses never get each other’s taps', async () => {
    const { phone, house, room, commands } = await settledHome()
    const study = house.room('Study')
    phone.screenIsOn = false
    await pass(60_000)
    ;[room.address, study.address] = [study.address, room.address]
    void phone.tap('Next track')
    void phone.tap('Volume 60')
    await pass(500)
    expect(commands().sort()).toEqual(['Kitchen Next', 'Kitchen SetVolume'])
    expect(phone.shown.map(({ frame }) => frame.title.text)).not.toContain(
      'Undertow',
    )
  })

  test('renaming and regrouping show at the next poll', async () => {
    const { phone, house, room } = await settledHome()
    room.name = 'Galley'
    house.join(room, house.room('Study'))
    await pass(ONE_POLL)
    expect(phone.widget).toMatchObject({
      room_text: { text: 'Galley + 1' },
      title: { text: 'Undertow' },
      equalizer: { visible: false },
    })
  })

  test('UPnP switched off is its own state, and ends by itself', async () => {
    const { phone, house } = await settledHome()
    house.upnpOff = true
    await pass(ONE_POLL)
    expect(phone.widget.footnote.text).toBe('Turn on UPnP in the Sonos app')
    house.upnpOff = false
    await pass(ONE_POLL)
    expect(phone.widget.title.text).toBe('Slow Light')
  })
})

describe('networks', () => {
  test('off Wi-Fi the last state is greyed, and nothing is sent', async () => {
    const { phone } = await settledHome()
    const staleTap = phone.commandFor('Pause')
    phone.join(NO_WIFI)
    phone.requests = []
    void phone.controller.send(staleTap)
    await pass(120_000)
    expect(phone.widget).toMatchObject({
      title: { text: 'Slow Light' },
      subtitle: { text: 'Not on home Wi-Fi' },
      cover: { picture: { grey: true } },
      equalizer: { visible: false },
      play: { tap: null },
      preset0: { tap: null },
    })
    expect(phone.requests).toEqual([])

    phone.join(HOME_WIFI)
    await pass(100)
    expect(phone.widget.equalizer.visible).toBe(true)
  })

  test('a tap that starts the app away from home says so', async () => {
    const { phone } = await settledHome()
    phone.kill()
    phone.wifi.join(NO_WIFI)
    phone.launch()
    void phone.tap('Pause')
    await pass(100)
    expect(phone.widget.subtitle.text).toBe('Not on home Wi-Fi')
  })

  test('a friend’s speaker at the same address is neither shown nor commanded', async () => {
    const { phone, lan, room, commands } = await settledHome()
    await phone.wifi.askToReadName()
    await pass(ONE_POLL)
    const staleTap = phone.commandFor('Pause')
    const friends = furnishPlainHouse(lan.addHouse(), 2, 0)
    friends.room('Room 1').address = room.address
    lan.houses = [friends]

    phone.wifi.join({ ...OTHER_WIFI, subnet: HOME_WIFI.subnet })
    void phone.controller.send(staleTap)
    await pass(20_000)
    expect(commands()).toEqual([])
    expect(phone.widget.subtitle.text).toBe(MESSAGES.notOnHomeWifi)
    expect(phone.state.household.rooms).toHaveLength(5)

    phone.requests = []
    await pass(600_000)
    expect(phone.requests).toEqual([])
  })

  test('a new router needs no setup, and becomes home', async () => {
    const { phone, lan, house, room } = await settledHome()
    for (const speaker of house.speakers) speaker.address = lan.takeAddress()
    phone.join(OTHER_WIFI)
    await pass(6000)
    expect(phone.state.presence).toBe('online')
    room.power = 'unplugged'
    await pass(ONE_POLL + 3000)
    expect(phone.state.presence).toBe('offline')
  })

  test('Wi-Fi without internet costs only the art that lives there', async () => {
    const { phone, lan } = await settledHome()
    lan.hasInternet = false
    phone.pin('Dinner Jazz')
    await pass(0)
    void phone.tap('Play Dinner Jazz')
    await pass(9000)
    expect(phone.widget).toMatchObject({
      title: { text: 'Second Helping' },
      pin0_art: { picture: null },
    })
    lan.hasInternet = true
    await pass(ONE_POLL)
    expect(phone.widget.pin0_art.picture).not.toBeNull()
  })
})
