import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MESSAGES } from '@/constants/messages'
import type { Discovery } from '@/lib/stores/state'
import Point from '../Point'
import Pill from '../Pill'
import StatePanel from '../StatePanel'
import { UPNP_OFF } from '../troubles'
import { useController } from '../TunesillContext'

export const SEARCH_PROBLEMS = {
  noWifi: {
    icon: 'wifi-off',
    title: MESSAGES.connectToWifi,
    advice:
      'Tunesill talks straight to your speakers, so this phone has to be on their network.',
  },
  upnpOff: UPNP_OFF,
  nothingFound: { icon: 'speaker-off', title: MESSAGES.noSpeakersFound },
} as const

export default function SearchProblem({
  problem,
}: {
  problem: NonNullable<Discovery['problem']>
}): ReactNode {
  const controller = useController()
  return (
    <StatePanel {...SEARCH_PROBLEMS[problem]}>
      {problem === 'nothingFound' && (
        <View className="gap-3 px-1">
          <Point icon="wifi">
            Use the same network as your speakers, not a guest one.
          </Point>
          <Point icon="power-plug-outline">
            Check that the speakers are powered on.
          </Point>
          <Point icon="shield-off-outline">Pause any VPN on this phone.</Point>
        </View>
      )}
      <Pill
        label="Retry"
        icon="refresh"
        look="main"
        onPress={controller.discovery.search}
      />
    </StatePanel>
  )
}
