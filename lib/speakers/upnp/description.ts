import { RequestError } from '@/lib/network/RequestError'
import type { Device } from '../types'
import { child, parseXml, textOf } from './xml'

export const DESCRIPTION_PATH = '/xml/device_description.xml'

/** Takes the id from a UDN or a USN. Other makers' devices have none. */
export function speakerIdIn(uniqueName: string): string | null {
  return /^uuid:(RINCON_[^:\s]+)/.exec(uniqueName)?.[1] ?? null
}

export function readDescription(xml: string): Device {
  // Nested devices repeat these fields, so only the root's are read.
  const device = child(parseXml(xml), 'device')
  const id = speakerIdIn(textOf(device, 'UDN'))
  if (!id) throw new RequestError('stranger')
  return {
    id,
    roomName: textOf(device, 'roomName'),
    model: textOf(device, 'modelName') || null,
    generation: textOf(device, 'swGen') || null,
  }
}
