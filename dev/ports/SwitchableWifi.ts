import { createStore } from 'zustand/vanilla'
import type { Network, WifiPort } from '@/lib/ports'

export const HOME_WIFI: Network = {
  onWifi: true,
  connectionId: 'home',
  name: 'Demo House',
  subnet: '127.0.0.0/24',
}
export const NO_WIFI: Network = {
  onWifi: false,
  connectionId: null,
  name: null,
  subnet: null,
}

/** Wi-Fi that a switch or a test sets. Like a phone's, it keeps its name back until asked. */
export class SwitchableWifi implements WifiPort {
  readonly state = createStore(() => ({
    network: HOME_WIFI,
    nameAllowed: false,
  }))

  join(network: Network): void {
    this.state.setState({ network })
  }

  async read(): Promise<Network> {
    return this.visibleNetwork()
  }

  subscribe(onChange: (network: Network) => void): () => void {
    return this.state.subscribe(() => onChange(this.visibleNetwork()))
  }

  async mayReadName(): Promise<boolean> {
    return this.state.getState().nameAllowed
  }

  async askToReadName(): Promise<boolean> {
    this.state.setState({ nameAllowed: true })
    return true
  }

  private visibleNetwork(): Network {
    const { network, nameAllowed } = this.state.getState()
    return nameAllowed ? network : { ...network, name: null }
  }
}
