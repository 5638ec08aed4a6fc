export interface WireRequest {
  method: string
  path: string
  /** By lower-case name. */
  headers: Record<string, string | string[] | undefined>
  body: string
}

export interface WireReply {
  status: number
  headers?: Record<string, string>
  body?: string | Buffer
}

/** The client's end of one request. A socket is one, and tests that skip sockets make another. */
export interface Connection {
  head(status: number, headers: Record<string, string>): void
  /** Resolves when the client is ready for more, with false once it has gone. */
  write(chunk: Buffer): Promise<boolean>
  end(): void
  reset(): void
}

export const XML = { 'content-type': 'text/xml; charset="utf-8"' }
