import { lookup } from 'node:dns/promises'
import { MESSAGES } from '@/constants/messages'
import { Boundary } from '@/lib/network/Boundary'
import { isLocalHost } from '@/lib/network/isLocalHost'
import { failureKind } from '@/lib/network/RequestError'
import type { SsdpPort } from '@/lib/ports'
import { parseAddress } from '@/lib/speakers/address'
import type { Address } from '@/lib/speakers/types'
import { UpnpClient } from '@/lib/speakers/upnp/UpnpClient'
import { sleep } from '@/lib/time'
import type { DemoSpeaker } from '../house/DemoSpeaker'
import type { ServedLan } from '../house/serveLan'
import { loopbackSsdp, nodeHttp } from '../ports/nodeNetwork'
import { HOME_WIFI } from '../ports/SwitchableWifi'

/** What stands behind the relay. */
export interface RelayedHousehold {
  /** The addresses that are known before any speaker has named another. */
  addresses: Address[]
  search: SsdpPort
  /** The rooms that the page may unplug. */
  demoRooms(): DemoSpeaker[]
}

export function demoHousehold({
  lan,
  searchAddress,
}: ServedLan): RelayedHousehold {
  return {
    addresses: lan.addresses.filter((address) => address !== lan.artServer),
    search: loopbackSsdp(searchAddress),
    demoRooms: () => lan.houses.flatMap(({ rooms }) => rooms),
  }
}

/** The household of the speaker at HOST[:PORT]. A search asks that speaker alone, with no multicast. */
export async function realHousehold(
  hostAndPort: string,
): Promise<RelayedHousehold> {
  const name = /^[a-z][\w.-]*(?=:\d|$)/i.exec(hostAndPort)?.[0]
  const address = parseAddress(
    name
      ? hostAndPort.replace(name, (await lookup(name, 4)).address)
      : hostAndPort,
  )
  if ('problem' in address) throw new Error(address.problem)
  if (!isLocalHost(address.host, null))
    throw new Error(MESSAGES.addressNotLocal)

  const search: SsdpPort = async (_message, listenMs, onReply) => {
    const announce = (id: string): void =>
      onReply(
        `USN: uuid:${id}\r\nLOCATION: http://${address.host}:${address.port}/`,
      )
    const asking = client.describe(address).then(
      ({ id }) => announce(id),
      // Announced without its id, so that the page meets the refusal and explains it.
      (error: unknown) =>
        failureKind(error) === 'upnpOff' && announce('RINCON_UNREAD'),
    )
    await Promise.all([asking, sleep(listenMs)])
  }
  const client = new UpnpClient(new Boundary(nodeHttp, () => HOME_WIFI), search)
  return { addresses: [address], search, demoRooms: () => [] }
}
