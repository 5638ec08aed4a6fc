import type { Deck, Source } from '../Deck'
import type { House } from '../House'
import {
  CANNOT_QUEUE,
  INVALID_ARGUMENTS,
  NOT_COORDINATOR,
  NOT_NOW,
  refuseUnless,
  UNPLAYABLE,
} from '../Refusal'
import { integer, onInstance, type Invocation, type Service } from './Action'
import { ACCOUNT } from './contentDirectory'

const PLAY_MODES = [
  'NORMAL',
  'REPEAT_ALL',
  'REPEAT_ONE',
  'SHUFFLE_NOREPEAT',
  'SHUFFLE',
  'SHUFFLE_REPEAT_ONE',
]

function leadingDeck({ speaker }: Invocation, code = NOT_COORDINATOR): Deck {
  refuseUnless(!speaker.follows, code)
  return speaker.deck
}

function regroup(house: House, change: () => void): void {
  if (house.groupingLagMs === 0) change()
  else setTimeout(change, house.groupingLagMs)
}

/** A music service's item plays only with the metadata that names its account. */
function checkAccount(uri: string, metadata: string): void {
  refuseUnless(
    !uri.includes('sid=') || metadata.includes(ACCOUNT),
    INVALID_ARGUMENTS,
  )
}

function sourceFor(
  { house, speaker }: Invocation,
  uri: string,
  metadata: string,
): Source {
  if (uri === `x-rincon-queue:${speaker.id}#0`) return { kind: 'queue' }
  if (uri.startsWith('x-sonos-htastream:')) return { kind: 'tv' }
  if (uri.startsWith('x-rincon-stream:')) return { kind: 'lineIn' }
  const station = house.stations.find((each) => each.uri === uri)
  refuseUnless(station, UNPLAYABLE)
  checkAccount(uri, metadata)
  return { kind: 'station', station, metadata }
}

export const transportCommands: Service = {
  Play: onInstance(['Speed'], (call) => {
    integer(call, 'Speed', 1, 1)
    leadingDeck(call).play()
  }),
  Pause: onInstance([], (call) => leadingDeck(call).pause()),
  Stop: onInstance([], (call) => leadingDeck(call).stop()),
  Next: onInstance([], (call) => leadingDeck(call).skip(1)),
  Previous: onInstance([], (call) => leadingDeck(call).skip(-1)),
  Seek: onInstance(['Unit', 'Target'], (call) => {
    const deck = leadingDeck(call, NOT_NOW)
    if (call.text('Unit') === 'TRACK_NR') {
      return deck.seekTrack(integer(call, 'Target', 0, Infinity) - 1)
    }
    const time = /^(\d+):(\d\d):(\d\d)$/.exec(call.text('Target'))
    refuseUnless(call.text('Unit') === 'REL_TIME' && time, INVALID_ARGUMENTS)
    deck.seekTime(
      time.slice(1).reduce((sum, part) => sum * 60 + Number(part), 0),
    )
  }),
  SetPlayMode: onInstance(['NewPlayMode'], (call) => {
    refuseUnless(
      PLAY_MODES.includes(call.text('NewPlayMode')),
      INVALID_ARGUMENTS,
    )
    leadingDeck(call).playMode = call.text('NewPlayMode')
  }),
  SetAVTransportURI: onInstance(
    ['CurrentURI', 'CurrentURIMetaData'],
    (call) => {
      const { house, speaker } = call
      const uri = call.text('CurrentURI')
      if (uri.startsWith('x-rincon:')) {
        const target = house.rooms.find(({ id }) => uri === `x-rincon:${id}`)
        refuseUnless(target && target !== speaker, INVALID_ARGUMENTS)
        return regroup(house, () => house.join(speaker, target))
      }
      const source = sourceFor(call, uri, call.text('CurrentURIMetaData'))
      // A member that is given its own music drops out of its group.
      if (speaker.follows) house.leave(speaker)
      speaker.deck.load(source)
    },
  ),
  AddURIToQueue: onInstance(
    [
      'EnqueuedURI',
      'EnqueuedURIMetaData',
      'DesiredFirstTrackNumberEnqueued',
      'EnqueueAsNext',
    ],
    (call) => {
      const { queue } = leadingDeck(call)
      const uri = call.text('EnqueuedURI')
      const item = call.house.saved.find((each) => each.uri === uri)
      refuseUnless(item, NOT_COORDINATOR)
      refuseUnless(item.kind !== 'station', CANNOT_QUEUE)
      checkAccount(uri, call.text('EnqueuedURIMetaData'))
      const first = queue.length + 1
      queue.push(...item.tracks)
      return {
        FirstTrackNumberEnqueued: first,
        NumTracksAdded: item.tracks.length,
        NewQueueLength: queue.length,
      }
    },
  ),
  BecomeCoordinatorOfStandaloneGroup: onInstance([], ({ house, speaker }) => {
    regroup(house, () => house.leave(speaker))
    return { DelegatedGroupCoordinatorID: '', NewGroupID: `${speaker.id}:1` }
  }),
  DelegateGroupCoordinationTo: onInstance(
    ['NewCoordinator', 'RejoinGroup'],
    (call) => {
      const { house, speaker } = call
      leadingDeck(call)
      const heir = house
        .groupOf(speaker)
        .find(({ id }) => id === call.text('NewCoordinator'))
      refuseUnless(heir && heir !== speaker, INVALID_ARGUMENTS)
      const rejoins = integer(call, 'RejoinGroup', 0, 1)
      regroup(house, () => {
        house.leave(speaker, heir)
        if (rejoins) house.join(speaker, heir)
      })
    },
  ),
}
