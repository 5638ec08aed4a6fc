import { MAX_SPEAKERS } from '@/constants/limits'
import { RequestError } from '@/lib/network/RequestError'
import { parseAddress } from '../address'
import type { Topology } from '../types'
import { attribute, child, children, parseXml, type XmlElement } from './xml'

export function readTopology(zoneGroupState: string): Topology {
  const root = parseXml(zoneGroupState)
  // Firmware before 10.1 has no wrapper around the groups.
  const groups = root.name === 'ZoneGroups' ? root : child(root, 'ZoneGroups')
  if (!groups) throw new RequestError('unreadable')

  const vanished = children(child(root, 'VanishedDevices'), 'Device')
  const topology: Topology = {
    rooms: [],
    hidden: [],
    vanishedIds: vanished.map((device) => attribute(device, 'UUID')),
  }
  for (const group of children(groups, 'ZoneGroup')) {
    // A group's ID may begin with another speaker's id, so only this is trusted.
    const coordinatorId = attribute(group, 'Coordinator')
    const members = children(group, 'ZoneGroupMember')
    const devices = members.flatMap((m) => [m, ...children(m, 'Satellite')])
    for (const device of devices) {
      const id = attribute(device, 'UUID')
      const address = parseAddress(attribute(device, 'Location'))
      if ('problem' in address) {
        // Listed, so not deleted, but with nowhere to be reached.
        topology.vanishedIds.push(id)
        continue
      }
      const speaker = { id, name: attribute(device, 'ZoneName'), ...address }
      if (isRoom(device)) topology.rooms.push({ ...speaker, coordinatorId })
      else topology.hidden.push(speaker)
    }
  }
  if (topology.rooms.length + topology.hidden.length > MAX_SPEAKERS) {
    throw new RequestError('tooLarge')
  }
  return topology
}

function isRoom(device: XmlElement): boolean {
  return (
    device.name === 'ZoneGroupMember' &&
    attribute(device, 'Invisible') !== '1' &&
    attribute(device, 'IsZoneBridge') !== '1'
  )
}
