const JPEG_START_OF_SCAN = 0xda
const JPEG_END = 0xd9
/** Room for the padding that some servers add. */
const TAIL_BYTES = 64

/** Speakers can send a cut-short cover with status 200, so its ending is checked. */
export function isWholeImage(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(0, 12))
  const tail = String.fromCharCode(...bytes.subarray(-TAIL_BYTES))
  if (head.startsWith('\xFF\xD8')) return endsAfterLastScan(bytes)
  if (head.startsWith('\x89PNG')) return tail.includes('IEND')
  if (head.startsWith('GIF8')) return tail.includes('\0;')
  if (head.startsWith('RIFF') && head.slice(8) === 'WEBP') {
    const view = new DataView(bytes.buffer, bytes.byteOffset)
    return bytes.length >= view.getUint32(4, true) + 8
  }
  return false
}

/** An embedded thumbnail has an end marker too, so finding one is not enough. */
function endsAfterLastScan(bytes: Uint8Array): boolean {
  for (let at = bytes.length - 2; at > 0; at--) {
    if (bytes[at] !== 0xff) continue
    if (bytes[at + 1] === JPEG_END) return true
    if (bytes[at + 1] === JPEG_START_OF_SCAN) return false
  }
  return false
}
