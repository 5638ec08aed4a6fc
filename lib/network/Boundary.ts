import {
  MAX_ART_BYTES,
  MAX_ART_REDIRECTS,
  MAX_REPLY_BYTES,
} from '@/constants/limits'
import { ART_TIMEOUT_MS } from '@/constants/timing'
import type { HttpPort, Network } from '@/lib/ports'
import type { Address } from '@/lib/speakers/types'
import { exchange } from './exchange'
import { isLocalHost } from './isLocalHost'
import { RequestError } from './RequestError'

export interface SpeakerRequest {
  path: string
  headers?: Record<string, string>
  /** Makes it a POST. */
  body?: string
  timeoutMs: number
}

export interface SpeakerReply {
  status: number
  text: string
}

const REDIRECTS = [301, 302, 303, 307, 308]

/** The only user of the HTTP port: control stays on the local network, and art is an anonymous GET. */
export class Boundary {
  private closed = false

  constructor(
    private readonly http: HttpPort,
    private readonly network: () => Network,
  ) {}

  /** Lets no further request out. */
  close(): void {
    this.closed = true
  }

  async askSpeaker(
    { host, port }: Address,
    { path, headers, body, timeoutMs }: SpeakerRequest,
  ): Promise<SpeakerReply> {
    const { onWifi, subnet } = this.network()
    // On mobile data, a private address belongs to the carrier.
    if (this.closed || !onWifi || !isLocalHost(host, subnet)) {
      throw new RequestError('forbidden')
    }
    const { status, bytes } = await exchange(
      this.http,
      {
        url: `http://${host}:${port}${path}`,
        method: body === undefined ? 'GET' : 'POST',
        // Speakers hang up on reused connections, sometimes after acting.
        headers: { ...headers, Connection: 'close' },
        body,
      },
      { timeoutMs, maxBytes: MAX_REPLY_BYTES },
    )
    if (status === 403) throw new RequestError('upnpOff')
    return { status, text: new TextDecoder().decode(bytes) }
  }

  /** A relative `artUrl` is asked of `speaker`. */
  async fetchArt(artUrl: string, speaker: Address): Promise<Uint8Array> {
    let url = new URL(artUrl, `http://${speaker.host}:${speaker.port}`)
    for (let hop = 0; hop <= MAX_ART_REDIRECTS; hop++) {
      if (!this.allowsArt(url)) throw new RequestError('forbidden')
      const { status, header, bytes } = await exchange(
        this.http,
        { url: url.href, method: 'GET', headers: { Connection: 'close' } },
        { timeoutMs: ART_TIMEOUT_MS, maxBytes: MAX_ART_BYTES },
      )
      if (status === 200) return bytes
      const location = header('location')
      if (!REDIRECTS.includes(status) || !location) break
      url = new URL(location, url.href)
    }
    throw new RequestError('unreadable')
  }

  private allowsArt(url: URL): boolean {
    return (
      !this.closed &&
      ['http:', 'https:'].includes(url.protocol) &&
      !url.username &&
      !url.password &&
      (this.network().onWifi || !isLocalHost(url.hostname, null))
    )
  }
}
