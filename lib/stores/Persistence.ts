import type { StoragePort } from '@/lib/ports'
import { sleep } from '@/lib/time'
import type { Work } from '@/lib/Work'
import type { AppStore } from './createAppStore'
import {
  decodeRecord,
  DEFAULTS,
  encodeRecord,
  RECORD_NAMES,
  storageKey,
  type RecordName,
} from './records'
import type { StoredState } from './state'

/** A change is written at once. While a slider is dragged, those within this time share the next write. */
const DRAG_GAP_MS = 200

/** Keeps the store's stored fields in storage, a record each. */
export class Persistence {
  /** What storage holds. A record that could not be read is absent, and is never written over. */
  private readonly saved: Partial<StoredState> = {}
  private readonly writing = new Set<RecordName>()
  private readonly unwritten = new Set<RecordName>()

  constructor(
    private readonly store: AppStore,
    private readonly storage: StoragePort,
    private readonly work: Work,
  ) {
    store.subscribe((state, before) => {
      for (const name of RECORD_NAMES) {
        if (state[name] !== before[name]) this.save(name)
      }
    })
  }

  /** Reads the records not read yet, and repeats the writes that failed. */
  async sync(): Promise<void> {
    const unread = RECORD_NAMES.filter((name) => !(name in this.saved))
    const reads = await Promise.allSettled(
      unread.map((name) => this.storage.getItem(storageKey(name))),
    )
    const records: Partial<StoredState> = Object.fromEntries(
      unread.flatMap((name, index) => {
        const read = reads[index]
        return read?.status === 'fulfilled' && !(name in this.saved)
          ? [[name, decodeRecord(name, read.value)]]
          : []
      }),
    )
    Object.assign(this.saved, records)
    this.store.setState(records)
    this.unwritten.forEach((name) => this.save(name))
    this.report()
  }

  /** Replaces records on purpose, even those that are damaged or could not be read. */
  overwrite(records: Partial<StoredState>): void {
    this.store.setState(records)
    for (const name of RECORD_NAMES.filter((each) => each in records)) {
      this.saved[name] = undefined
      this.save(name)
    }
  }

  private save(name: RecordName): void {
    if (name in this.saved && !this.writing.has(name)) {
      this.work.track(this.writeUntilCurrent(name))
    }
  }

  private async writeUntilCurrent(name: RecordName): Promise<void> {
    this.writing.add(name)
    try {
      while (this.saved[name] !== this.store.getState()[name]) {
        const value = this.store.getState()[name]
        await (value === DEFAULTS[name]
          ? this.storage.removeItem(storageKey(name))
          : this.storage.setItem(storageKey(name), encodeRecord(value)))
        Object.assign(this.saved, { [name]: value })
        if (name === 'appearance') await sleep(DRAG_GAP_MS)
      }
      this.unwritten.delete(name)
    } catch {
      this.unwritten.add(name)
    }
    this.writing.delete(name)
    this.report()
  }

  private report(): void {
    const allRead = RECORD_NAMES.every((name) => name in this.saved)
    const writeProblem = this.unwritten.size > 0 ? 'write' : null
    const storageProblem = allRead ? writeProblem : 'read'
    if (storageProblem !== this.store.getState().storageProblem) {
      this.store.setState({ storageProblem })
    }
  }
}
