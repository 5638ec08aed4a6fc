import { clamp } from '@/lib/numbers'
import type { DemoSpeaker } from '../DemoSpeaker'
import {
  ACTION_FAILED,
  INVALID_ARGUMENTS,
  NOT_NOW,
  refuseUnless,
} from '../Refusal'
import {
  integer,
  onInstance,
  type Action,
  type Invocation,
  type Service,
} from './Action'

const average = (levels: number[]): number =>
  levels.reduce((sum, level) => sum + level, 0) / levels.length

function onMaster(takes: string[], run: Action['run']): Action {
  return onInstance(['Channel', ...takes], (call) => {
    refuseUnless(call.text('Channel') === 'Master', INVALID_ARGUMENTS)
    return run(call)
  })
}

function setLevel(speaker: DemoSpeaker, level: number): number {
  refuseUnless(!speaker.fixedOutput, ACTION_FAILED)
  return (speaker.volume = clamp(Math.round(level), 0, 100))
}

export const rendering: Service = {
  GetVolume: onMaster([], ({ speaker }) => ({
    CurrentVolume: speaker.fixedOutput ? 100 : speaker.volume,
  })),
  SetVolume: onMaster(['DesiredVolume'], (call) => {
    setLevel(call.speaker, integer(call, 'DesiredVolume', 0, 100))
  }),
  SetRelativeVolume: onMaster(['Adjustment'], (call) => {
    const level = call.speaker.volume + integer(call, 'Adjustment', -100, 100)
    return { NewVolume: setLevel(call.speaker, level) }
  }),
  GetMute: onMaster([], ({ speaker }) => ({
    CurrentMute: Number(speaker.muted),
  })),
  SetMute: onMaster(['DesiredMute'], (call) => {
    call.speaker.muted = integer(call, 'DesiredMute', 0, 1) === 1
  }),
  GetOutputFixed: onInstance([], ({ speaker }) => ({
    CurrentFixed: Number(speaker.fixedOutput),
  })),
}

function members({ house, speaker }: Invocation): DemoSpeaker[] {
  refuseUnless(!speaker.follows, NOT_NOW)
  return house.groupOf(speaker)
}

function groupLevel(call: Invocation): number {
  return Math.round(average(members(call).map(({ volume }) => volume)))
}

/** Scales by the last snapshot, however old that is. */
function setGroupLevel(call: Invocation, level: number): number {
  const stored = (member: DemoSpeaker): number =>
    call.speaker.volumeSnapshot.get(member) ?? 1
  const mean = average(members(call).map(stored))
  for (const member of members(call).filter(
    ({ fixedOutput }) => !fixedOutput,
  )) {
    setLevel(member, mean === 0 ? level : (level * stored(member)) / mean)
  }
  return groupLevel(call)
}

export const groupRendering: Service = {
  GetGroupVolume: onInstance([], (call) => ({
    CurrentVolume: groupLevel(call),
  })),
  SetGroupVolume: onInstance(['DesiredVolume'], (call) => {
    setGroupLevel(call, integer(call, 'DesiredVolume', 0, 100))
  }),
  SetRelativeGroupVolume: onInstance(['Adjustment'], (call) => {
    const level = groupLevel(call) + integer(call, 'Adjustment', -100, 100)
    return { NewVolume: setGroupLevel(call, level) }
  }),
  SnapshotGroupVolume: onInstance([], (call) => {
    const levels = members(call).map((each) => [each, each.volume] as const)
    call.speaker.volumeSnapshot = new Map(levels)
  }),
  GetGroupMute: onInstance([], (call) => ({
    CurrentMute: Number(members(call).every(({ muted }) => muted)),
  })),
  SetGroupMute: onInstance(['DesiredMute'], (call) => {
    const muted = integer(call, 'DesiredMute', 0, 1) === 1
    for (const member of members(call)) member.muted = muted
  }),
}
