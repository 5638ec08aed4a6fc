import { Directory, File, Paths } from 'expo-file-system'
import type { ArtFilesPort } from '@/lib/ports'

const folder = new Directory(Paths.cache, 'art')

export const phoneArtFiles: ArtFilesPort = {
  async list() {
    const files = folder.exists
      ? folder.list().filter((entry) => entry instanceof File)
      : []
    return files.map(({ name, size, lastModified }) => ({
      name,
      bytes: size,
      savedAt: lastModified ?? 0,
    }))
  },
  async locate(name) {
    const file = new File(folder, name)
    return file.exists ? file.uri : null
  },
  async write(name, content) {
    folder.create({ idempotent: true, intermediates: true })
    // Renamed once whole, so that a kill or a full disk never leaves half a cover.
    const draft = new File(folder, 'draft')
    const file = new File(folder, name)
    draft.write(content)
    await draft.move(file, { overwrite: true })
    return file.uri
  },
  async remove(name) {
    const file = new File(folder, name)
    if (file.exists) file.delete()
  },
}
