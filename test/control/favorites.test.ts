import { describe, expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { furnishPlainHouse } from '@/dev/house/furnish'
import { elements, envelope } from '@/dev/house/markup'
import { pass, settledHome } from '../support/home'

const titles = (phone) => phone.state.pins.map(({ title }) => title)

async function reload(phone) {
  void phone.controller.favorites.load()
  await pass(9000)
  return phone.state.library
}

describe('the list', () => {
  test('holds every favorite and playlist, across short pages', async () => {
    const { phone, house } = await settledHome()
    house.pageLimit = 3
    const { items } = await reload(phone)
    expect(items.map(({ title }) => title)).toEqual(
      house.saved.map(({ title }) => title),
    )
  })

  test('comes from another room while the selected one is off', async () => {
    const { phone, room } = await settledHome()
    room.power = 'unplugged'
    expect((await reload(phone)).status).toBe('ready')
  })

  test('is refused when its pages never end', async () => {
    const { phone, lan, sent } = await settledHome()
    const page = elements({ Result: '', NumberReturned: 1, TotalMatches: 9000 })
    const body = envelope(`<BrowseResponse>${page}</BrowseResponse>`)
    lan.faults.push({ action: 'Browse', reply: { status: 200, body } })
    expect((await reload(phone)).status).toBe('failed')
    expect(sent('Browse')).toHaveLength(400)
  })

  test('is refused at its first page when it is past the limit', async () => {
    const { phone, sent } = await settledHome({
      room: 'Room 1',
      furnish: (house) => furnishPlainHouse(house, 1, 10_001),
    })
    expect((await reload(phone)).status).toBe('failed')
    expect(sent('Browse')).toHaveLength(2)
  })
})

describe('pins', () => {
  test('stop at five, and refuse duplicates and shortcuts', async () => {
    const { phone } = await settledHome({
      pins: ['Garden', 'Deep Focus', 'Dinner Jazz', 'Night Drive'],
    })
    const outcomes = phone.pin(
      'Garden',
      'New Releases',
      'Far Ridge',
      'Courtyard',
    )
    expect(outcomes.map(({ message }) => message)).toEqual([
      'Already pinned',
      MESSAGES.shortcut,
      undefined,
      'Remove one to add another (max 5)',
    ])
  })

  test('stay contiguous, and an undo restores the slot', async () => {
    const { phone } = await settledHome({
      pins: ['Garden', 'Deep Focus', 'Dinner Jazz'],
    })
    const undo = phone.controller.favorites.unpin(phone.state.pins[1].id)
    expect(titles(phone)).toEqual(['Garden', 'Dinner Jazz'])
    undo()
    phone.controller.favorites.move(0, 2)
    expect(titles(phone)).toEqual(['Deep Focus', 'Dinner Jazz', 'Garden'])
  })

  test('survive the speakers renumbering and renaming their favorites', async () => {
    const { phone, house, room } = await settledHome({ pins: ['Night Drive'] })
    house.saved.find(({ title }) => title === 'Night Drive').title =
      'After Dark'
    house.saved.reverse()
    house.firstFavoriteNumber = 40
    await reload(phone)
    void phone.tap('Play After Dark')
    await pass(1000)
    expect(room.deck.now().track.title).toBe('Sodium Lamps')
  })
})

describe('starting', () => {
  test.each([
    ['Morning Radio', 'Paper Boats'],
    ['Courtyard', 'Courtyard'],
    ['Far Ridge', 'Slow Light'],
    ['Dinner Jazz', 'Second Helping'],
    ['Garden', 'Runner Beans'],
  ])('%s plays on the whole group, and keeps the queue', async (pin, title) => {
    const { phone, house, room } = await settledHome({
      room: 'Patio',
      pins: [pin],
    })
    const study = house.room('Study')
    const queued = [...study.deck.queue]
    study.deck.load({ kind: 'lineIn' })
    house.join(room, study)
    await pass(10_000)

    void phone.tap(`Play ${pin}`)
    await pass(0)
    expect(phone.widget.pin0_spin.visible).toBe(true)
    await pass(400)
    expect(phone.widget).toMatchObject({
      title: { text: title },
      room_text: { text: 'Patio + 1' },
      equalizer: { visible: true },
      pin0_spin: { visible: false },
    })
    expect(study.deck.queue.slice(0, 3)).toEqual(queued)
  })

  test('turns shuffle off, and keeps repeat', async () => {
    const { phone, room } = await settledHome({
      room: 'Bedroom',
      pins: ['Dinner Jazz'],
    })
    room.deck.playMode = 'SHUFFLE'
    void phone.tap('Play Dinner Jazz')
    await pass(1000)
    expect(room.deck.playMode).toBe('REPEAT_ALL')
  })

  test('slowly says so, ignores more taps, and holds up no volume change', async () => {
    const { phone, lan, room, sent } = await settledHome({
      pins: ['Dinner Jazz'],
    })
    lan.faults.push({ action: 'AddURIToQueue', lagMs: 20_000 })
    void phone.tap('Play Dinner Jazz')
    await pass(1600)
    expect(phone.widget.subtitle.text).toBe('Starting…')
    expect(phone.widget.pin0_spin.visible).toBe(false)

    void phone.tap('Play Dinner Jazz')
    void phone.tap('Volume 10')
    await pass(100)
    expect(room.volume).toBe(10)
    await pass(19_000)
    expect(sent('AddURIToQueue')).toHaveLength(1)
    expect(phone.widget.title.text).toBe('Second Helping')
    expect(phone.shown.map(({ frame }) => frame.title.text)).not.toContain(
      'Room offline',
    )
  })

  test.each(['AddURIToQueue', 'Play'])(
    'is cancelled by Pause during a slow %s',
    async (action) => {
      const { phone, lan, room } = await settledHome({ pins: ['Dinner Jazz'] })
      lan.faults.push({ action, lagMs: 8000 })
      void phone.tap('Play Dinner Jazz')
      await pass(2000)
      void phone.tap('Pause')
      await pass(100)
      expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')
      await pass(10_000)
      expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')
      expect(phone.state.pinStart).toBeNull()
    },
  )

  test('keeps its background task open while a Play is still on the wire', async () => {
    const { phone, lan, room } = await settledHome({ pins: ['Morning Radio'] })
    lan.faults.push({ action: 'Play', lagMs: 6000 })
    void phone.tap('Play Morning Radio')
    await pass(60)
    room.address = lan.takeAddress()
    const endedAt = phone.tap('Pause').then(() => Date.now())
    const pausedAt = Date.now()
    await pass(12_000)
    expect((await endedAt) - pausedAt).toBeGreaterThan(6000)
    expect(room.deck.now().state).toBe('STOPPED')
  })

  test('gives up after 30 s without calling the room offline', async () => {
    const { phone, lan } = await settledHome({ pins: ['Dinner Jazz'] })
    lan.faults.push({ action: 'AddURIToQueue', lagMs: Infinity })
    void phone.tap('Play Dinner Jazz')
    await pass(31_000)
    expect(phone.widget.footnote.text).toBe(MESSAGES.startFailed)
    expect(phone.state.presence).toBe('online')
  })

  test('on an unplugged room says "Room offline" within 3 s', async () => {
    const { phone, room } = await settledHome({ pins: ['Dinner Jazz'] })
    room.power = 'unplugged'
    void phone.tap('Play Dinner Jazz')
    await pass(2990)
    expect(phone.widget.title.text).toBe('Room offline')
  })

  test('never queues twice when the reply to the add is lost', async () => {
    const { phone, lan, room } = await settledHome({ pins: ['Dinner Jazz'] })
    const before = room.deck.queue.length
    lan.faults.push({ action: 'AddURIToQueue', wire: 'hangUpAfter' })
    void phone.tap('Play Dinner Jazz')
    await pass(1000)
    expect(room.deck.queue).toHaveLength(before + 3)
    expect(room.deck.now().index).toBe(before)
  })

  test.each([
    ['Dinner Jazz', { action: 'AddURIToQueue', refuse: 800 }],
    ['Morning Radio', { action: 'SetAVTransportURI', refuse: 714 }],
    ['Morning Radio', { action: 'Play', refuse: 701 }],
  ])(
    '%s, refused as %j, flashes and leaves the music playing',
    async (pin, fault) => {
      const { phone, lan, room } = await settledHome({ pins: [pin] })
      lan.faults.push({ ...fault, times: 1 })
      void phone.tap(`Play ${pin}`)
      await pass(600)
      expect(phone.widget).toMatchObject({
        pin0_error: { visible: true },
        pin0_spin: { visible: false },
      })
      expect(room.deck.now()).toMatchObject({
        state: 'PLAYING',
        track: { title: 'Slow Light' },
      })
      expect(room.deck.now().positionSec).toBeGreaterThan(38)
      await pass(2000)
      expect(phone.widget.pin0_error.visible).toBe(false)
    },
  )
})
