import type { Address } from '@/lib/speakers/types'
import { Deck } from './Deck'

export type Role = 'room' | 'pairHalf' | 'satellite' | 'bridge'

export class DemoSpeaker {
  deck = new Deck()
  volume = 25
  muted = false
  fixedOutput = false
  /** An unplugged speaker lingers in the topology. A sleeping one is listed as vanished. */
  power: 'on' | 'unplugged' | 'asleep' = 'on'
  /** The speaker that leads its group. */
  leader: DemoSpeaker = this
  /** The members' levels at the last SnapshotGroupVolume. */
  volumeSnapshot = new Map<DemoSpeaker, number>()

  constructor(
    readonly id: string,
    public name: string,
    readonly model: string,
    public address: Address,
    readonly role: Role,
    /** The room that a pair half or satellite is part of. */
    readonly bondedTo?: DemoSpeaker,
  ) {}

  get location(): string {
    const { host, port } = this.address
    return `http://${host}:${port}/xml/device_description.xml`
  }

  /** The speaker whose sound it plays, where that is not its own. */
  get follows(): DemoSpeaker | null {
    return this.bondedTo ?? (this.leader === this ? null : this.leader)
  }
}
