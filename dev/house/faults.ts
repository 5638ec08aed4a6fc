import type { DemoSpeaker } from './DemoSpeaker'
import type { Connection, WireReply } from './wire'

/** Something that goes wrong with the requests that it matches. */
export interface Fault {
  speaker?: DemoSpeaker
  /** A SOAP action, "description" or "art". */
  action?: string
  /** Unlimited by default. */
  times?: number

  /** Before the request runs. Infinity is a timeout. */
  lagMs?: number
  /** Between its running and the reply. */
  replyLagMs?: number
  /** A UPnP error code, in place of running it. */
  refuse?: number
  /** Sent in place of running it. */
  reply?: WireReply
  /**
   * "cutShort" ends cleanly halfway through the body, with no length declared.
   * "truncated" declares the whole length.
   */
  wire?:
    | 'hangUpBefore'
    | 'hangUpAfter'
    | 'truncated'
    | 'cutShort'
    | 'resetAfterBody'
    | 'endless'
}

/** Puts a reply on the wire, as badly as the fault says. */
export async function transmit(
  connection: Connection,
  reply: WireReply,
  wire: Fault['wire'],
): Promise<void> {
  if (wire === 'hangUpAfter') return connection.reset()
  const body = Buffer.from(reply.body ?? '')
  const headers: Record<string, string> = {
    ...reply.headers,
    connection: 'close',
  }
  const isChunked =
    'transfer-encoding' in headers || wire === 'endless' || wire === 'cutShort'
  if (!isChunked) headers['content-length'] ??= `${body.length}`
  connection.head(reply.status, headers)

  const isHalved = wire === 'truncated' || wire === 'cutShort'
  let isOpen = await connection.write(
    isHalved ? body.subarray(0, body.length / 2) : body,
  )
  while (isOpen && wire === 'endless') {
    isOpen = await connection.write(Buffer.alloc(64 * 1024, ' '))
  }
  if (wire === 'truncated' || wire === 'resetAfterBody') connection.reset()
  else connection.end()
}
