import { sameAddress } from '@/lib/speakers/address'
import type { Address } from '@/lib/speakers/types'
import { sleep } from '@/lib/time'
import type { DemoSpeaker } from './DemoSpeaker'
import { transmit, type Fault } from './faults'
import { House } from './House'
import { answerGet, coverReply } from './pages'
import { searchReplies, strayReply } from './searchReplies'
import { answerSoap, faultReply, readSoapCall } from './soapEndpoint'
import type { Connection, WireReply, WireRequest } from './wire'

export interface Arrival extends WireRequest {
  /** Absent at the art server. */
  speaker?: DemoSpeaker
  action: string
  args: Record<string, string>
}

/** A home network with demo households on it. `serveLan` gives it sockets. */
export class Lan {
  houses: House[] = []
  faults: Fault[] = []
  roundTripMs = 0
  blocksMulticast = false
  hasInternet = true
  /** Called for each request that reaches a device. */
  onArrival?: (arrival: Arrival) => void
  readonly artServer: Address
  private readonly free: Address[]
  private built = 0

  constructor(readonly addresses: Address[]) {
    this.free = [...addresses]
    this.artServer = this.takeAddress()
  }

  takeAddress(): Address {
    const address = this.free.shift()
    if (!address) throw new Error('The demo network has no address left')
    return address
  }

  addHouse(): House {
    const house = new House(
      ++this.built,
      () => this.takeAddress(),
      this.artOrigin,
    )
    this.houses.push(house)
    return house
  }

  answerSearch(message: string): string[] {
    if (this.blocksMulticast) return []
    const speakers = this.houses.flatMap((house) =>
      searchReplies(house, message),
    )
    return [strayReply(this.artOrigin), ...speakers]
  }

  /** Where nothing would answer, the connection is simply left open. */
  async answer(
    address: Address,
    request: WireRequest,
    connection: Connection,
  ): Promise<void> {
    await pause(this.roundTripMs / 2)
    const speaker = this.houses
      .flatMap(({ speakers }) => speakers)
      .find((each) => each.power === 'on' && sameAddress(each.address, address))
    const house = this.houses.find(
      ({ speakers }) => speaker && speakers.includes(speaker),
    )
    const isArtServer = this.hasInternet && sameAddress(address, this.artServer)
    const isPost = request.method === 'POST'
    // Real speakers never answer a chunked request.
    if (
      (!speaker && !isArtServer) ||
      (isPost && !request.headers['content-length'])
    )
      return

    const call = isPost ? readSoapCall(request.body) : null
    const action =
      call?.action ?? (request.path.endsWith('.xml') ? 'description' : 'art')
    this.onArrival?.({ ...request, speaker, action, args: call?.args ?? {} })
    const run = (): WireReply => {
      if (!house || !speaker)
        return coverReply(
          /^\/covers\/(\w+)\?size=\d+&format/.exec(request.path)?.[1],
        )
      if (house.upnpOff) return { status: 403 }
      return isPost
        ? answerSoap(house, speaker, request, call)
        : answerGet(house, speaker, request.path)
    }

    const fault = this.takeFault(speaker, action)
    await pause(fault.lagMs)
    if (fault.wire === 'hangUpBefore') return connection.reset()
    const reply =
      fault.reply ?? (fault.refuse ? faultReply(fault.refuse) : run())
    await pause((fault.replyLagMs ?? 0) + this.roundTripMs / 2)
    await transmit(connection, reply, fault.wire)
  }

  private get artOrigin(): string {
    return `http://${this.artServer.host}:${this.artServer.port}`
  }

  private takeFault(speaker: DemoSpeaker | undefined, action: string): Fault {
    const fault = this.faults.find(
      (each) =>
        each.times !== 0 &&
        (each.speaker ?? speaker) === speaker &&
        (each.action ?? action) === action,
    )
    if (fault?.times) fault.times--
    return fault ?? {}
  }
}

async function pause(ms = 0): Promise<void> {
  if (ms === Infinity) await new Promise(() => undefined)
  else if (ms > 0) await sleep(ms)
}
