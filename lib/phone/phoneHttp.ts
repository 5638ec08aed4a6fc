import { fetch } from 'expo/fetch'
import type { HttpPort } from '@/lib/ports'

export const phoneHttp: HttpPort = async ({ url, ...request }) => {
  const response = await fetch(url, {
    ...request,
    credentials: 'omit',
    redirect: 'manual',
  })
  return {
    status: response.status,
    header: (name) => response.headers.get(name),
    body: chunksOf(response.body),
  }
}

async function* chunksOf(
  stream: ReadableStream<Uint8Array> | null,
): AsyncIterable<Uint8Array> {
  const reader = stream?.getReader()
  while (reader) {
    const { done, value } = await reader.read()
    if (done) return
    yield value
  }
}
