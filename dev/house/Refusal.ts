export const INVALID_ACTION = 401
export const INVALID_ARGUMENTS = 402
export const ACTION_FAILED = 501
export const NOT_NOW = 701
export const NO_SUCH_TRACK = 711
export const UNPLAYABLE = 714
export const NOT_COORDINATOR = 800
export const CANNOT_QUEUE = 804

/** A UPnP error, sent as a SOAP fault. */
export class Refusal extends Error {
  constructor(readonly code: number) {
    super(`UPnP error ${code}`)
  }
}

export function refuseUnless(
  condition: unknown,
  code: number,
): asserts condition {
  if (!condition) throw new Refusal(code)
}
