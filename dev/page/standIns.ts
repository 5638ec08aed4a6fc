import type { RelayClient } from '../ports/RelayClient'
import type { StandInLauncher } from '../ports/StandInLauncher'
import type { SwitchableWifi } from '../ports/SwitchableWifi'

export interface StandIns {
  relay: RelayClient
  wifi: SwitchableWifi
  launcher: StandInLauncher
}
