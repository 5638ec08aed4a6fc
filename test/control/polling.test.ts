import { expect, test, vi } from 'vitest'
import { pass, settledHome } from '../support/home'

const seconds = (clock) =>
  clock.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)

test('the countdown steps each second, and never stutters at a poll', async () => {
  const { phone, lan } = await settledHome()
  const steps = []
  let last = seconds(phone.widget.clock.text)
  for (let time = 0; time < 45_000; time += 50) {
    lan.roundTripMs = time % 700
    await pass(50)
    const left = seconds(phone.widget.clock.text)
    if (left !== last) steps.push({ time, by: last - left })
    last = left
  }
  expect(steps).toHaveLength(45)
  steps
    .slice(1)
    .forEach((step, index) =>
      expect(step).toEqual({ time: steps[index].time + 1000, by: 1 }),
    )
})

test('an unchanged poll writes nothing and sends no full frame', async () => {
  const { phone, sent } = await settledHome()
  const write = vi.spyOn(phone.storage, 'setItem')
  const frames = phone.shown.length
  await pass(100_000)
  expect(sent('GetPositionInfo')).toHaveLength(10)
  expect(write).not.toHaveBeenCalled()
  expect(phone.shown).toHaveLength(frames)
  expect(JSON.stringify(phone.schedule.ticks)).not.toContain('picture')
})

test('the next track shows as the last one ends', async () => {
  const { phone, room } = await settledHome()
  room.deck.seekTime(176)
  void phone.controller.wake()
  await pass(4600)
  expect(phone.widget.title.text).toBe('Salt on the Window')
})

test('the equalizer waits for a buffering station, which is re-read until it plays', async () => {
  const { phone, room } = await settledHome({ room: 'Bedroom' })
  room.deck.stop()
  room.deck.bufferingMs = 3000
  await pass(10_000)
  void phone.tap('Play')
  await pass(2500)
  expect(phone.widget).toMatchObject({
    play: { label: 'Stop' },
    equalizer: { visible: false },
  })
  await pass(1600)
  expect(phone.widget.equalizer.visible).toBe(true)
})

test('with the screen off there is no timer and no request', async () => {
  const { phone, arrivals } = await settledHome()
  phone.screenIsOn = false
  await pass(60_000)
  expect(arrivals).toEqual([])
  expect(vi.getTimerCount()).toBe(0)
})

test('with live updates off taps work, and old state does not look live', async () => {
  const { phone, room, sent } = await settledHome()
  void phone.send({ type: 'stopLiveUpdates' })
  await pass(60_000)
  expect(sent('GetPositionInfo')).toEqual([])
  expect(phone.widget).toMatchObject({
    equalizer: { visible: false },
    timeline: { visible: false },
  })

  void phone.tap('Next track')
  await pass(300)
  expect(room.deck.now().index).toBe(2)
  expect(phone.widget).toMatchObject({
    title: { text: 'Salt on the Window' },
    timeline: { visible: false },
  })
})

test('the open app polls by itself, and not twice beside a widget', async () => {
  const { phone, sent } = await settledHome()
  phone.controller.setAppOpen(true)
  await pass(30_500)
  phone.screenIsOn = false
  await pass(30_000)
  expect(sent('GetPositionInfo')).toHaveLength(7)
})

test('the open app keeps polling after the clock is put back', async () => {
  const { phone, sent } = await settledHome()
  phone.screenIsOn = false
  phone.controller.setAppOpen(true)
  await pass(1000)
  vi.setSystemTime(Date.now() - 5000)
  await pass(25_000)
  expect(sent('GetPositionInfo')).toHaveLength(3)
})
