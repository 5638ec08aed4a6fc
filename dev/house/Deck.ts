import type { Station, Track } from './catalogue'
import { NO_SUCH_TRACK, NOT_NOW, refuseUnless } from './Refusal'

export type Source =
  | { kind: 'nothing' | 'queue' | 'tv' | 'lineIn' }
  | { kind: 'station'; station: Station; metadata?: string }
  | { kind: 'airplay' | 'spotify'; track?: Track }

export type DeckState = 'PLAYING' | 'PAUSED_PLAYBACK' | 'STOPPED'

/** One speaker's queue and transport. Time passes by the clock, so it needs no timer. */
export class Deck {
  source: Source = { kind: 'queue' }
  queue: Track[] = []
  playMode = 'NORMAL'
  /** How long it reports TRANSITIONING before sound starts. */
  bufferingMs = 0
  private state: DeckState = 'STOPPED'
  private index = 0
  private offsetSec = 0
  private since = Date.now()

  now(): {
    state: DeckState | 'TRANSITIONING'
    index: number
    positionSec: number
    track?: Track
  } {
    this.catchUp()
    const { source, index, offsetSec } = this
    const isBuffering = this.state === 'PLAYING' && Date.now() < this.since
    const castTrack = 'track' in source ? source.track : undefined
    return {
      state: isBuffering ? 'TRANSITIONING' : this.state,
      index,
      positionSec: offsetSec,
      track: source.kind === 'queue' ? this.queue[index] : castTrack,
    }
  }

  actions(): string[] {
    const { index } = this.now()
    switch (this.source.kind) {
      case 'nothing':
        return ['Set']
      case 'tv':
        return ['Set', 'Play']
      case 'station':
      case 'lineIn':
        return ['Set', 'Stop', 'Play']
      case 'queue': {
        if (this.queue.length === 0) return ['Set']
        const back = index > 0 ? ['Previous'] : []
        return [
          'Set',
          'Stop',
          'Pause',
          'Play',
          'X_DLNA_SeekTime',
          'Next',
          ...back,
          'X_DLNA_SeekTrackNr',
        ]
      }
      default:
        return ['Set', 'Stop', 'Pause', 'Play', 'Next', 'Previous']
    }
  }

  load(source: Source): void {
    this.source = source
    this.state = 'STOPPED'
    this.moveTo(0)
  }

  play(): void {
    this.needs('Play')
    if (this.state !== 'PLAYING') this.since = Date.now() + this.bufferingMs
    this.state = 'PLAYING'
  }

  pause(): void {
    this.needs('Stop')
    refuseUnless(this.state === 'PLAYING', NOT_NOW)
    if (this.actions().includes('Pause')) this.state = 'PAUSED_PLAYBACK'
    else this.stop()
  }

  stop(): void {
    this.needs('Stop')
    this.state = 'STOPPED'
    this.offsetSec = 0
  }

  skip(by: 1 | -1): void {
    this.needs('Next')
    if (this.source.kind === 'queue') this.seekTrack(this.index + by)
    else this.moveTo(0)
  }

  seekTrack(index: number): void {
    refuseUnless(this.source.kind === 'queue', NOT_NOW)
    refuseUnless(this.queue[index], NO_SUCH_TRACK)
    this.catchUp()
    this.moveTo(index)
  }

  seekTime(positionSec: number): void {
    this.needs('X_DLNA_SeekTime')
    this.moveTo(this.index, positionSec)
  }

  private needs(action: string): void {
    refuseUnless(this.actions().includes(action), NOT_NOW)
  }

  private moveTo(index: number, offsetSec = 0): void {
    this.index = index
    this.offsetSec = offsetSec
    this.since = Date.now() + this.bufferingMs
  }

  private catchUp(): void {
    const now = Date.now()
    if (this.state !== 'PLAYING' || now < this.since) return
    this.offsetSec += (now - this.since) / 1000
    this.since = now
    while (this.source.kind === 'queue' && this.state === 'PLAYING') {
      const length = this.queue[this.index]?.durationSec || Infinity
      if (this.offsetSec < length) return
      this.offsetSec -= length
      this.index = (this.index + 1) % this.queue.length
      const repeats = ['REPEAT_ALL', 'SHUFFLE'].includes(this.playMode)
      if (this.index === 0 && !repeats) this.load(this.source)
    }
  }
}
