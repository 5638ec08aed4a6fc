import { MESSAGES } from '@/constants/messages'
import type { Address } from './types'

const USUAL_PORT = 1400
const MAX_PORT = 65535

export function sameAddress(a: Address, b: Address): boolean {
  return a.host === b.host && a.port === b.port
}

/**
 * Reads an address from a speaker's URL, or as people type or paste one: with
 * spaces, full-width digits, or the comma that some keypads have for a dot.
 */
export function parseAddress(text: string): Address | { problem: string } {
  const tidy = text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[,。]/g, '.')
    .trim()
  if (!tidy) return { problem: MESSAGES.addressEmpty }

  const [authority = ''] = tidy.replace(/^https?:\/\//i, '').split('/')
  const [host = '', port = `${USUAL_PORT}`, ...extra] = authority.split(':')
  const octets = host.replace(/\.$/, '').split('.').map(wholeNumber)
  if (extra.length || octets.length !== 4 || !octets.every((n) => n <= 255)) {
    return { problem: MESSAGES.addressMalformed }
  }
  const portNumber = wholeNumber(port)
  if (!(portNumber >= 1 && portNumber <= MAX_PORT)) {
    return { problem: MESSAGES.addressBadPort }
  }
  return { host: octets.join('.'), port: portNumber }
}

function wholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN
}
