import type { WebSocket } from 'ws'
import type { HttpRequest } from '@/lib/ports'
import { nodeHttp } from '../ports/nodeNetwork'
import { GuestList } from './GuestList'
import type { RelayedHousehold } from './households'
import type { Answer, Question } from './messages'

type Reply = (answer: Answer) => Promise<void>

/**
 * Does for the page what a browser cannot: UDP, and HTTP without CORS. It runs
 * over one WebSocket, since a dead speaker would use up a browser's six connections.
 */
export class Relay {
  private readonly guests = new GuestList()

  constructor(private readonly household: RelayedHousehold) {
    for (const address of household.addresses) this.guests.addSpeaker(address)
  }

  serve(socket: WebSocket): void {
    const open = new Map<number, AbortController>()
    socket.on('close', () => open.forEach((request) => request.abort()))
    socket.on('message', async (data) => {
      const { id, ...question } = JSON.parse(`${data}`) as Question & {
        id: number
      }
      if (question.type === 'abort') return open.get(id)?.abort()

      const request = new AbortController()
      const reply: Reply = (answer) =>
        new Promise((sent) =>
          socket.send(JSON.stringify({ id, ...answer }), () => sent()),
        )
      open.set(id, request)
      await this.answer(question, reply, request.signal).then(
        () => reply({ type: 'end' }),
        (error: unknown) => reply({ type: 'error', reason: `${error}` }),
      )
      open.delete(id)
    })
  }

  private async answer(
    question: Question,
    reply: Reply,
    signal: AbortSignal,
  ): Promise<void> {
    switch (question.type) {
      case 'http':
        return this.forward({ ...question.request, signal }, reply)
      case 'search':
        return this.household.search(
          question.message,
          question.listenMs,
          (text) => reply({ type: 'datagram', text }),
        )
      case 'outlets': {
        const { change } = question
        const outlets = this.household.demoRooms().map((room) => {
          if (room.name === change?.roomName)
            room.power = change.isPluggedIn ? 'on' : 'unplugged'
          return { roomName: room.name, isPluggedIn: room.power === 'on' }
        })
        return reply({ type: 'outlets', outlets })
      }
    }
  }

  private async forward(request: HttpRequest, reply: Reply): Promise<void> {
    const { url, method, headers, body, signal } = request
    if (!this.guests.admits(request))
      throw new Error('Not this household, nor its art')
    const response = await nodeHttp({ url, method, headers, body, signal })
    const location = response.header('location')
    if (location && method === 'GET') this.guests.addArt(location, url)
    await reply({
      type: 'head',
      status: response.status,
      headers: {
        location,
        'content-length': response.header('content-length'),
      },
    })

    const chunks: Uint8Array[] = []
    for await (const chunk of response.body) {
      chunks.push(chunk)
      await reply({
        type: 'chunk',
        base64: Buffer.from(chunk).toString('base64'),
      })
    }
    if (method === 'POST') this.guests.overhear(`${Buffer.concat(chunks)}`, url)
  }
}
