import { POLL_MS } from '@/constants/timing'

export const MAX_POLL_GAP_MS = 60_000
const FAILURES_BEFORE_SEARCH = 3
const MAX_FAILURES_BETWEEN_SEARCHES = 15

/** Spaces out polls and silent searches while a room stays silent. */
export class Backoff {
  private failures = 0
  private searchAt = FAILURES_BEFORE_SEARCH

  get pollGapMs(): number {
    const doublings = Math.max(0, this.failures - FAILURES_BEFORE_SEARCH)
    return Math.min(MAX_POLL_GAP_MS, POLL_MS * 2 ** doublings)
  }

  reset(): void {
    this.failures = 0
    this.searchAt = FAILURES_BEFORE_SEARCH
  }

  /** Starts afresh, and searches at the very next failure. */
  searchSoon(): void {
    this.failures = 0
    this.searchAt = 1
  }

  countFailure(): void {
    this.failures++
  }

  /** True once each time that a search is due. */
  claimSearch(): boolean {
    if (this.failures < this.searchAt) return false
    const gap = Math.max(FAILURES_BEFORE_SEARCH, this.failures)
    this.searchAt = this.failures + Math.min(gap, MAX_FAILURES_BETWEEN_SEARCHES)
    return true
  }
}
