import type { DemoSpeaker } from '../DemoSpeaker'
import type { House } from '../House'
import type { Fields } from '../markup'
import { INVALID_ARGUMENTS, refuseUnless } from '../Refusal'

export interface Invocation {
  house: House
  speaker: DemoSpeaker
  userAgent: string
  text(name: string): string
}

export interface Action {
  /** The arguments that it demands, in order. */
  takes: string[]
  run(call: Invocation): Fields | void
}

export type Service = Record<string, Action>

/** An action of a renderer's service, whose first argument is always the instance. */
export function onInstance(takes: string[], run: Action['run']): Action {
  return { takes: ['InstanceID', ...takes], run }
}

export function integer(
  call: Invocation,
  name: string,
  min: number,
  max: number,
): number {
  const value = /^-?\d+$/.test(call.text(name)) ? Number(call.text(name)) : NaN
  refuseUnless(value >= min && value <= max, INVALID_ARGUMENTS)
  return value
}
