import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useEffect, type ReactNode } from 'react'
import { AppState, View } from 'react-native'
import type { RootRoutes } from '@/components/navigation/routes'
import PresenceNotice from '@/components/PresenceNotice'
import RoomRow from '@/components/rooms/RoomRow'
import { useRoomWatch } from '@/components/rooms/useRoomWatch'
import Scroller from '@/components/Scroller'
import Sheet from '@/components/Sheet'
import { useAppState, useTunesill } from '@/components/TunesillContext'
import Words from '@/components/Words'

export default function RoomsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'Rooms'>): ReactNode {
  const { controller, ports } = useTunesill()
  const rooms = useAppState((state) => state.household?.rooms) ?? []
  const affectsEveryRoom = useAppState(
    ({ presence }) => presence === 'away' || presence === 'upnpOff',
  )
  const fromLauncher = route.params?.fromLauncher
  useRoomWatch()

  useEffect(() => {
    if (!fromLauncher) return
    const stopListening = navigation.addListener('beforeRemove', ({ data }) => {
      if (['GO_BACK', 'POP'].includes(data.action.type))
        ports.launcher.returnTo()
    })
    // Left by the Home button, it must not greet whoever opens the app next.
    const leaving = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') navigation.goBack()
    })
    return () => {
      stopListening()
      leaving.remove()
    }
  }, [fromLauncher, navigation, ports])

  return (
    <Sheet title="Rooms">
      <Scroller>
        {affectsEveryRoom ? (
          <PresenceNotice />
        ) : (
          <Words kind="detail" className="px-1">
            {rooms.length > 1
              ? 'Tap a room to control it. Tap + to play the same music there too.'
              : 'Speakers that you add in the Sonos app appear here by themselves.'}
          </Words>
        )}
        <View className="gap-2">
          {rooms.map((room) => (
            <RoomRow
              key={room.id}
              room={room}
              onPress={() => {
                controller.rooms.select(room.id)
                navigation.goBack()
              }}
            />
          ))}
        </View>
      </Scroller>
    </Sheet>
  )
}
