import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, describe, expect, test } from 'vitest'
import { AndroidWidgetHost } from '@/lib/widget/android/AndroidWidgetHost'
import { ticksOf } from '@/lib/widget/frame/clock'
import { framesOf } from '@/lib/widget/frame/framesOf'
import {
  definedBy,
  elementsOf,
  filesIn,
  MODULE_FOLDERS,
  prebuild,
} from '../support/prebuild'
import { EVERY_STATE } from '../support/snapshots'

/** The view classes and setters that RemoteViews allows from Android 12, with the kind that each takes. */
const ANY_VIEW = {
  setVisibility: ['int'],
  setAlpha: ['float'],
  setEnabled: ['boolean'],
  setBackgroundTintList: ['tint'],
  setContentDescription: ['text'],
  setStateDescription: ['text'],
  onClick: ['command', 'link'],
}
const ALLOWED = {
  FrameLayout: ANY_VIEW,
  LinearLayout: ANY_VIEW,
  TextView: { ...ANY_VIEW, setText: ['text'], setTextColor: ['colour'] },
  ImageView: {
    ...ANY_VIEW,
    setImageTintList: ['tint'],
    setImageResource: ['drawable'],
    setImageBitmap: ['picture'],
  },
  ProgressBar: {
    ...ANY_VIEW,
    setProgress: ['int'],
    setProgressTintList: ['tint'],
    setProgressBackgroundTintList: ['tint'],
    setIndeterminateTintList: ['tint'],
  },
}
/** The attribute without which a setter would change nothing. */
const NEEDS = {
  setBackgroundTintList: 'background',
  setImageTintList: 'src',
  setProgressTintList: 'progressDrawable',
  setIndeterminateTintList: 'indeterminateDrawable',
  onClick: 'foreground',
}

const kotlin = MODULE_FOLDERS.flatMap(filesIn)
  .filter((file) => file.endsWith('.kt'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n')
let android, main, manifest, resourceFiles, defined

beforeAll(async () => {
  const project = await prebuild()
  android = project.android
  main = join(android, 'app/src/main')
  const folders = [main, ...MODULE_FOLDERS]
  manifest = folders.flatMap((folder) =>
    elementsOf(join(folder, 'AndroidManifest.xml')),
  )
  resourceFiles = folders
    .flatMap(filesIn)
    .filter((file) => /[\\/]res[\\/]/.test(file))
  defined = new Set(resourceFiles.flatMap(definedBy))
  return project.remove
}, 120_000)

const inManifest = (name) => manifest.filter(({ tag }) => tag === name)
const resource = (path) => elementsOf(join(main, `res/${path}.xml`))

describe('the manifest', () => {
  test('allows no backup or transfer, and allows cleartext', () => {
    expect(inManifest('application')[0]).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/no_backups',
      usesCleartextTraffic: 'true',
    })
    const everything = ['root', 'file', 'database', 'sharedpref', 'external']
    expect(
      resource('xml/no_backups').map(({ tag, domain }) => domain ?? tag),
    ).toEqual([
      'data-extraction-rules',
      'cloud-backup',
      ...everything,
      'device-transfer',
      ...everything,
    ])
    expect(readFileSync(join(android, 'gradle.properties'), 'utf8')).toContain(
      'android.minSdkVersion=31',
    )
  })

  test('asks only for the permissions that the privacy page explains', () => {
    const netInfo = elementsOf(
      'node_modules/@react-native-community/netinfo/android/src/main/AndroidManifest.xml',
    )
    const asked = [...manifest, ...netInfo]
      .filter(
        (element) =>
          element.tag === 'uses-permission' &&
          element['tools:node'] !== 'remove',
      )
      .map(({ name }) => name.replace('android.permission.', ''))
    const explained = readFileSync('docs/privacy.md', 'utf8').match(
      /(?<=`)[A-Z_]{8,}(?=`)/g,
    )
    expect(new Set(asked)).toEqual(new Set(explained))
  })

  test('names only Kotlin classes that exist, and exports none of them', () => {
    const components = [...inManifest('receiver'), ...inManifest('service')]
    expect(components).toHaveLength(5)
    for (const { name, exported } of components) {
      expect(kotlin).toContain(
        `\nclass ${name.replace('app.tunesill.widget.', '')} :`,
      )
      expect(exported).toBe('false')
    }
  })
})

test.each([
  ['medium', '2'],
  ['large', '3'],
])('the %s widget is a resizable 4 by %s, with a preview', (size, rows) => {
  expect(resource(`xml/widget_${size}`)[0]).toMatchObject({
    targetCellWidth: '4',
    targetCellHeight: rows,
    resizeMode: 'horizontal|vertical',
    previewLayout: `@layout/widget_${size}_picker`,
    description: `@string/widget_${size}_description`,
  })
})

test('every resource that XML or Kotlin refers to exists', () => {
  const elements = [
    ...manifest,
    ...resourceFiles
      .filter((file) => file.endsWith('.xml'))
      .flatMap(elementsOf),
  ]
  const references = [
    // Those that begin with abc_ come with AppCompat.
    ...elements
      .flatMap(Object.values)
      .filter((value) => /^@\w+\/(?!abc_)[\w.]+$/.test(value)),
    ...[...kotlin.matchAll(/\bR\.(\w+)\.(\w+)/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ]
  expect(references.length).toBeGreaterThan(500)
  expect(references.filter((reference) => !defined.has(reference))).toEqual([])
  expect(JSON.stringify(elements)).not.toMatch(/undefined|NaN/)
})

test('every layout uses only views that a launcher can draw, each id once', () => {
  const layouts = resourceFiles.filter((file) =>
    /layout[\\/]widget_/.test(file),
  )
  expect(layouts).toHaveLength(8)
  for (const views of layouts.map(elementsOf)) {
    expect(
      views.filter(
        (view) =>
          !(view.tag in ALLOWED && view.layout_width && view.layout_height),
      ),
    ).toEqual([])
    const ids = views.flatMap(({ id }) => id ?? [])
    expect(new Set(ids).size).toBe(ids.length)
  }
})

test('in every state, each operation suits a view that exists, and Kotlin knows its kind', () => {
  const IS_VALID = {
    int: Number.isInteger,
    float: (value) => value >= 0 && value <= 1,
    boolean: (value) => typeof value === 'boolean',
    text: (value) => typeof value === 'string',
    colour: (value) => /^#([\da-f]{2}){3,4}$/i.test(value),
    tint: (value) => IS_VALID.colour(value),
    drawable: (value) => defined.has(`@drawable/${value}`),
    picture: (value) => value === null || value.pixels <= 512,
    command: (value) => 'roomId' in JSON.parse(value),
    link: (value) => value.startsWith('tunesill://'),
  }
  for (const kind of Object.keys(IS_VALID))
    expect(kotlin).toContain(`"${kind}" ->`)

  let layouts
  const operations = []
  const host = new AndroidWidgetHost({
    show(...payloads) {
      const [display, schedule] = payloads.map((payload) => JSON.parse(payload))
      const patches = [...Object.values(display.previews), ...schedule.ticks]
      layouts = display.layouts
      operations.push(
        ...display.frame,
        ...display.resting,
        ...patches.flatMap((patch) => patch.operations),
      )
      for (const key of [display, schedule, ...patches].flatMap(Object.keys))
        expect(kotlin.includes(`("${key}")`), key).toBe(true)
    },
  })
  for (const state of EVERY_STATE) {
    host.show(framesOf(state, 0), {
      ticks: ticksOf(state, 0, 3000),
      restAt: 3000,
      nextPollAt: null,
      liveUpdates: true,
    })
  }

  expect(layouts).toHaveLength(6)
  for (const { name, lacks } of layouts) {
    const views = new Map(
      resource(`layout/${name}`).map((view) => [
        view.id?.replace('@+id/', ''),
        view,
      ]),
    )
    const unsuitable = operations.filter(([id, kind, setter, value]) => {
      const view = views.get(id)
      if (lacks.includes(id)) return view !== undefined
      return !(
        ALLOWED[view?.tag]?.[setter]?.includes(kind) &&
        view[NEEDS[setter] ?? 'id'] &&
        IS_VALID[kind](value)
      )
    })
    expect(unsuitable, name).toEqual([])
  }
})
