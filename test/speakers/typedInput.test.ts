import { expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'
import { parseLevel } from '@/lib/control/preferences'
import { parseAddress } from '@/lib/speakers/address'

test.each([
  ['192.168.1.20', 1400],
  ['  192.168.1.20 \n', 1400],
  ['192. 168. 1. 20', 1400],
  ['192.168.1.20:1500', 1500],
  ['192.168.1.20 : 1500', 1500],
  ['HTTP://192.168.1.20/', 1400],
  ['http://192.168.1.20:1400/xml/device_description.xml', 1400],
  ['192,168,1,20', 1400],
  ['192.168.001.020', 1400],
  ['192.168.1.20.', 1400],
  ['１９２．１６８．１．２０', 1400],
  ['\u200e192.168.1.20', 1400],
])('reads the address %j', (text, port) => {
  expect(parseAddress(text)).toEqual({ host: '192.168.1.20', port })
})

test.each([
  [' ', MESSAGES.addressEmpty],
  ['Kitchen', MESSAGES.addressMalformed],
  ['192.168.1', MESSAGES.addressMalformed],
  ['192.168.1.256', MESSAGES.addressMalformed],
  ['192.168.1.2 0', MESSAGES.addressMalformed],
  ['192.168.1.20@example.com', MESSAGES.addressMalformed],
  ['fe80::1', MESSAGES.addressMalformed],
  ['192.168.1.20:0', MESSAGES.addressBadPort],
  ['192.168.1.20:70000', MESSAGES.addressBadPort],
])('names what is wrong with the address %j', (text, problem) => {
  expect(parseAddress(text)).toEqual({ problem })
})

test('reads levels as people type them, and nothing else', () => {
  expect(['40', ' 40 ', '40%', '40 %', '040', '４０'].map(parseLevel)).toEqual(
    Array(6).fill(40),
  )
  expect(['0', '100'].map(parseLevel)).toEqual([0, 100])
  for (const text of [
    '',
    '101',
    '-1',
    '4.5',
    '4,5',
    '1e1',
    '0x10',
    'loud',
    '4 0',
    '%',
  ]) {
    expect(parseLevel(text), text).toBeNull()
  }
})
