import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { HOME_WIFI } from '@/dev/ports/SwitchableWifi'
import { Boundary } from '@/lib/network/Boundary'
import { RequestError } from '@/lib/network/RequestError'
import { readAnnouncement, SEARCH_MESSAGE } from '@/lib/speakers/upnp/ssdp'
import { UpnpClient } from '@/lib/speakers/upnp/UpnpClient'
import { decodeRecord, encodeRecord } from '@/lib/stores/records'
import { inProcessLan } from '@/dev/house/inProcessLan'

const SCRAPS = [
  '<',
  '>',
  '&',
  '"',
  '</',
  '/>',
  '&lt;',
  '&gt;',
  '&amp;',
  '&#0;',
  '&#x110000;',
  '<![CDATA[',
  '<!--',
  '<?',
  '\0',
  '\ud800',
  '-1',
  '1e9',
  '9'.repeat(30),
  '__proto__',
  '<a>'.repeat(40),
  '&lt;a&gt;'.repeat(40),
]

const edits = fc.array(
  fc.record({
    at: fc.nat(1000),
    cut: fc.oneof(fc.nat(3), fc.nat(400)),
    insert: fc.oneof(
      fc.constantFrom('', ...SCRAPS),
      fc.string({ unit: 'binary' }),
    ),
  }),
  { minLength: 1, maxLength: 4 },
)

const mutate = (text, list) =>
  list.reduce((result, { at, cut, insert }) => {
    const index = Math.floor((result.length * at) / 1000)
    return result.slice(0, index) + insert + result.slice(index + cut)
  }, text)

const { lan, http, ssdp } = inProcessLan()
const house = furnishDemoHouse(lan.addHouse())
const boundary = new Boundary(http, () => HOME_WIFI)
const options = { seed: 2027, numRuns: 500 }

/** What a result must still be, however its reply was mangled. */
const IS_SOUND = {
  describe: ({ id }) => id.startsWith('RINCON_'),
  readHouseholdId: (id) => typeof id === 'string',
  readTopology: ({ rooms }) =>
    rooms.every(({ port }) => port >= 1 && port <= 65535),
  readLibrary: (items) =>
    items.every(({ title, uri }) => title !== '' && uri !== ''),
  readLoudness: ({ volume }) =>
    Number.isInteger(volume) && volume >= 0 && volume <= 100,
  readPlaying({ nowPlaying }) {
    const rest = {
      roomId: '',
      fetchedAt: 0,
      volume: 0,
      muted: false,
      volumeFixed: false,
    }
    return (
      decodeRecord('playback', encodeRecord({ ...nowPlaying, ...rest })) !==
      null
    )
  },
}

test.each(Object.keys(IS_SOUND))(
  '%s gives a result or a typed error',
  async (method) => {
    const room = fc.constantFrom(...house.rooms.map(({ address }) => address))
    await fc.assert(
      fc.asyncProperty(
        room,
        edits,
        fc.nat(3),
        async (address, list, victim) => {
          let replies = 0
          const askSpeaker = async (...args) => {
            const reply = await boundary.askSpeaker(...args)
            const isSpared = method === 'readPlaying' && replies++ !== victim
            return isSpared
              ? reply
              : { ...reply, text: mutate(reply.text, list) }
          }
          const target =
            method === 'readLoudness' ? { address, wholeGroup: false } : address
          await new UpnpClient({ askSpeaker }, ssdp)[method](target).then(
            (result) => expect(IS_SOUND[method](result)).toBe(true),
            (error) => expect(error).toBeInstanceOf(RequestError),
          )
        },
      ),
      options,
    )
  },
)

test('a search reply gives a speaker or nothing', () => {
  const reply = fc.constantFrom(...lan.answerSearch(SEARCH_MESSAGE))
  fc.assert(
    fc.property(reply, edits, (datagram, list) => {
      const speaker = readAnnouncement(mutate(datagram, list))
      expect(speaker?.host ?? '0.0.0.0').toMatch(/^\d+\.\d+\.\d+\.\d+$/)
    }),
    options,
  )
})
