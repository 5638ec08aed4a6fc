import { expect, test } from 'vitest'
import { isLocalHost } from '@/lib/network/isLocalHost'
import { pass, settledHome, simulatedHome } from '../support/home'

// These homes have no sockets, so the outside addresses below are only ever text.
const OUTSIDE = { host: '203.0.113.9', port: 1400 }
const urls = (phone) => phone.requests.map(({ url }) => url).join(' ')
const redirectTo = (location) => ({ status: 307, headers: { location } })

test('only private addresses and the phone’s own subnet are local', () => {
  for (const host of [
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.20',
    '169.254.3.4',
    '198.51.100.7',
  ]) {
    expect(isLocalHost(host, '198.51.100.0/24'), host).toBe(true)
  }
  for (const host of [
    '203.0.113.9',
    '172.32.0.1',
    '0.0.0.0',
    '0x7f.0.0.1',
    '10.1',
    'sonos.example',
  ]) {
    expect(isLocalHost(host, '198.51.100.0/24'), host).toBe(false)
  }
})

test('an outside address in a search reply or the topology is never asked', async () => {
  const { phone, house } = simulatedHome()
  house.room('Kitchen').address = OUTSIDE
  void phone.controller.discovery.search()
  await pass(9000)
  phone.controller.discovery.chooseRoom(house.room('Kitchen').id)
  await pass(60_000)
  expect(phone.state.presence).toBe('offline')
  expect(urls(phone)).not.toContain(OUTSIDE.host)
})

test('a control request follows no redirect', async () => {
  const { phone, lan } = await settledHome()
  lan.faults.push({ reply: redirectTo(`http://${OUTSIDE.host}/`) })
  void phone.tap('Pause')
  await pass(20_000)
  expect(urls(phone)).not.toContain(OUTSIDE.host)
})

test('art follows a few redirects, over HTTP only and with no credentials', async () => {
  const { phone, lan, house } = await settledHome()
  const cover = `${house.artOrigin}/covers/dots?size=1&format=png`
  const load = async (url) => {
    const uri = phone.controller.art.load(url)
    await pass(1000)
    return uri
  }
  lan.faults = [{ action: 'art', times: 2, reply: redirectTo(cover) }]
  expect(await load('/moved')).not.toBeNull()

  phone.requests = []
  lan.faults = [{ action: 'art', reply: redirectTo('/again') }]
  expect(await load('/loop')).toBeNull()
  expect(phone.requests).toHaveLength(4)

  lan.faults = [{ action: 'art', reply: redirectTo('file:///covers/dots') }]
  phone.requests = []
  for (const url of [
    '/to-file',
    'content://media/1',
    cover.replace('//', '//name:secret@'),
    'http://',
  ]) {
    expect(await load(url), url).toBeNull()
  }
  expect(phone.requests).toHaveLength(1)
})
