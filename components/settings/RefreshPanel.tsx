import type { ReactNode } from 'react'
import Panel from '../Panel'
import Toggle from '../Toggle'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'

export default function RefreshPanel(): ReactNode {
  const { settings } = useController()
  const isOn = useAppState((state) => state.liveUpdates)
  return (
    <Panel title="Widget refresh">
      <Toggle
        label="Live updates"
        icon="update"
        isOn={isOn}
        onChange={settings.setLiveUpdates}
      />
      <Words kind="detail">
        {isOn
          ? 'At home with the screen unlocked, the clock steps every second and the speakers are read every 10 seconds. Android may show a quiet notification for this. At other times nothing runs.'
          : 'The widget refreshes when you tap it or open Tunesill. Its buttons still work, and it shows no running clock.'}
      </Words>
    </Panel>
  )
}
