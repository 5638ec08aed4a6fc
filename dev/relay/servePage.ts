import { once } from 'node:events'
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import { WebSocketServer } from 'ws'
import type { RelayedHousehold } from './households'
import { RELAY_PATH } from './messages'
import { Relay } from './Relay'

/** Where the page's files come from: Metro, or an export. */
export interface PageSource {
  serve: RequestListener
  upgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void
}

export interface ServedPage {
  url: string
  close(): void
}

/** Serves the dev page and its relay on loopback, to that page alone. Port 0 takes a free one. */
export async function servePage(
  source: PageSource,
  household: RelayedHousehold,
  wantedPort: number,
): Promise<ServedPage> {
  const relay = new Relay(household)
  const sockets = new WebSocketServer({ noServer: true })
  const server = createServer().listen(wantedPort, '127.0.0.1')
  await once(server, 'listening')

  const { port } = server.address() as AddressInfo
  // Any other name is a site that has pointed itself at this machine.
  const isOwnHost = (host = ''): boolean =>
    [`localhost:${port}`, `127.0.0.1:${port}`].includes(host)

  server.on('request', (request, response) => {
    if (isOwnHost(request.headers.host)) source.serve(request, response)
    else response.writeHead(403).end()
  })
  server.on('upgrade', (request, socket, head) => {
    const { host, origin } = request.headers
    if (!isOwnHost(host) || origin !== `http://${host}`) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n')
    } else if (request.url === RELAY_PATH) {
      sockets.handleUpgrade(request, socket, head, (client) =>
        relay.serve(client),
      )
    } else {
      source.upgrade?.(request, socket, head)
    }
  })
  return {
    url: `http://localhost:${port}`,
    close() {
      sockets.clients.forEach((client) => client.terminate())
      server.close().closeAllConnections()
    },
  }
}
