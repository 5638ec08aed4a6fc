import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { selectedRoom } from '@/lib/stores/selectors'
import Notice from '../Notice'
import { useAppState } from '../TunesillContext'

export default function RoomGoneNotice(): ReactNode {
  const navigation = useNavigation()
  const goneName = useAppState((state) => state.removedRoomName)
  const room = useAppState(selectedRoom)
  if (goneName === null || !room) return null
  return (
    <Notice
      icon="swap-horizontal"
      advice={`${goneName} is no longer part of your Sonos system, so the widget has moved to ${room.name}.`}
      action="Choose a room"
      onPress={() => navigation.navigate('Rooms')}
    />
  )
}
