import { findRoom } from '@/lib/stores/selectors'
import type { ControlContext } from '../context'
import type { RoomCommand } from '../Controller'
import { Notices } from '../Notices'
import type { Poller } from '../Poller'
import type { Routes } from '../Routes'
import { RoomLink } from './RoomLink'
import { TransportLane } from './TransportLane'
import { VolumeLane } from './VolumeLane'

interface Lanes {
  transport: TransportLane
  volume: VolumeLane
}

/** Hands each command, from a screen or the widget, to a lane of the room that it names. */
export class Commands {
  private readonly lanes = new Map<string, Lanes>()
  private readonly notices: Notices

  constructor(
    private readonly context: ControlContext,
    private readonly routes: Routes,
    private readonly poller: Poller,
  ) {
    this.notices = new Notices(context)
  }

  async send(command: RoomCommand, dragging = false): Promise<void> {
    if (command.type === 'retry') return this.retry()
    const { household, presence } = this.context.state()
    if (presence === 'away' || !findRoom(household, command.roomId)) return

    this.context.update({ notice: null, removedRoomName: null })
    const { transport, volume } = this.lanesOf(command.roomId)
    switch (command.type) {
      case 'play':
      case 'pause':
      case 'next':
      case 'previous':
        return transport.press(command.type)
      case 'startPin': {
        const { pins } = this.context.state()
        const pin = pins.find(({ id }) => id === command.pinId)
        return pin && transport.startPin(pin)
      }
      default:
        return volume.adjust(command, dragging)
    }
  }

  private retry(): Promise<void> {
    const { presence, network } = this.context.state()
    if (presence !== 'online' && network.onWifi) {
      this.context.update({ presence: 'retrying' })
    }
    this.poller.searchIfSilent()
    return this.poller.pollNow()
  }

  private lanesOf(roomId: string): Lanes {
    const known = this.lanes.get(roomId)
    if (known) return known
    const { context, routes, poller, notices } = this
    const link = new RoomLink(context, routes, poller, notices, roomId)
    const lanes = {
      transport: new TransportLane(link),
      volume: new VolumeLane(link),
    }
    this.lanes.set(roomId, lanes)
    return lanes
  }
}
