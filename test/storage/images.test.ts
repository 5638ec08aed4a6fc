import { expect, test } from 'vitest'
import { renderCover } from '@/dev/house/covers'
import { isWholeImage } from '@/lib/art/isWholeImage'

const bytes = (text) => Buffer.from(text, 'latin1')
const DATA = '\x12\x34'.repeat(100)
const SCAN = `\xFF\xDA${DATA}\xFF\xD9`

test.each([
  ['PNG', renderCover('dusk')],
  [
    'JPEG with a thumbnail inside',
    bytes(`\xFF\xD8\xFF\xE1\xFF\xD8${SCAN}${SCAN}`),
  ],
  ['JPEG with padding', bytes(`\xFF\xD8${SCAN}\0\0\r\n`)],
  ['GIF', bytes(`GIF89a${DATA}\0;`)],
  ['WebP', bytes(`RIFF\xCC\0\0\0WEBP${DATA}`)],
])('a %s is whole, until it is cut short', (_, image) => {
  expect(isWholeImage(image)).toBe(true)
  expect(isWholeImage(image.subarray(0, -20))).toBe(false)
})
