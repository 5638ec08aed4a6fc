import { onTestFinished, vi } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { serveLan } from '@/dev/house/serveLan'
import { loopbackSsdp, nodeHttp } from '@/dev/ports/nodeNetwork'
import { inProcessLan } from '@/dev/house/inProcessLan'
import { Phone } from './Phone'

/** Lets the fake clock run. */
export const pass = (ms) => vi.advanceTimersByTimeAsync(ms)

function assemble({ lan, http, ssdp }, furnish) {
  const house = furnish(lan.addHouse())
  const arrivals = []
  lan.onArrival = (arrival) => arrivals.push({ ...arrival, at: Date.now() })
  return {
    lan,
    house,
    arrivals,
    phone: new Phone({ http, ssdp }),
    sent: (action) => arrivals.filter((each) => each.action === action),
    /** The requests that change something, as "Kitchen Pause". */
    commands: () =>
      arrivals
        .filter(
          ({ method, action }) =>
            method === 'POST' && !/^(Get|Browse)/.test(action),
        )
        .map(({ speaker, action }) => `${speaker.name} ${action}`),
  }
}

/** A phone and a house on a fake clock, for behaviour that takes minutes. Nothing is set up yet. */
export function simulatedHome(furnish = furnishDemoHouse) {
  vi.useFakeTimers({
    toFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'Date',
    ],
  })
  vi.clearAllTimers()
  vi.setSystemTime('2030-01-01T12:00:00Z')
  const home = assemble(inProcessLan(), furnish)
  home.lan.roundTripMs = 40
  return home
}

/** The same, set up on a room, with a widget placed and polling. */
export async function settledHome({
  room = 'Kitchen',
  pins = [],
  furnish,
} = {}) {
  const home = simulatedHome(furnish)
  const { phone, house } = home
  void phone.controller.discovery.search()
  await pass(8100)
  phone.controller.discovery.chooseRoom(house.room(room).id)
  void phone.controller.favorites.load()
  await pass(1000)
  phone.pin(...pins)
  await pass(500)
  home.arrivals.length = 0
  return { ...home, room: house.room(room) }
}

/** A phone and a house on real loopback sockets and the real clock, set up on the Kitchen. */
export async function socketHome({
  pins = [],
  furnish = furnishDemoHouse,
} = {}) {
  vi.useRealTimers()
  const { lan, searchAddress, close } = await serveLan()
  const home = assemble(
    { lan, http: nodeHttp, ssdp: loopbackSsdp(searchAddress) },
    furnish,
  )
  const { phone, house } = home
  onTestFinished(() => {
    phone.kill()
    close()
  })
  const room = house.room('Kitchen')
  void phone.controller.discovery.search()
  await until(() => phone.state.discovery.found.length > 0)
  phone.controller.discovery.chooseRoom(room.id)
  // Spares each test the rest of the search's 8 s.
  phone.restart()
  void phone.controller.wake()
  await phone.controller.favorites.load()
  phone.pin(...pins)
  await until(() => phone.state.presence === 'online')
  home.arrivals.length = 0
  return { ...home, room }
}

export const until = (condition) =>
  vi.waitUntil(condition, { timeout: 10_000, interval: 5 })
