import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, dirname, join, resolve } from 'node:path'
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom'
import { runExpo } from '@/dev/bundler'

const SOURCES = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'index.ts',
  'assets',
  'constants',
  'lib',
  'modules',
  'plugins',
]
export const MODULE_FOLDERS = readdirSync('modules').map(
  (name) => `modules/${name}/android/src/main`,
)

/** Runs `expo prebuild` on a copy of the app that has no dev/ or test/. */
export async function prebuild() {
  const folder = mkdtempSync(join(tmpdir(), 'tunesill-'))
  for (const source of SOURCES)
    cpSync(source, join(folder, source), { recursive: true })
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction')
  await runExpo(['prebuild', '--platform', 'android', '--no-install'], {
    cwd: folder,
  })
  return {
    android: join(folder, 'android'),
    remove: () => rmSync(folder, { recursive: true }),
  }
}

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))

/** Every element of a well-formed file, as its name and its attributes without "android:". */
export function elementsOf(file) {
  const parser = new DOMParser({ onError: onWarningStopParsing })
  const document = parser.parseFromString(
    readFileSync(file, 'utf8'),
    'text/xml',
  )
  return [...document.getElementsByTagName('*')].map((element) => ({
    tag: element.tagName,
    ...Object.fromEntries(
      [...element.attributes].map(({ name, value }) => [
        name.replace('android:', ''),
        value,
      ]),
    ),
  }))
}

/** The resources that a file defines, as "@drawable/name". */
export function definedBy(file) {
  const [type] = basename(dirname(file)).split('-')
  if (type !== 'values') return [`@${type}/${basename(file).split('.')[0]}`]
  return elementsOf(file).map(({ tag, name }) => `@${tag}/${name}`)
}
