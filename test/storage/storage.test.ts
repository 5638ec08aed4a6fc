import { describe, expect, test, vi } from 'vitest'
import { memoryArtFiles } from '@/dev/ports/memoryPorts'
import { ArtCache } from '@/lib/art/ArtCache'
import { DEFAULTS, RECORD_NAMES, storageKey } from '@/lib/stores/records'
import { pass, settledHome, simulatedHome } from '../support/home'
import format1 from './format-1.json'

const storedState = (phone) =>
  Object.fromEntries(RECORD_NAMES.map((name) => [name, phone.state[name]]))
const sample = Object.fromEntries(
  RECORD_NAMES.map((name) => [name, format1[storageKey(name)].value]),
)

async function phoneHolding(changes = {}) {
  const { phone } = simulatedHome()
  for (const [key, record] of Object.entries(format1))
    phone.records.set(key, changes[key] ?? JSON.stringify(record))
  phone.restart()
  await pass(500)
  return phone
}

// The sample is what 1.0.0 stores. It never changes: later releases must open it.
test('format 1 opens whole', async () => {
  expect(storedState(await phoneHolding())).toEqual(sample)
})

describe.each([
  '{"version":1,"val',
  'null',
  '{"version":1,"value":{"odd":1}}',
  '{"version":9,"value":[]}',
])('a record damaged to %s', (damage) => {
  test.each(['pins', 'appearance', 'volumeConfig', 'playback', 'household'])(
    'costs only %s',
    async (name) => {
      const phone = await phoneHolding({ [storageKey(name)]: damage })
      expect(storedState(phone)).toEqual({ ...sample, [name]: DEFAULTS[name] })
      expect(phone.records.get(storageKey(name))).toBe(damage)
    },
  )
})

test('a failed read never has defaults written over it', async () => {
  const { phone } = await settledHome({ pins: ['Garden', 'Deep Focus'] })
  phone.controller.settings.setAppearance({ background: 'plum' })
  await pass(500)
  const before = new Map(phone.records)
  const read = vi
    .spyOn(phone.storage, 'getItem')
    .mockRejectedValue(new Error('locked'))
  phone.restart()
  await pass(100)
  phone.controller.settings.setAppearance({ accent: 'lime' })
  await pass(1000)
  expect(phone.state.storageProblem).toBe('read')
  expect(phone.records).toEqual(before)

  read.mockRestore()
  void phone.controller.wake()
  await pass(1000)
  expect(phone.state).toMatchObject({
    storageProblem: null,
    presence: 'online',
    appearance: { background: 'plum' },
  })
  expect(phone.state.pins).toHaveLength(2)
})

test('a failed write is reported, and made good at the next poll', async () => {
  const { phone } = await settledHome()
  vi.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('full'))
  phone.pin('Garden')
  await pass(100)
  expect(phone.state.storageProblem).toBe('write')
  await pass(10_000)
  expect(phone.state.storageProblem).toBeNull()
  expect(phone.records.get('tunesill.pins')).toContain('Garden')
})

test('a drag is written in few steps, and its last value is kept', async () => {
  const { phone } = await settledHome()
  const write = vi.spyOn(phone.storage, 'setItem')
  for (let transparency = 1; transparency <= 60; transparency++) {
    phone.controller.settings.setAppearance({ transparency })
    await pass(16)
  }
  await pass(200)
  expect(write.mock.calls.length).toBeLessThan(8)
  phone.restart()
  await pass(10)
  expect(phone.state.appearance.transparency).toBe(60)
})

test('forgetting leaves nothing, and replies in flight bring nothing back', async () => {
  const { phone, lan, commands } = await settledHome({ pins: ['Garden'] })
  phone.controller.settings.setAppearance({ background: 'plum' })
  lan.faults.push({ replyLagMs: 1000 })
  phone.pin('Night Drive')
  void phone.controller.discovery.search()
  void phone.controller.favorites.load()
  void phone.controller.wake()
  void phone.tap('Play Garden')
  await pass(200)
  void phone.controller.discovery.forgetAll()
  phone.requests = []
  await pass(60_000)

  expect([...phone.records.keys()]).toEqual(['tunesill.appearance'])
  expect(phone.files.size).toBe(0)
  expect(phone.requests).toEqual([])
  expect(commands()).toEqual(['Kitchen AddURIToQueue'])
  expect(JSON.stringify([phone.state, phone.shown.at(-1)])).not.toMatch(
    /Kitchen|RINCON|Garden|Slow Light|file:/,
  )
  expect(phone.widget.title.text).toBe('Tap to set up')
})

describe('art', () => {
  test('stays within 30 MB, oldest out first', async () => {
    simulatedHome()
    const files = new Map()
    for (let number = 1; number <= 10; number++) {
      await new ArtCache(memoryArtFiles(files)).add(
        `/cover${number}`,
        new Uint8Array(4_000_000),
      )
      await pass(1000)
    }
    const cache = new ArtCache(memoryArtFiles(files))
    expect(files.size).toBe(7)
    expect(await cache.locate('/cover3')).toBeNull()
    expect(await cache.locate('/cover4')).not.toBeNull()
  })

  test('that the system deleted is fetched again', async () => {
    const { phone } = await settledHome({ pins: ['Garden'] })
    phone.files.clear()
    await pass(10_000)
    expect(phone.files.size).toBe(2)
    expect(phone.widget.pin0_art.picture).not.toBeNull()
  })

  test('is all that a full disk costs', async () => {
    const { phone } = await settledHome()
    vi.spyOn(phone.artFiles, 'write').mockRejectedValue(new Error('full'))
    void phone.tap('Next track')
    await pass(500)
    expect(phone.widget).toMatchObject({
      title: { text: 'Salt on the Window' },
      placeholder: { visible: true },
    })
  })
})
