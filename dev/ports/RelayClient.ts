import { toByteArray } from 'base64-js'
import type { HttpRequest, HttpResponse } from '@/lib/ports'
import {
  RELAY_PATH,
  type Answer,
  type Outlet,
  type Question,
} from '../relay/messages'

/** The page's end of the relay. */
export class RelayClient {
  private socket?: Promise<WebSocket>
  private lastId = 0
  private readonly listeners = new Map<number, (answer: Answer) => void>()

  async http({ signal, ...request }: HttpRequest): Promise<HttpResponse> {
    const answers = this.ask({ type: 'http', request }, signal)
    const head: Answer | undefined = (await answers.next()).value
    if (head?.type !== 'head') throw new Error('The relay sent no reply')
    async function* body(): AsyncIterable<Uint8Array> {
      for await (const answer of answers) {
        if (answer.type === 'chunk') yield toByteArray(answer.base64)
      }
    }
    return {
      status: head.status,
      header: (name) => head.headers[name] ?? null,
      body: body(),
    }
  }

  async search(
    message: string,
    listenMs: number,
    onReply: (reply: string) => void,
  ): Promise<void> {
    for await (const answer of this.ask({
      type: 'search',
      message,
      listenMs,
    })) {
      if (answer.type === 'datagram') onReply(answer.text)
    }
  }

  /** The demo rooms' plugs, after an optional change. */
  async outlets(change?: Outlet): Promise<Outlet[]> {
    for await (const answer of this.ask({ type: 'outlets', change })) {
      if (answer.type === 'outlets') return answer.outlets
    }
    return []
  }

  private async *ask(
    question: Question,
    signal?: AbortSignal,
  ): AsyncGenerator<Answer, undefined> {
    const id = ++this.lastId
    const answers = new ReadableStream<Answer>({
      start: (stream) =>
        this.listeners.set(id, (answer) => stream.enqueue(answer)),
    }).getReader()
    try {
      const socket = await (this.socket ??= this.connect())
      const send = (message: Question): void =>
        socket.send(JSON.stringify({ id, ...message }))
      send(question)
      signal?.addEventListener('abort', () => send({ type: 'abort' }))
      for (;;) {
        const { value: answer } = await answers.read()
        if (!answer || answer.type === 'end') return
        if (answer.type === 'error') throw new Error(answer.reason)
        yield answer
      }
    } finally {
      this.listeners.delete(id)
    }
  }

  private connect(): Promise<WebSocket> {
    return new Promise((resolve, reject) => {
      const socket = new WebSocket(`ws://${location.host}${RELAY_PATH}`)
      socket.onopen = () => resolve(socket)
      socket.onmessage = ({ data }) => {
        const { id, ...answer } = JSON.parse(data) as Answer & { id: number }
        this.listeners.get(id)?.(answer)
      }
      socket.onclose = () => {
        const reason = 'The relay has stopped'
        this.socket = undefined
        reject(new Error(reason))
        this.listeners.forEach((listener) =>
          listener({ type: 'error', reason }),
        )
      }
    })
  }
}
