import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { range } from '@/lib/numbers'
import type { Address } from '@/lib/speakers/types'
import { Lan } from './Lan'
import type { Connection } from './wire'

// macOS has no other loopback address by default, so the speakers differ by port.
const LOOPBACK = '127.0.0.1'

export interface ServedLan {
  lan: Lan
  /** Where to send an SSDP search, in place of the multicast group. */
  searchAddress: Address
  close(): void
}

/** An empty demo network, on real loopback sockets. */
export async function serveLan(addressCount = 20): Promise<ServedLan> {
  const servers = range(addressCount).map(() =>
    createServer(async (request, response) => {
      const { method = 'GET', url: path = '/', headers, socket } = request
      const address = { host: LOOPBACK, port: socket.localPort ?? 0 }
      const body = await text(request).catch(() => null)
      if (body === null) return
      await lan.answer(
        address,
        { method, path, headers, body },
        connectionOf(response),
      )
    }).listen(0, LOOPBACK),
  )
  const search = createSocket('udp4', (message, from) => {
    for (const reply of lan.answerSearch(message.toString())) {
      search.send(reply, from.port, from.address)
    }
  }).bind(0, LOOPBACK)
  await Promise.all([search, ...servers].map((each) => once(each, 'listening')))

  const lan: Lan = new Lan(
    servers.map((server) => ({
      host: LOOPBACK,
      port: (server.address() as AddressInfo).port,
    })),
  )
  return {
    lan,
    searchAddress: { host: LOOPBACK, port: search.address().port },
    close() {
      search.close()
      for (const server of servers) server.close().closeAllConnections()
    },
  }
}

function connectionOf(response: ServerResponse): Connection {
  return {
    head: (status, headers) => response.writeHead(status, headers),
    write: (chunk) =>
      new Promise((resolve) =>
        response.write(chunk, (error) => resolve(!error)),
      ),
    end: () => response.end(),
    reset: () => response.socket?.resetAndDestroy(),
  }
}
