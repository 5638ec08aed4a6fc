import type { ReactNode } from 'react'
import Page from '@/components/Page'
import Panel from '@/components/Panel'
import Point from '@/components/Point'
import { useRoomWatch } from '@/components/rooms/useRoomWatch'
import Scroller from '@/components/Scroller'
import ForgetSpeakers from '@/components/settings/ForgetSpeakers'
import RefreshPanel from '@/components/settings/RefreshPanel'
import SearchPanel from '@/components/settings/SearchPanel'
import SpeakerRow from '@/components/settings/SpeakerRow'
import NetworkNameOffer from '@/components/setup/NetworkNameOffer'
import { useAppState } from '@/components/TunesillContext'
import Words from '@/components/Words'
import { version } from '@/package.json'

export default function SettingsScreen(): ReactNode {
  const speakers = useAppState((state) => state.household?.speakers) ?? []
  const byRoom = [...speakers].sort((a, b) =>
    a.roomName.localeCompare(b.roomName, undefined, { numeric: true }),
  )
  useRoomWatch()

  return (
    <Page title="Settings">
      <Scroller>
        <RefreshPanel />
        <SearchPanel />
        <Panel title="Speakers" value={`${speakers.length}`}>
          {byRoom.map((speaker) => (
            <SpeakerRow key={speaker.id} speaker={speaker} />
          ))}
        </Panel>
        <NetworkNameOffer />
        <Panel title="Privacy">
          <Point icon="account-off-outline">
            No account, server, analytics or ads.
          </Point>
          <Point icon="cellphone-lock">
            Your rooms, favorites and listening never leave this phone.
          </Point>
          <Point icon="image-outline">
            The only thing fetched from the internet is album art, anonymously.
          </Point>
        </Panel>
        <Panel title="Tunesill" value={`Version ${version}`}>
          <Words kind="detail">
            An independent app, not affiliated with or endorsed by Sonos, Inc.
          </Words>
        </Panel>
        <ForgetSpeakers />
      </Scroller>
    </Page>
  )
}
