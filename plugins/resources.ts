import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { escapeUTF8 } from 'entities/escape'
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins'

export type Attributes = Record<string, string | number | boolean | undefined>

export interface Tag {
  name: string
  attributes: Attributes
  content: Tag[] | string
}

/** XML files, by their path under res/ without the ending. */
export type Resources = Record<string, Tag>

const NAMESPACES = {
  'xmlns:android': 'http://schemas.android.com/apk/res/android',
  'xmlns:aapt': 'http://schemas.android.com/aapt',
  'xmlns:tools': 'http://schemas.android.com/tools',
}

export function plainTag(
  name: string,
  attributes: Attributes,
  content: Tag['content'] = [],
): Tag {
  return { name, attributes, content }
}

/** A tag whose attributes are all in Android's namespace. */
export function tag(
  name: string,
  attributes: Attributes,
  ...content: Tag[]
): Tag {
  const prefixed = Object.entries(attributes).map(([key, value]) => [
    `android:${key}`,
    value,
  ])
  return plainTag(name, Object.fromEntries(prefixed), content)
}

export function dp(value: number | undefined): string | undefined {
  return value === undefined ? undefined : `${value}dp`
}

function serialise({ name, attributes, content }: Tag): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeUTF8(`${value}`)}"`)
  const inner =
    typeof content === 'string'
      ? escapeUTF8(content)
      : content.map(serialise).join('')
  return `\n<${name}${pairs.join('')}${inner ? `>${inner}</${name}>` : '/>'}`
}

export const withResources: ConfigPlugin<Resources> = (config, resources) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [path, root] of Object.entries(resources)) {
        const file = join(
          mod.modRequest.platformProjectRoot,
          `app/src/main/res/${path}.xml`,
        )
        const document = serialise({
          ...root,
          attributes: { ...NAMESPACES, ...root.attributes },
        })
        await mkdir(dirname(file), { recursive: true })
        await writeFile(
          file,
          `<?xml version="1.0" encoding="utf-8"?>${document}\n`,
        )
      }
      return mod
    },
  ])
