import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { interfaceModulesAtStart } from '@/bench/coldStart'
import { runExpo } from '@/dev/bundler'
import { filesIn } from '../support/prebuild'

test(
  'the Android bundle builds, with the screens and nothing from dev/',
  { timeout: 900_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'tunesill-'))
    onTestFinished(() => rmSync(folder, { recursive: true }))
    // Hermes's compiler has no build for Arm Linux, and bytecode adds nothing to this check.
    await runExpo([
      'export',
      '--platform',
      'android',
      '--no-bytecode',
      '--source-maps',
      '--output-dir',
      folder,
    ])

    const read = (ending) =>
      readFileSync(
        filesIn(folder).find((file) => file.endsWith(ending)),
        'utf8',
      )
    const own = JSON.parse(read('.map')).sources.filter(
      (source) => !source.includes('node_modules'),
    )
    expect(own).toContain('/screens/HomeScreen.tsx')
    expect(
      own.filter((source) => /^\/(dev|test|bench|plugins)\//.test(source)),
    ).toEqual([])
    expect(read('.js').includes('Harbour Lanterns')).toBe(false)
    // Uniwind only warns when it misses the stylesheet.
    expect(read('.js').includes('"--radius-card"')).toBe(true)
  },
)

test('a cold tap evaluates no screen, navigation, Paper or Reanimated module', () => {
  expect(interfaceModulesAtStart('index.ts')).toEqual([])
  expect(interfaceModulesAtStart('screens/PhoneApp.tsx')).toContain(
    'react-native-paper',
  )
})
