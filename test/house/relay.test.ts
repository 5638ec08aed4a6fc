import { on, once } from 'node:events'
import { expect, onTestFinished, test } from 'vitest'
import { WebSocket } from 'ws'
import { furnishDemoHouse, furnishPlainHouse } from '@/dev/house/furnish'
import { serveLan } from '@/dev/house/serveLan'
import { realHousehold } from '@/dev/relay/households'
import { servePage } from '@/dev/relay/servePage'
import { soapRequest } from '@/lib/speakers/upnp/soap'

async function relayToKitchen() {
  const { lan, close } = await serveLan()
  const house = furnishDemoHouse(lan.addHouse())
  const { host, port } = house.room('Kitchen').address
  const page = await servePage(
    { serve: (_, response) => response.end() },
    await realHousehold(`${host}:${port}`),
    0,
  )
  onTestFinished(() => {
    page.close()
    close()
  })
  const connect = (origin = page.url) =>
    new WebSocket(`${page.url}/relay`, { origin })
  return { lan, house, connect }
}

test('the relay serves only the dev page’s origin', async () => {
  const { connect } = await relayToKitchen()
  const [error] = await once(connect('http://localhost:1'), 'error')
  expect(error.message).toContain('403')
})

test('the relay forwards only to the household, and to art that it has named', async () => {
  const { lan, house, connect } = await relayToKitchen()
  const neighbour = furnishPlainHouse(lan.addHouse(), 1, 0).room('Room 1')
  const socket = connect()
  await once(socket, 'open')
  const forwards = async (request) => {
    socket.send(
      JSON.stringify({
        id: 1,
        type: 'http',
        request: { method: 'GET', ...request },
      }),
    )
    for await (const [data] of on(socket, 'message')) {
      const { type } = JSON.parse(data)
      if (type === 'end' || type === 'error') return type === 'end'
    }
  }
  const askKitchen = (call) => {
    const { path, ...request } = soapRequest(call)
    return forwards({
      ...request,
      method: 'POST',
      url: new URL(path, house.room('Kitchen').location).href,
    })
  }
  const study = { url: house.room('Study').location }
  const cover = { url: `${house.artOrigin}/covers/waves?size=800&format=png` }
  expect([await forwards(study), await forwards(cover)]).toEqual([false, false])

  await askKitchen(['ZoneGroupTopology', 'GetZoneGroupState'])
  const page = {
    BrowseFlag: 'BrowseDirectChildren',
    Filter: '*',
    StartingIndex: 0,
    RequestedCount: 0,
    SortCriteria: '',
  }
  await askKitchen([
    'ContentDirectory',
    'Browse',
    { ObjectID: 'FV:2', ...page },
  ])
  expect([await forwards(study), await forwards(cover)]).toEqual([true, true])

  expect(await forwards({ url: neighbour.location })).toBe(false)
  expect(await forwards({ url: `${house.artOrigin}/other` })).toBe(false)
  expect(await forwards({ ...cover, method: 'POST', body: 'x' })).toBe(false)
})
