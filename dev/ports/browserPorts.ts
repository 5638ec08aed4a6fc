import type { ArtFile, ArtFilesPort, StoragePort } from '@/lib/ports'
import { SwitchableWifi } from './SwitchableWifi'

export const browserStorage: StoragePort = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
}

/** Files in the browser's Cache Storage, drawn through object URLs. */
export function browserArtFiles(): ArtFilesPort {
  const folder = caches.open('art')
  const uris = new Map<string, string>()
  const open = async (name: string): Promise<Response | undefined> =>
    (await folder).match(`/${name}`)

  function uriOf(name: string, image: Blob): string {
    const uri = uris.get(name) ?? URL.createObjectURL(image)
    uris.set(name, uri)
    return uri
  }

  return {
    async list() {
      const files = await (await folder).matchAll()
      return files.map(
        ({ headers }) => JSON.parse(headers.get('x-file') ?? '') as ArtFile,
      )
    },
    async locate(name) {
      const file = await open(name)
      return file ? (uris.get(name) ?? uriOf(name, await file.blob())) : null
    },
    async write(name, content) {
      const image = new Blob([content.slice()])
      const file: ArtFile = { name, bytes: image.size, savedAt: Date.now() }
      const headers = { 'x-file': JSON.stringify(file) }
      await (await folder).put(`/${name}`, new Response(image, { headers }))
      return uriOf(name, image)
    },
    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '')
      uris.delete(name)
      await (await folder).delete(`/${name}`)
    },
  }
}

/** The page's Wi-Fi switch, which keeps its position over a reload. */
export function rememberedWifi(): SwitchableWifi {
  const wifi = new SwitchableWifi()
  wifi.state.setState(JSON.parse(sessionStorage.getItem('wifi') ?? '{}'))
  wifi.state.subscribe((state) =>
    sessionStorage.setItem('wifi', JSON.stringify(state)),
  )
  return wifi
}
