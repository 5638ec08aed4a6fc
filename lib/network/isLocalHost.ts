import ipaddr from 'ipaddr.js'

const { IPv4 } = ipaddr
const LOCAL_RANGES = ['private', 'linkLocal', 'loopback']

/** Names are never local, since they can resolve anywhere. The phone's own subnet always is. */
export function isLocalHost(host: string, subnet: string | null): boolean {
  if (!IPv4.isValidFourPartDecimal(host)) return false
  const address = IPv4.parse(host)
  return (
    LOCAL_RANGES.includes(address.range()) ||
    (subnet !== null && address.match(IPv4.parseCIDR(subnet)))
  )
}
