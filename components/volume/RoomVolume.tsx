import type { ReactNode } from 'react'
import { MESSAGES } from '@/constants/messages'
import { groupLabel, selectedRoom } from '@/lib/stores/selectors'
import Panel from '../Panel'
import PercentSlider from '../PercentSlider'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'

export default function RoomVolume(): ReactNode {
  const controller = useController()
  const room = useAppState(selectedRoom)
  const household = useAppState((state) => state.household)
  const playback = useAppState((state) => state.playback)
  const isOnline = useAppState((state) => state.presence === 'online')
  if (!room) return null

  const { volume = 0, muted = false, volumeFixed = false } = playback ?? {}
  return (
    <Panel
      title={groupLabel(household, room)}
      value={muted ? 'Muted' : `${volume}`}
    >
      <PercentSlider
        label="Room volume"
        value={volume}
        disabled={!isOnline || volumeFixed}
        onMove={(level) => controller.dragVolume(room.id, level)}
        onRelease={(level) =>
          controller.send({ type: 'setVolume', roomId: room.id, level })
        }
      />
      <Words kind="detail">
        {volumeFixed
          ? `${MESSAGES.volumeFixed}. Change it on the amplifier that this room feeds.`
          : 'A home screen can’t drag, so the widget has bars to tap, with − and + for fine steps.'}
      </Words>
    </Panel>
  )
}
