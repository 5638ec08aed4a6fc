import pLimit from 'p-limit'
import { ART_CACHE_BYTES } from '@/constants/limits'
import { digest } from '@/lib/digest'
import type { ArtFile, ArtFilesPort } from '@/lib/ports'

/** Images by URL, oldest out first. The folder is its own index, so the two cannot disagree. */
export class ArtCache {
  private readonly inTurn = pLimit(1)
  /** At least what the folder holds, so that it is listed only when it may be full. */
  private usedBytes = Infinity

  constructor(private readonly files: ArtFilesPort) {}

  locate(artUrl: string): Promise<string | null> {
    return this.files.locate(digest(artUrl))
  }

  add(artUrl: string, image: Uint8Array): Promise<string> {
    return this.inTurn(async () => {
      await this.shrinkTo(ART_CACHE_BYTES - image.length)
      this.usedBytes += image.length
      return this.files.write(digest(artUrl), image)
    })
  }

  /** Also removes the images that are being added. */
  clear(): Promise<void> {
    return this.inTurn(() => this.shrinkTo(-1))
  }

  private async shrinkTo(limit: number): Promise<void> {
    if (this.usedBytes <= limit) return
    const files = await this.files.list()
    this.usedBytes = files.reduce((sum, file) => sum + file.bytes, 0)
    for (const file of files.sort(oldestFirst)) {
      if (this.usedBytes <= limit) return
      await this.files.remove(file.name)
      this.usedBytes -= file.bytes
    }
  }
}

function oldestFirst(a: ArtFile, b: ArtFile): number {
  return a.savedAt - b.savedAt
}
