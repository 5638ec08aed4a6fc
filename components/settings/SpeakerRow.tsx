import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Speaker } from '@/lib/stores/state'
import IconBadge from '../IconBadge'
import { useAppState } from '../TunesillContext'
import Words from '../Words'
import { formatMoment } from './formatMoment'

export default function SpeakerRow({
  speaker,
}: {
  speaker: Speaker
}): ReactNode {
  const { id, roomName, model, host, port, lastSeen } = speaker
  const isHere = useAppState(
    (state) =>
      state.presence !== 'away' && state.roomStatus[id]?.kind === 'online',
  )
  return (
    <View
      accessible
      testID="speaker-row"
      className="flex-row items-center gap-3 py-1"
    >
      <IconBadge
        name={speaker.reachable ? 'speaker' : 'speaker-off'}
        tone="muted"
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Words kind="label" numberOfLines={2} className="max-w-full grow">
            {roomName}
          </Words>
          <Words kind="detail" tone={isHere ? 'good' : 'muted'}>
            {isHere ? 'Seen just now' : `Seen ${formatMoment(lastSeen)}`}
          </Words>
        </View>
        <Words kind="detail">
          {model ?? 'Sonos'} · {host}:{port}
        </Words>
      </View>
    </View>
  )
}
