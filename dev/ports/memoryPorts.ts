import type { ArtFile, ArtFilesPort, StoragePort } from '@/lib/ports'

export function memoryStorage(
  records = new Map<string, string>(),
): StoragePort {
  return {
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => void records.set(key, value),
    removeItem: async (key) => void records.delete(key),
  }
}

export function memoryArtFiles(
  files = new Map<string, ArtFile>(),
): ArtFilesPort {
  const uriOf = (name: string): string => `file:///art/${name}`
  return {
    list: async () => [...files.values()],
    locate: async (name) => (files.has(name) ? uriOf(name) : null),
    async write(name, content) {
      files.set(name, { name, bytes: content.length, savedAt: Date.now() })
      return uriOf(name)
    },
    remove: async (name) => void files.delete(name),
  }
}
