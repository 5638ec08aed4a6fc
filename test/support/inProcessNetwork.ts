import { Lan } from '@/dev/house/Lan'
import { range } from '@/lib/numbers'

/** The demo network without sockets, so that tests can run it on a fake clock. */
export function inProcessLan(addressCount = 60) {
  const lan = new Lan(
    range(addressCount).map((index) => ({
      host: `127.0.0.${index + 10}`,
      port: 1400,
    })),
  )

  const http = ({ url, method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const { hostname, port, pathname, search } = new URL(url)
      const sent = Object.entries(headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ])
      if (body) sent.push(['content-length', `${Buffer.byteLength(body)}`])
      const pipe = createPipe(signal)
      signal.addEventListener('abort', () => reject(new Error('aborted')))
      void lan.answer(
        { host: hostname, port: Number(port) },
        {
          method,
          path: pathname + search,
          headers: Object.fromEntries(sent),
          body: body ?? '',
        },
        {
          head: (status, fields) =>
            resolve({
              status,
              header: (name) => fields[name] ?? null,
              body: pipe.read(),
            }),
          write: pipe.put,
          end: () => pipe.put(null),
          reset() {
            reject(new Error('reset'))
            pipe.put(new Error('reset'))
          },
        },
      )
    })

  const ssdp = async (message, listenMs, onReply) => {
    setTimeout(
      () => lan.answerSearch(message).forEach(onReply),
      lan.roundTripMs,
    )
    await new Promise((resolve) => setTimeout(resolve, listenMs))
  }
  return { lan, http, ssdp }
}

/** Hands over one chunk at a time, so that an endless reply waits for its reader. */
function createPipe(signal) {
  let offer
  let offered = new Promise((resolve) => (offer = resolve))
  return {
    put: (item) => new Promise((taken) => offer({ item, taken })),
    async *read() {
      for (;;) {
        const { item, taken } = await offered
        offered = new Promise((resolve) => (offer = resolve))
        taken(!signal.aborted)
        if (item === null) return
        if (item instanceof Error) throw item
        yield item
      }
    },
  }
}
