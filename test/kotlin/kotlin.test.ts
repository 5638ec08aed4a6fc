import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { describe, expect, onTestFinished, test } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { serveLan } from '@/dev/house/serveLan'
import { readAnnouncement, SEARCH_MESSAGE } from '@/lib/speakers/upnp/ssdp'

// .ci/run compiles Checks.kt with the Kotlin that needs no Android, and names the jar.
const jar = process.env.KOTLIN_CHECKS_JAR
const run = async (...args) =>
  (await promisify(execFile)('java', ['-jar', jar, ...args])).stdout

describe.skipIf(!jar)('Kotlin, with KOTLIN_CHECKS_JAR', () => {
  test.each(['ticks', 'polls', 'taps'])('keeps %s in order', async (check) => {
    expect(await run(check)).toBe('passed')
  })

  test('finds the demo house over UDP', async () => {
    const { lan, searchAddress, close } = await serveLan()
    onTestFinished(close)
    const { speakers } = furnishDemoHouse(lan.addHouse())
    const replies = (
      await run('search', `${searchAddress.port}`, SEARCH_MESSAGE)
    ).split('\r\n\r\n')
    expect(
      replies.flatMap((reply) => readAnnouncement(reply)?.id ?? []),
    ).toEqual(speakers.map(({ id }) => id))
  })
})
