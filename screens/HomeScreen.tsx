import type { ReactNode } from 'react'
import AddWidget from '@/components/home/AddWidget'
import RoomGoneNotice from '@/components/home/RoomGoneNotice'
import Shortcuts from '@/components/home/Shortcuts'
import Page from '@/components/Page'
import PresenceNotice from '@/components/PresenceNotice'
import Scroller from '@/components/Scroller'
import { useWidgetTaps } from '@/components/widget/useWidgetTaps'
import WidgetStage from '@/components/widget/WidgetStage'

export default function HomeScreen(): ReactNode {
  return (
    <Page title="Tunesill">
      <Scroller>
        <WidgetStage
          testID="home-preview"
          size="large"
          onTap={useWidgetTaps()}
        />
        <RoomGoneNotice />
        <PresenceNotice besideWidget />
        <Shortcuts />
        <AddWidget />
      </Scroller>
    </Page>
  )
}
