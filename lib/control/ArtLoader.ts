import pLimit from 'p-limit'
import type { ArtCache } from '@/lib/art/ArtCache'
import { isWholeImage } from '@/lib/art/isWholeImage'
import type { Boundary } from '@/lib/network/Boundary'
import { isWithin } from '@/lib/time'
import type { ControlContext } from './context'
import { speakersToAsk } from './household'

/** Under a poll's gap, so that the next poll tries again. It doubles with each failure. */
const FIRST_RETRY_MS = 5000
const MAX_RETRY_MS = 10 * 60_000
const MAX_FAILURES_KEPT = 1000
/** Speakers serve art slowly, and must stay free to answer taps. */
const LIST_DOWNLOADS = 3

/** Brings covers into the cache, and keeps `art` in step with what the widget shows. */
export class ArtLoader {
  private readonly inListTurn = pLimit(LIST_DOWNLOADS)
  private readonly downloads = new Map<string, Promise<string | null>>()
  private readonly failures = new Map<string, { at: number; waitMs: number }>()

  constructor(
    private readonly context: ControlContext,
    private readonly cache: ArtCache,
    private readonly boundary: Boundary,
  ) {}

  async load(artUrl: string, signal?: AbortSignal): Promise<string | null> {
    return (
      (await this.locate(artUrl)) ??
      this.inListTurn(() => (signal?.aborted ? null : this.download(artUrl)))
    )
  }

  /** Shows the widget's art that is cached, and drops any whose file has gone. */
  async showCached(): Promise<void> {
    const wanted = this.wanted()
    const uris = await Promise.all(wanted.map((url) => this.locate(url)))
    this.show(new Map(wanted.map((url, index) => [url, uris[index] ?? null])))
  }

  /** The same, then fetches what is missing. */
  async showAll(): Promise<void> {
    await this.showCached()
    const { art, presence } = this.context.state()
    if (presence !== 'online') return
    const missing = this.wanted().filter((url) => !art[url])
    await Promise.all(
      missing.map(async (url) =>
        this.show(new Map([[url, await this.download(url)]])),
      ),
    )
  }

  private wanted(): string[] {
    const { playback, pins } = this.context.state()
    return [playback, ...pins].flatMap((item) => item?.artUrl ?? [])
  }

  /** Art is kept by its URL, so a slow old cover can never replace a new one. */
  private show(found: Map<string, string | null>): void {
    const { art } = this.context.state()
    const entries = this.wanted().flatMap((url) => {
      const uri = found.has(url) ? found.get(url) : art[url]
      return typeof uri === 'string' ? [[url, uri] as const] : []
    })
    this.context.update({ art: Object.fromEntries(entries) })
  }

  private locate(artUrl: string): Promise<string | null> {
    return this.cache.locate(artUrl).catch(() => null)
  }

  private async download(artUrl: string): Promise<string | null> {
    const failure = this.failures.get(artUrl)
    if (failure && isWithin(failure.waitMs, failure.at)) return null
    const running = this.downloads.get(artUrl)
    if (running) return running

    const at = Date.now()
    const download = this.fetchIntoCache(artUrl).catch(() => null)
    this.downloads.set(artUrl, download)
    const uri = await download
    this.downloads.delete(artUrl)
    this.failures.delete(artUrl)
    if (this.failures.size >= MAX_FAILURES_KEPT) this.failures.clear()
    if (!uri) {
      const waitMs = failure
        ? Math.min(MAX_RETRY_MS, failure.waitMs * 2)
        : FIRST_RETRY_MS
      this.failures.set(artUrl, { at, waitMs })
    }
    return uri
  }

  private async fetchIntoCache(artUrl: string): Promise<string | null> {
    const state = this.context.state()
    const [speaker] = speakersToAsk(state)
    if (!speaker || state.presence === 'away') return null
    const image = await this.boundary.fetchArt(artUrl, speaker)
    if (!isWholeImage(image) || this.context.isRetired()) return null
    return this.cache.add(artUrl, image)
  }
}
