import { describe, expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { pass, settledHome } from '../support/home'

describe('a tap', () => {
  test('shows at once, and goes out with no read first', async () => {
    const { phone, arrivals, room } = await settledHome()
    void phone.tap('Pause')
    await pass(0)
    expect(phone.widget.play.label).toBe('Play')
    expect(phone.widget.equalizer.visible).toBe(false)

    await pass(39)
    expect(arrivals.map(({ action }) => action)).toEqual(['Pause'])
    expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')
    await pass(41)
    expect(arrivals.map(({ action }) => action)).toContain('GetTransportInfo')
  })

  test('works from a cold start, after confirming the speaker', async () => {
    const { phone, arrivals } = await settledHome()
    phone.restart()
    void phone.tap('Next track')
    await pass(79)
    expect(arrivals.map(({ action }) => action)).toEqual([
      'GetZoneGroupState',
      'Next',
    ])
    expect(phone.widget.cover.picture).not.toBeNull()
    await pass(100)
    expect(phone.widget.title.text).toBe('Salt on the Window')
  })

  test('goes to the coordinator of a grouped room', async () => {
    const { phone, house, room, commands } = await settledHome({
      room: 'Patio',
    })
    house.join(room, house.room('Bedroom'))
    await pass(10_000)
    void phone.tap('Stop')
    await pass(200)
    expect(commands()).toEqual(['Bedroom Stop'])
  })

  test('finds the new coordinator when another app has just regrouped the room', async () => {
    const { phone, house, room } = await settledHome()
    house.room('Study').deck.play()
    house.join(room, house.room('Study'))
    void phone.tap('Pause')
    await pass(400)
    expect(house.room('Study').deck.now().state).toBe('PAUSED_PLAYBACK')
    expect(phone.state.notice).toBeNull()
  })

  test('reaches the room that it was drawn for, not the one selected since', async () => {
    const { phone, house, commands } = await settledHome()
    const command = phone.commandFor('Next track')
    phone.controller.rooms.select(house.room('Study').id)
    void phone.send({ type: 'tap', command, at: Date.now() })
    await pass(500)
    expect(commands()).toEqual(['Kitchen Next'])
    expect(phone.widget.title.text).toBe('Undertow')
  })

  test('is dropped when it arrives long after it was made', async () => {
    const { phone, commands } = await settledHome()
    void phone.send({
      type: 'tap',
      command: phone.commandFor('Pause'),
      at: Date.now() - 60_000,
    })
    await pass(500)
    expect(commands()).toEqual([])
  })

  test('that is refused is undone and explained, and the room stays online', async () => {
    const { phone, lan } = await settledHome()
    lan.faults.push({ action: 'Pause', refuse: 501 })
    void phone.tap('Pause')
    await pass(300)
    expect(phone.widget.play.label).toBe('Pause')
    expect(phone.widget.footnote.text).toBe(MESSAGES.commandRefused)
    await pass(4000)
    expect(phone.widget.timeline.visible).toBe(true)
  })
})

describe('volume', () => {
  test('of a group keeps the balance between its rooms', async () => {
    const { phone, house, room, commands } = await settledHome()
    const study = house.room('Study')
    house.join(study, room)
    room.volume = 20
    await pass(10_000)
    void phone.tap('Volume 60')
    await pass(300)
    expect(commands()).toEqual([
      'Kitchen SnapshotGroupVolume',
      'Kitchen SetGroupVolume',
    ])
    expect([room.volume, study.volume]).toEqual([40, 80])
  })

  test('shows mute, and choosing a level unmutes', async () => {
    const { phone, room, commands } = await settledHome()
    void phone.tap('Mute')
    await pass(300)
    expect(room.muted).toBe(true)
    expect(phone.widget.mute_icon.glyph).toBe('muted')
    void phone.tap('Volume 10')
    await pass(300)
    expect(commands().slice(1)).toEqual([
      'Kitchen SetVolume',
      'Kitchen SetMute',
    ])
    expect(room).toMatchObject({ volume: 10, muted: false })
  })

  test('rises by at most 20 for one tap on a bar, from the true level', async () => {
    const { phone, room } = await settledHome()
    phone.controller.settings.setVolumeMode('SLIDER')
    await pass(300)
    phone.restart()
    room.volume = 5
    void phone.tap('Volume 100')
    await pass(300)
    expect(room.volume).toBe(25)
  })

  test('rises by at most 20 even when the reply to a bar is lost', async () => {
    const { phone, lan, room } = await settledHome()
    phone.controller.settings.setVolumeMode('SLIDER')
    await pass(0)
    lan.faults.push({ action: 'SetVolume', wire: 'hangUpAfter', times: 1 })
    void phone.tap('Volume 100')
    await pass(1000)
    expect(room.volume).toBe(45)
  })

  test('steps down from a level that was just changed by hand', async () => {
    const { phone, room } = await settledHome()
    phone.controller.settings.setVolumeMode('SLIDER')
    await pass(0)
    room.volume = 8
    void phone.tap('Volume down')
    await pass(3000)
    expect(room.volume).toBe(6)
    expect(phone.widget.level.text).toBe('6')
  })

  test('is sent at most every 250 ms during a drag, with one snapshot', async () => {
    const { phone, house, room, sent } = await settledHome()
    house.join(house.room('Patio'), room)
    await pass(10_000)
    for (let level = 1; level <= 70; level++) {
      phone.controller.dragVolume(room.id, level)
      await pass(16)
    }
    void phone.controller.send({
      type: 'setVolume',
      roomId: room.id,
      level: 71,
    })
    await pass(1000)

    const times = sent('SetGroupVolume').map(({ at }) => at)
    expect(times.length).toBeGreaterThan(3)
    times
      .slice(1)
      .forEach((at, index) =>
        expect(at - times[index]).toBeGreaterThanOrEqual(250),
      )
    expect(sent('SnapshotGroupVolume')).toHaveLength(1)
    expect(room.volume).toBe(71)
  })
})

describe('races', () => {
  test('a poll begun before a command does not undo it', async () => {
    const { phone, lan } = await settledHome()
    lan.faults.push({ action: 'GetTransportInfo', replyLagMs: 2000, times: 1 })
    void phone.controller.wake()
    await pass(100)
    void phone.tap('Pause')
    await pass(0)
    const from = phone.shown.length - 1
    await pass(5000)
    expect(
      new Set(phone.shown.slice(from).map(({ frame }) => frame.play.label)),
    ).toEqual(new Set(['Play']))
  })

  test('a slow old cover does not replace a new one, and text does not wait for art', async () => {
    const { phone, lan } = await settledHome({ pins: ['Dinner Jazz'] })
    lan.faults.push({ action: 'art', lagMs: 3000, times: 1 })
    void phone.tap('Next track')
    await pass(200)
    expect(phone.widget.title.text).toBe('Salt on the Window')
    expect(phone.widget.placeholder.visible).toBe(true)

    void phone.tap('Play Dinner Jazz')
    await pass(1000)
    const { picture } = phone.widget.cover
    expect(picture).not.toBeNull()
    await pass(4000)
    expect(phone.widget.cover.picture).toEqual(picture)
  })

  test('switching rooms mid-request shows nothing from the old room', async () => {
    const { phone, lan, house, room } = await settledHome()
    lan.faults.push(
      { speaker: room, action: 'Next', lagMs: Infinity },
      { speaker: room, lagMs: 1000 },
    )
    void phone.controller.wake()
    void phone.tap('Next track')
    await pass(100)
    const from = phone.shown.length
    phone.controller.rooms.select(house.room('Study').id)
    await pass(6000)
    const titles = phone.shown.slice(from).map(({ frame }) => frame.title.text)
    expect(new Set(titles)).toEqual(new Set([MESSAGES.connecting, 'Undertow']))
  })

  test('a process killed mid-command leaves nothing stuck', async () => {
    const { phone, lan } = await settledHome({ pins: ['Dinner Jazz'] })
    lan.faults.push({ action: 'AddURIToQueue', lagMs: Infinity, times: 1 })
    void phone.tap('Play Dinner Jazz')
    await pass(500)
    phone.kill()
    await pass(15_000)
    expect(phone.widget).toMatchObject({
      pin0_spin: { visible: false },
      equalizer: { visible: false },
      timeline: { visible: false },
      refresh: { visible: true },
    })

    phone.launch()
    void phone.tap('Play Dinner Jazz')
    await pass(1000)
    expect(phone.widget.title.text).toBe('Second Helping')
  })
})
