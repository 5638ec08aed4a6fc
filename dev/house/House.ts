import type { Address } from '@/lib/speakers/types'
import { STATIONS, type Saved, type Station } from './catalogue'
import { Deck } from './Deck'
import { DemoSpeaker, type Role } from './DemoSpeaker'

/** One Sonos household: its speakers, their groups, and what it has saved. */
export class House {
  speakers: DemoSpeaker[] = []
  saved: Saved[] = []
  stations: Station[] = Object.values(STATIONS)
  /** Generation 1 writes its topology in the shape of firmware before 10.1. */
  generation: 1 | 2 = 2
  upnpOff = false
  refusesTopology = false
  /** How long a group change takes to happen, after its reply. */
  groupingLagMs = 0
  /** The most items that one Browse returns. */
  pageLimit = 1000
  /** Raising it renumbers the favorites. */
  firstFavoriteNumber = 1
  readonly id: string
  private added = 0

  constructor(
    private readonly number: number,
    private readonly takeAddress: () => Address,
    /** Stands in for a music service's art server. */
    readonly artOrigin: string,
  ) {
    this.id = `Sonos_DemoHousehold${`${number}`.padStart(13, '0')}`
  }

  get rooms(): DemoSpeaker[] {
    return this.speakers.filter(({ role }) => role === 'room')
  }

  add(
    name: string,
    model: string,
    role: Role = 'room',
    bondedTo?: DemoSpeaker,
  ): DemoSpeaker {
    const serial = `${this.number * 1000 + ++this.added}`.padStart(6, '0')
    const id = `RINCON_00005E${serial}01400`
    const speaker = new DemoSpeaker(
      id,
      name,
      model,
      this.takeAddress(),
      role,
      bondedTo,
    )
    this.speakers.push(speaker)
    return speaker
  }

  room(name: string): DemoSpeaker {
    const room = this.rooms.find((each) => each.name === name)
    if (!room) throw new Error(`The demo house has no room named ${name}`)
    return room
  }

  groupOf(speaker: DemoSpeaker): DemoSpeaker[] {
    return this.rooms.filter(({ leader }) => leader === speaker.leader)
  }

  join(speaker: DemoSpeaker, target: DemoSpeaker): void {
    if (speaker.leader === target.leader) return
    this.leave(speaker)
    speaker.deck.load({ kind: 'queue' })
    speaker.leader = target.leader
  }

  /** A leader that leaves passes its queue to `successor`, or else to the next member. */
  leave(speaker: DemoSpeaker, successor?: DemoSpeaker): void {
    const others = this.groupOf(speaker).filter((each) => each !== speaker)
    const heir = others.find((each) => each === successor) ?? others[0]
    if (speaker.leader === speaker && heir) {
      heir.deck = speaker.deck
      speaker.deck = new Deck()
      for (const other of others) other.leader = heir
    }
    speaker.leader = speaker
  }

  putToSleep(speaker: DemoSpeaker): void {
    this.leave(speaker)
    speaker.power = 'asleep'
  }

  remove(room: DemoSpeaker): void {
    this.leave(room)
    this.speakers = this.speakers.filter(
      (speaker) => speaker !== room && speaker.bondedTo !== room,
    )
  }
}
