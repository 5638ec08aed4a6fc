import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CONTROLS } from '@/lib/appearance/palettes'
import Icon from '../Icon'
import Panel from '../Panel'
import Springy from '../Springy'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import SwatchGrid from './SwatchGrid'

export default function ControlsPicker(): ReactNode {
  const { setAppearance } = useController().settings
  const chosen = useAppState((state) => state.appearance.controls)
  const isAuto = chosen === 'auto'

  const auto = (
    <Springy
      role="radio"
      aria-label="Auto"
      aria-checked={isAuto}
      onPress={() => setAppearance({ controls: 'auto' })}
      className="-my-2 min-h-12 justify-center rounded-full py-2"
    >
      <View
        className={clsx(
          'min-h-8 flex-row items-center gap-1 rounded-full px-3',
          isAuto ? 'bg-ink' : 'bg-ink/10',
        )}
      >
        {isAuto && <Icon name="check" size={16} tone="ground" />}
        <Words kind="tag" tone={isAuto ? 'ground' : 'ink'}>
          Auto
        </Words>
      </View>
    </Springy>
  )
  return (
    <View role="radiogroup" aria-label="Controls">
      <Panel
        title="Controls"
        value={isAuto ? undefined : CONTROLS[chosen].name}
        aside={auto}
      >
        <SwatchGrid
          options={CONTROLS}
          value={chosen}
          onChange={(controls) => setAppearance({ controls })}
        />
      </Panel>
    </View>
  )
}
