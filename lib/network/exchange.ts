import type { HttpPort, HttpRequest, HttpResponse } from '@/lib/ports'
import { RequestError } from './RequestError'

export interface WholeResponse extends Omit<HttpResponse, 'body'> {
  bytes: Uint8Array
}

/** One request and its whole reply, within a time and a size. */
export function exchange(
  http: HttpPort,
  request: Omit<HttpRequest, 'signal'>,
  limits: { timeoutMs: number; maxBytes: number },
): Promise<WholeResponse> {
  const connection = new AbortController()
  return new Promise((resolve, reject) => {
    const fail = (error: unknown): void => {
      reject(error instanceof RequestError ? error : new RequestError('broken'))
      connection.abort()
    }
    const timer = setTimeout(
      () => fail(new RequestError('timeout')),
      limits.timeoutMs,
    )
    http({ ...request, signal: connection.signal })
      .then(async (response) => ({
        status: response.status,
        header: response.header,
        bytes: await readBody(response, limits.maxBytes),
      }))
      .then(resolve, fail)
      .finally(() => clearTimeout(timer))
  })
}

async function readBody(
  response: HttpResponse,
  maxBytes: number,
): Promise<Uint8Array> {
  const declared = Number(response.header('content-length') ?? NaN)
  if (declared > maxBytes) throw new RequestError('tooLarge')

  const chunks: Uint8Array[] = []
  let size = 0
  try {
    for await (const chunk of response.body) {
      size += chunk.length
      if (size > maxBytes) throw new RequestError('tooLarge')
      chunks.push(chunk)
    }
  } catch (error) {
    // Speakers can reset the connection after a complete body.
    if (size !== declared) throw error
  }
  if (size < declared) throw new RequestError('broken')

  const bytes = new Uint8Array(size)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}
