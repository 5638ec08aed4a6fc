import type { ReactNode } from 'react'
import PresenceNotice from '@/components/PresenceNotice'
import Scroller from '@/components/Scroller'
import Segments from '@/components/Segments'
import Sheet from '@/components/Sheet'
import { useAppState, useController } from '@/components/TunesillContext'
import PresetEditor from '@/components/volume/PresetEditor'
import RoomVolume from '@/components/volume/RoomVolume'
import { useWidgetTaps } from '@/components/widget/useWidgetTaps'
import WidgetStage from '@/components/widget/WidgetStage'

const MODES = { PRESETS: { name: 'Presets' }, SLIDER: { name: 'Slider' } }

export default function VolumeScreen(): ReactNode {
  const { settings } = useController()
  const mode = useAppState((state) => state.volumeConfig.mode)
  return (
    <Sheet title="Volume">
      <Scroller>
        <WidgetStage
          testID="volume-preview"
          size="medium"
          onTap={useWidgetTaps()}
        />
        <Segments
          label="Volume control"
          options={MODES}
          value={mode}
          onChange={settings.setVolumeMode}
        />
        {mode === 'PRESETS' ? <PresetEditor /> : <RoomVolume />}
        <PresenceNotice besideWidget />
      </Scroller>
    </Sheet>
  )
}
