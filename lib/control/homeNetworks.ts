import type { Network } from '@/lib/ports'
import type { AppState } from '@/lib/stores/state'

type NetworkId = Pick<Network, 'name' | 'subnet'>

const MAX_HOME_NETWORKS = 12

/** Networks are told apart by name where both can be read, else by subnet. */
function sameNetwork(a: NetworkId, b: NetworkId): boolean {
  return a.name !== null && b.name !== null
    ? a.name === b.name
    : a.subnet === b.subnet
}

export function isAtHome({ network, homeNetworks }: AppState): boolean {
  return (
    network.onWifi && homeNetworks.some((home) => sameNetwork(home, network))
  )
}

/** The home networks, with the one that the phone is on. */
export function withCurrentNetwork(state: AppState): NetworkId[] {
  const { onWifi, name, subnet } = state.network
  const isListed = state.homeNetworks.some(
    (home) => home.subnet === subnet && (name === null || home.name === name),
  )
  if (!onWifi || isListed) return state.homeNetworks
  // Left without its name, this subnet would also match a friend's network.
  const others = state.homeNetworks.filter(
    (home) => home.name !== null || home.subnet !== subnet,
  )
  return [...others, { name, subnet }].slice(-MAX_HOME_NETWORKS)
}
