import { sha1 } from '@noble/hashes/legacy.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

/** A short, stable name for a URL, fit for a file or an intent. */
export function digest(text: string): string {
  return bytesToHex(sha1(utf8ToBytes(text))).slice(0, 20)
}
