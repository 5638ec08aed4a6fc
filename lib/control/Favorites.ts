import { MAX_PINS } from '@/constants/limits'
import { MESSAGES } from '@/constants/messages'
import { digest } from '@/lib/digest'
import { isSilence } from '@/lib/network/RequestError'
import type { LibraryItem } from '@/lib/speakers/types'
import type { Pin } from '@/lib/stores/state'
import type { ControlContext } from './context'
import type { Outcome } from './Controller'
import { speakersToAsk } from './household'
import type { Routes } from './Routes'

const SPEAKERS_TRIED = 3

/** The speakers' favorites and playlists, and the five that are pinned. */
export class Favorites {
  private loads = 0

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
  ) {}

  async load(): Promise<void> {
    const load = ++this.loads
    const before = this.context.state().library.items
    this.context.update({ library: { status: 'loading', items: before } })
    const items = await this.readFromAnySpeaker()
    if (load !== this.loads) return
    this.context.update(
      items
        ? { library: { status: 'ready', items }, pins: this.refreshed(items) }
        : { library: { status: 'failed', items: before } },
    )
  }

  pin(item: LibraryItem): Outcome {
    if (item.uri === null) return { ok: false, message: MESSAGES.shortcut }
    return this.insert(pinOf(item, item.uri), MAX_PINS)
  }

  unpin(pinId: string): () => Outcome {
    const { pins } = this.context.state()
    const index = pins.findIndex(({ id }) => id === pinId)
    const pin = pins[index]
    this.context.update({ pins: pins.filter((each) => each !== pin) })
    return () => (pin ? this.insert(pin, index) : { ok: true })
  }

  move(fromIndex: number, toIndex: number): void {
    const pins = [...this.context.state().pins]
    if (!pins[fromIndex] || !pins[toIndex]) return
    pins.splice(toIndex, 0, ...pins.splice(fromIndex, 1))
    this.context.update({ pins })
  }

  private insert(pin: Pin, index: number): Outcome {
    const pins = [...this.context.state().pins]
    if (pins.some(({ uri }) => uri === pin.uri)) {
      return { ok: false, message: MESSAGES.alreadyPinned }
    }
    if (pins.length >= MAX_PINS)
      return { ok: false, message: MESSAGES.pinsFull }
    pins.splice(index, 0, pin)
    this.context.update({ pins })
    return { ok: true }
  }

  /** Pins follow a rename, new art or renewed account details. One that is no longer listed stays. */
  private refreshed(items: LibraryItem[]): Pin[] {
    return this.context.state().pins.map((pin) => {
      const item = items.find(
        ({ uri, sourceKind }) =>
          uri === pin.uri && sourceKind === pin.sourceKind,
      )
      return item ? pinOf(item, pin.uri) : pin
    })
  }

  /** The list is the household's, so another room can give it while the selected one is off. */
  private async readFromAnySpeaker(): Promise<LibraryItem[] | null> {
    const state = this.context.state()
    if (state.presence === 'away') return null
    for (const { id } of speakersToAsk(state).slice(0, SPEAKERS_TRIED)) {
      try {
        const { speaker } = await this.routes.ensure(id)
        return await this.context.client.readLibrary(speaker)
      } catch (error) {
        if (!isSilence(error)) break
      }
    }
    return null
  }
}

function pinOf(item: LibraryItem, uri: string): Pin {
  const { title, artUrl, sourceKind, metadata } = item
  return { id: digest(uri), title, artUrl, sourceKind, uri, metadata }
}
