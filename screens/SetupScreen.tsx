import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import BrandMark from '@/components/BrandMark'
import Scroller from '@/components/Scroller'
import AddressForm from '@/components/setup/AddressForm'
import FoundRooms from '@/components/setup/FoundRooms'
import NetworkNameOffer from '@/components/setup/NetworkNameOffer'
import SearchProblem from '@/components/setup/SearchProblem'
import SkeletonRows from '@/components/SkeletonRows'
import Spinner from '@/components/Spinner'
import { useAppState, useController } from '@/components/TunesillContext'
import Words from '@/components/Words'

export default function SetupScreen(): ReactNode {
  const controller = useController()
  const { top, bottom } = useSafeAreaInsets()
  const { status, found, problem } = useAppState((state) => state.discovery)
  const { onWifi, subnet } = useAppState((state) => state.network)
  const hasRooms = found.length > 0

  // Joining a network is as good as tapping Retry.
  useEffect(
    () => void controller.discovery.search(),
    [controller, onWifi, subnet],
  )

  return (
    <View
      className="w-full max-w-[560px] flex-1 self-center"
      style={{ paddingTop: top + 16, paddingBottom: bottom }}
    >
      <Scroller>
        <View className="items-center gap-1 px-4 pb-4 pt-6">
          <BrandMark size={64} />
          <Words kind="title" className="mt-2">
            Tunesill
          </Words>
          <Words centred>
            Your Sonos, one tap from your home screen. No account, no tracking.
          </Words>
        </View>

        {(hasRooms || !problem) && (
          <View aria-live="polite" className="flex-row items-center gap-3 px-1">
            <Words kind="heading" className="flex-1">
              {hasRooms ? 'Pick a room to control' : 'Looking for speakers…'}
            </Words>
            {status === 'searching' && <Spinner label="Searching" />}
          </View>
        )}
        {found.map((household, index) => (
          <FoundRooms
            key={household.id}
            household={household}
            title={found.length > 1 ? `System ${index + 1}` : undefined}
          />
        ))}
        {problem ? (
          <SearchProblem problem={problem} />
        ) : (
          !hasRooms && <SkeletonRows label="Waiting for rooms" />
        )}
        {onWifi && <AddressForm />}
        {onWifi && <NetworkNameOffer />}
      </Scroller>
    </View>
  )
}
