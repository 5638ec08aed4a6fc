import equal from 'fast-deep-equal'
import { CONFIRMATION_MS } from '@/constants/timing'
import { RequestError } from '@/lib/network/RequestError'
import { sameAddress } from '@/lib/speakers/address'
import type { Topology } from '@/lib/speakers/types'
import { findSpeaker } from '@/lib/stores/selectors'
import { isWithin } from '@/lib/time'
import type { ControlContext } from './context'
import { withCurrentNetwork } from './homeNetworks'
import {
  listedSpeakers,
  routeOf,
  speakersToAsk,
  withTopology,
  type KnownAddress,
  type Route,
} from './household'
import { pieceTopologyAround, refusesTopology } from './piecedTopology'
import { adopting } from './selection'

const MAX_REDIRECTIONS = 3
const NEIGHBOURS_ASKED = 3
const REFUSAL_REMEMBERED_MS = 10 * 60_000

/** Confirms which speaker answers for a room, and who coordinates it. */
export class Routes {
  private confirmed = new Map<string, { route: Route; at: number }>()
  private questions = 0
  private newestAnswered = 0
  private refusedAt = -Infinity

  constructor(private readonly context: ControlContext) {}

  /** The room's route while its confirmation holds. */
  holding(roomId: string): Route | null {
    const last = this.confirmed.get(roomId)
    return last &&
      isWithin(CONFIRMATION_MS, last.at) &&
      equal(last.route, this.assumed(roomId))
      ? last.route
      : null
  }

  assumed(roomId: string): Route | null {
    return routeOf(this.context.state().household, roomId)
  }

  /** A route that a command may be sent on now. */
  async ensure(roomId: string): Promise<Route> {
    return this.holding(roomId) ?? this.confirm(roomId)
  }

  /** Also voids the confirmations that are still on their way. */
  expire(): void {
    this.confirmed = new Map()
  }

  async confirm(roomId: string): Promise<Route> {
    for (let tries = 0; tries < MAX_REDIRECTIONS; tries++) {
      const asked = this.assumed(roomId)?.speaker
      if (!asked) break
      const { confirmed } = this
      const at = Date.now()
      const topology = await this.consult(asked)
      const listed = topology.rooms.find((room) => room.id === roomId)
      const route = this.assumed(roomId)
      if (!listed || !route) break
      const hasMoved = ![listed, route.speaker].every((address) =>
        sameAddress(address, asked),
      )
      if (!hasMoved && confirmed === this.confirmed) {
        confirmed.set(roomId, { route, at })
        return route
      }
    }
    throw new RequestError('stranger')
  }

  /** Other rooms know where a silent one has moved to. Resolves when one answers or all fail. */
  async askNeighbours(roomId: string): Promise<void> {
    const neighbours = speakersToAsk(this.context.state())
      .filter(({ id }) => id !== roomId)
      .slice(0, NEIGHBOURS_ASKED)
    await Promise.any(neighbours.map((each) => this.consult(each))).catch(
      () => undefined,
    )
  }

  /** Call this before asking for a topology. What it returns takes the answer, unless a later one came first. */
  expectTopology(): (topology: Topology) => void {
    const question = ++this.questions
    return (topology) => {
      const state = this.context.state()
      if (!state.household || question < this.newestAnswered) return
      this.newestAnswered = question
      // A speaker that has just started lists only itself, so absence alone removes no selected room.
      const vanishedIds = [...topology.vanishedIds, state.selectedRoomId ?? '']
      const household = withTopology(state.household, {
        ...topology,
        vanishedIds,
      })
      this.context.update({
        ...adopting(state, household),
        homeNetworks: withCurrentNetwork(state),
      })
    }
  }

  /** Reads the topology from a speaker, and adopts it if it is this household's. */
  private async consult(speaker: KnownAddress): Promise<Topology> {
    const { client } = this.context
    const { household } = this.context.state()
    if (!household) throw new RequestError('stranger')
    const adopt = this.expectTopology()
    const topology =
      (await this.readWholeTopology(speaker)) ??
      (await pieceTopologyAround(client, household, speaker))

    const listed = listedSpeakers(topology)
    const isFamiliar =
      listed.length > 0 && listed.every(({ id }) => findSpeaker(household, id))
    if (
      !isFamiliar &&
      (await client.readHouseholdId(speaker)) !== household.id
    ) {
      throw new RequestError('stranger')
    }
    adopt(topology)
    return topology
  }

  private async readWholeTopology(
    speaker: KnownAddress,
  ): Promise<Topology | null> {
    if (isWithin(REFUSAL_REMEMBERED_MS, this.refusedAt)) return null
    try {
      return await this.context.client.readTopology(speaker)
    } catch (error) {
      if (!refusesTopology(error)) throw error
      this.refusedAt = Date.now()
      return null
    }
  }
}
