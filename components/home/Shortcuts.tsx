import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MAX_PINS } from '@/constants/limits'
import { ACCENTS, BACKGROUNDS } from '@/lib/appearance/palettes'
import { counted } from '@/lib/numbers'
import { groupNames, selectedRoom } from '@/lib/stores/selectors'
import { useAppState } from '../TunesillContext'
import Shortcut from './Shortcut'

export default function Shortcuts(): ReactNode {
  const navigation = useNavigation()
  const rooms = useAppState((state) => {
    const room = selectedRoom(state)
    return room ? groupNames(state.household, room) : ''
  })
  const pinCount = useAppState((state) => state.pins.length)
  const look = useAppState(
    ({ appearance }) =>
      `${BACKGROUNDS[appearance.background].name} · ${ACCENTS[appearance.accent].name}`,
  )
  const { mode, presetCount } = useAppState((state) => state.volumeConfig)

  return (
    <View className="flex-row flex-wrap gap-3">
      <Shortcut
        icon="speaker-multiple"
        title="Rooms"
        summary={rooms}
        onPress={() => navigation.navigate('Rooms')}
      />
      <Shortcut
        icon="star"
        title="Favorites"
        summary={`${pinCount} of ${MAX_PINS} pinned`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Favorites' })}
      />
      <Shortcut
        icon="palette"
        title="Appearance"
        summary={look}
        onPress={() => navigation.navigate('Tabs', { screen: 'Appearance' })}
      />
      <Shortcut
        icon="volume-high"
        title="Volume"
        summary={mode === 'SLIDER' ? 'Slider' : counted(presetCount, 'preset')}
        onPress={() => navigation.navigate('Volume')}
      />
    </View>
  )
}
