import type { ReactNode } from 'react'
import Panel from '../Panel'
import PercentSlider from '../PercentSlider'
import { useAppState, useController } from '../TunesillContext'

export default function TransparencyPicker(): ReactNode {
  const { setAppearance } = useController().settings
  const value = useAppState((state) => state.appearance.transparency)
  const change = (transparency: number): void => setAppearance({ transparency })
  return (
    <Panel title="Transparency" value={`${value} %`}>
      <PercentSlider
        label="Transparency"
        value={value}
        onMove={change}
        onRelease={change}
      />
    </Panel>
  )
}
