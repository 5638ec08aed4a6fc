import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import BrandMark from '@/components/BrandMark'
import RoundButton from '@/components/RoundButton'
import Words from '@/components/Words'
import type { Tunesill } from '@/lib/createTunesill'
import App from '@/screens/App'
import Handset from './Handset'
import LauncherScreen from './LauncherScreen'
import type { StandIns } from './standIns'
import Switches from './Switches'

const TWO_PHONES_FROM = 860
const SIDEBAR_FROM = 1200

export default function DevPage({
  tunesill,
  ...standIns
}: StandIns & { tunesill: Tunesill }): ReactNode {
  const { launcher } = standIns
  const { width } = useWindowDimensions()
  const isLauncherInFront = useStore(launcher.state, (state) => state.isInFront)
  const isWide = width >= TWO_PHONES_FROM
  const hasSidebar = width >= SIDEBAR_FROM

  return (
    <View
      className={clsx(
        'flex-1 flex-row items-center justify-center',
        isWide && 'page-glow gap-6 py-4',
      )}
    >
      {hasSidebar && (
        <View className="mr-3 max-h-full w-[300px]">
          <ScrollView
            showsVerticalScrollIndicator={false}
            contentContainerClassName="gap-3"
          >
            <View className="flex-row items-center gap-3 px-1">
              <BrandMark size={40} />
              <Words kind="title">Tunesill</Words>
            </View>
            <Words className="px-1 pb-1">
              A home-screen widget for Sonos. Pick a room in the app, then play
              with the widgets beside it.
            </Words>
            <Switches {...standIns} />
          </ScrollView>
        </View>
      )}

      <Handset
        testID="app"
        caption="The app"
        isFramed={isWide}
        isHidden={!isWide && isLauncherInFront}
      >
        <App tunesill={tunesill} />
        {!isWide && (
          <View className="absolute right-2.5 top-2.5">
            <RoundButton
              label="Show the home screen"
              icon="widgets-outline"
              onPress={() => launcher.returnTo()}
            />
          </View>
        )}
      </Handset>

      {(isWide || isLauncherInFront) && (
        <Handset testID="launcher" caption="Your home screen" isFramed={isWide}>
          <LauncherScreen launcher={launcher}>
            {!hasSidebar && <Switches {...standIns} />}
          </LauncherScreen>
        </Handset>
      )}
    </View>
  )
}
