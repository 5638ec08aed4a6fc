import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { MESSAGES } from '@/constants/messages'

test('the troubleshooting page explains every message', () => {
  const page = readFileSync('docs/troubleshooting.md', 'utf8')
  expect(
    Object.values(MESSAGES).filter((message) => !page.includes(message)),
  ).toEqual([])
})
