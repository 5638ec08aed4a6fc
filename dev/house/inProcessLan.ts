import { PassThrough } from 'node:stream'
import { range } from '@/lib/numbers'
import type { ControlPorts, HttpPort, SsdpPort } from '@/lib/ports'
import { sleep } from '@/lib/time'
import { Lan } from './Lan'

const ADDRESS_COUNT = 60

/** The demo network without sockets, so that hours can pass on a fake clock. */
export function inProcessLan(): Pick<ControlPorts, 'http' | 'ssdp'> & {
  lan: Lan
} {
  const lan = new Lan(
    range(ADDRESS_COUNT).map((index) => ({
      host: `127.0.0.${index + 10}`,
      port: 1400,
    })),
  )

  const http: HttpPort = ({ url, method, headers, body = '', signal }) =>
    new Promise((resolve, reject) => {
      const { hostname, port, pathname, search } = new URL(url)
      const sent = Object.entries({
        ...headers,
        'content-length': `${Buffer.byteLength(body)}`,
      })
      const pipe = new PassThrough().on('error', reject)
      const reset = (): void =>
        void pipe.destroy(new Error('The connection was reset'))
      signal.addEventListener('abort', reset)
      void lan.answer(
        { host: hostname, port: Number(port) },
        {
          method,
          path: pathname + search,
          headers: Object.fromEntries(
            sent.map(([name, value]) => [name.toLowerCase(), value]),
          ),
          body,
        },
        {
          head: (status, fields) =>
            resolve({
              status,
              header: (name) => fields[name] ?? null,
              body: pipe,
            }),
          write: (chunk) =>
            new Promise((taken) => pipe.write(chunk, (error) => taken(!error))),
          end: () => pipe.end(),
          reset,
        },
      )
    })

  const ssdp: SsdpPort = (message, listenMs, onReply) => {
    setTimeout(
      () => lan.answerSearch(message).forEach(onReply),
      lan.roundTripMs,
    )
    return sleep(listenMs)
  }
  return { lan, http, ssdp }
}
