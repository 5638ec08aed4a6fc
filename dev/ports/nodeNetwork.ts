import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import type { HttpPort, SsdpPort } from '@/lib/ports'
import type { Address } from '@/lib/speakers/types'
import { sleep } from '@/lib/time'

export const nodeHttp: HttpPort = ({ url, body, ...options }) =>
  new Promise((resolve, reject) => {
    const { request } = url.startsWith('https:') ? https : http
    request(url, options, (response) =>
      resolve({
        status: response.statusCode ?? 0,
        header: (name) => response.headers[name]?.toString() ?? null,
        body: response,
      }),
    )
      .on('error', reject)
      .end(body)
  })

/** Searches by unicast on loopback, where there is no multicast. */
export function loopbackSsdp({ host, port }: Address): SsdpPort {
  return async (message, listenMs, onReply) => {
    const socket = createSocket('udp4', (reply) => onReply(reply.toString()))
    await once(socket.bind(0, host), 'listening')
    socket.send(message, port, host)
    await sleep(listenMs)
    socket.close()
  }
}
