import { useState, type ReactNode } from 'react'
import { MESSAGES } from '@/constants/messages'
import { WIDGET_SIZES, type WidgetSize } from '@/lib/widget/layout/variants'
import { announce } from '../announce'
import Panel from '../Panel'
import Pill from '../Pill'
import Segments from '../Segments'
import { useTunesill } from '../TunesillContext'
import Words from '../Words'

export default function AddWidget(): ReactNode {
  const { launcher } = useTunesill().ports
  const [size, setSize] = useState<WidgetSize>('large')

  async function add(): Promise<void> {
    if (!(await launcher.requestPin(size))) announce(MESSAGES.cannotPlaceWidget)
  }

  return (
    <Panel title="Add the widget">
      <Words kind="detail">
        Long-press your home screen, tap Widgets, then choose Tunesill. Or add
        it from here:
      </Words>
      <Segments
        label="Widget to add"
        options={WIDGET_SIZES}
        value={size}
        onChange={setSize}
      />
      <Pill label="Add widget" look="main" onPress={add} />
    </Panel>
  )
}
