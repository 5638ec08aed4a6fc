import equal from 'fast-deep-equal'
import type { ReactNode } from 'react'
import { announce } from '@/components/announce'
import AppearancePreview from '@/components/appearance/AppearancePreview'
import ControlsPicker from '@/components/appearance/ControlsPicker'
import LegibilityHint from '@/components/appearance/LegibilityHint'
import SwatchGrid from '@/components/appearance/SwatchGrid'
import TransparencyPicker from '@/components/appearance/TransparencyPicker'
import Page from '@/components/Page'
import Panel from '@/components/Panel'
import Pill from '@/components/Pill'
import Scroller from '@/components/Scroller'
import { useAppState, useController } from '@/components/TunesillContext'
import {
  ACCENTS,
  BACKGROUNDS,
  DEFAULT_APPEARANCE,
} from '@/lib/appearance/palettes'

export default function AppearanceScreen(): ReactNode {
  const { store, settings } = useController()
  const background = useAppState((state) => state.appearance.background)
  const accent = useAppState((state) => state.appearance.accent)
  const isDefault = useAppState((state) =>
    equal(state.appearance, DEFAULT_APPEARANCE),
  )

  function reset(): void {
    const before = store.getState().appearance
    settings.setAppearance(DEFAULT_APPEARANCE)
    announce('Appearance reset', () => settings.setAppearance(before))
  }

  return (
    <Page title="Appearance">
      <AppearancePreview />
      <Scroller>
        <Panel title="Background" value={BACKGROUNDS[background].name}>
          <SwatchGrid
            label="Background"
            options={BACKGROUNDS}
            value={background}
            onChange={(key) => settings.setAppearance({ background: key })}
          />
        </Panel>
        <Panel title="Accent" value={ACCENTS[accent].name}>
          <SwatchGrid
            label="Accent"
            options={ACCENTS}
            value={accent}
            onChange={(key) => settings.setAppearance({ accent: key })}
          />
        </Panel>
        <ControlsPicker />
        <TransparencyPicker />
        <Pill
          label="Reset appearance"
          icon="restore"
          disabled={isDefault}
          onPress={reset}
        />
      </Scroller>
      <LegibilityHint />
    </Page>
  )
}
