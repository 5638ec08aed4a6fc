import NetInfo from '@react-native-community/netinfo'
import ipaddr from 'ipaddr.js'
import { AppState, PermissionsAndroid } from 'react-native'
import type { Network, WifiPort } from '@/lib/ports'
import Lan from '@/modules/lan'

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION'

/** NetInfo follows only the default route, so it gives the name and the LAN module gives the rest. */
export class PhoneWifi implements WifiPort {
  private readonly listeners = new Set<(network: Network) => void>()
  /** Android tells the name only to an app in view, so it is kept for as long as the connection lasts. */
  private named?: { connectionId: string; name: string }

  constructor() {
    // Before any other call, or NetInfo probes an address on the internet.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    Lan.addListener('wifiChanged', () => void this.refresh())
    AppState.addEventListener('change', () => void this.refresh())
    void this.refresh()
  }

  async read(): Promise<Network> {
    return this.current()
  }

  subscribe(onChange: (network: Network) => void): () => void {
    this.listeners.add(onChange)
    return () => this.listeners.delete(onChange)
  }

  mayReadName(): Promise<boolean> {
    return PermissionsAndroid.check(FINE_LOCATION)
  }

  async askToReadName(): Promise<boolean> {
    // Android ignores a request for the fine permission alone.
    await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION])
    await this.refresh()
    return this.mayReadName()
  }

  private async refresh(): Promise<void> {
    const { connectionId, name } = this.current()
    if (connectionId && !name && AppState.currentState === 'active') {
      const { details } = await NetInfo.fetch('wifi')
      if (details && 'ssid' in details && typeof details.ssid === 'string') {
        this.named = { connectionId, name: details.ssid }
      }
    }
    const network = this.current()
    this.listeners.forEach((listener) => listener(network))
  }

  private current(): Network {
    const wifi = Lan.readWifi()
    if (!wifi)
      return { onWifi: false, connectionId: null, name: null, subnet: null }
    const { connectionId, address } = wifi
    const [, prefixLength] = ipaddr.IPv4.parseCIDR(address)
    return {
      onWifi: true,
      connectionId,
      name: this.named?.connectionId === connectionId ? this.named.name : null,
      subnet: `${ipaddr.IPv4.networkAddressFromCIDR(address)}/${prefixLength}`,
    }
  }
}
