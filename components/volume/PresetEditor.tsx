import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from 'react-native-paper'
import { MAX_PRESETS } from '@/constants/limits'
import Panel from '../Panel'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import LevelField from './LevelField'

const STEP_BUTTON = { width: 48, height: 48, borderRadius: 24, margin: 0 }

export default function PresetEditor(): ReactNode {
  const { settings } = useController()
  const { presetCount, presetLevels } = useAppState(
    (state) => state.volumeConfig,
  )
  const [refusal, setRefusal] = useState<{ index: number; message: string }>()

  function commit(index: number, text: string): void {
    const outcome = settings.setPresetLevel(index, text)
    setRefusal(outcome.ok ? undefined : { index, message: outcome.message })
  }

  const step = (icon: string, label: string, count: number): ReactNode => (
    <IconButton
      icon={icon}
      mode="contained-tonal"
      accessibilityLabel={label}
      disabled={count < 1 || count > MAX_PRESETS}
      onPress={() => settings.setPresetCount(count)}
      style={STEP_BUTTON}
    />
  )
  const stepper = (
    <View className="flex-row items-center gap-3">
      {step('minus', 'Fewer buttons', presetCount - 1)}
      <Words kind="label" aria-live="polite" centred className="min-w-4">
        {presetCount}
      </Words>
      {step('plus', 'More buttons', presetCount + 1)}
    </View>
  )

  return (
    <Panel title="Buttons" aside={stepper}>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {presetLevels.slice(0, presetCount).map((level, index) => (
          <LevelField
            key={index}
            number={index + 1}
            level={level}
            invalid={refusal?.index === index}
            onCommit={(text) => commit(index, text)}
          />
        ))}
      </View>
      {refusal && refusal.index < presetCount ? (
        <Words role="alert" kind="detail" tone="danger">
          {refusal.message}. Button {refusal.index + 1} stays at{' '}
          {presetLevels[refusal.index]}.
        </Words>
      ) : (
        <Words kind="detail">Give each button a level from 0 to 100.</Words>
      )}
    </Panel>
  )
}
