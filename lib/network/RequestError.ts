export type FailureKind =
  /** No whole reply came in time. */
  | 'timeout'
  /** The connection was refused or cut, perhaps after the request ran. */
  | 'broken'
  /** The network boundary did not let it out. */
  | 'forbidden'
  | 'tooLarge'
  | 'unreadable'
  | 'upnpOff'
  /** The speaker understood and refused. */
  | 'fault'
  /** Something answers at the address, but not the speaker that was meant. */
  | 'stranger'

/** Its message never quotes a reply, since metadata can carry account tokens. */
export class RequestError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly faultCode?: number,
  ) {
    super(faultCode ? `${kind} ${faultCode}` : kind)
  }
}

export function failureKind(error: unknown): FailureKind {
  return error instanceof RequestError ? error.kind : 'unreadable'
}

export function isFault(error: unknown, ...codes: number[]): boolean {
  return error instanceof RequestError && codes.includes(error.faultCode ?? -1)
}

/** True where the speaker that was meant gave no sign of life. */
export function isSilence(error: unknown): boolean {
  return ['timeout', 'broken', 'forbidden', 'stranger'].includes(
    failureKind(error),
  )
}
