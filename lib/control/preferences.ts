import { MAX_PRESETS, MAX_VOLUME } from '@/constants/limits'
import { MESSAGES } from '@/constants/messages'
import { clamp } from '@/lib/numbers'
import { updateChanged, type AppStore } from '@/lib/stores/createAppStore'
import type { VolumeConfig } from '@/lib/stores/state'
import type { Controller } from './Controller'

/** A level as people type one, such as " 40 " or "40%". Null for anything else. */
export function parseLevel(text: string): number | null {
  const digits = /^(\d{1,3})\s*%?$/.exec(text.normalize('NFKC').trim())?.[1]
  return digits && Number(digits) <= MAX_VOLUME ? Number(digits) : null
}

export function createPreferences(store: AppStore): Controller['settings'] {
  const changeVolumeConfig = (change: Partial<VolumeConfig>): void =>
    updateChanged(store, {
      volumeConfig: { ...store.getState().volumeConfig, ...change },
    })

  return {
    setAppearance(change) {
      const appearance = { ...store.getState().appearance, ...change }
      appearance.transparency = clamp(
        Math.round(appearance.transparency),
        0,
        100,
      )
      updateChanged(store, { appearance })
    },
    setVolumeMode: (mode) => changeVolumeConfig({ mode }),
    setPresetCount: (count) =>
      changeVolumeConfig({ presetCount: clamp(count, 1, MAX_PRESETS) }),
    setPresetLevel(index, text) {
      const level = parseLevel(text)
      if (level === null) return { ok: false, message: MESSAGES.badLevel }
      const { presetLevels } = store.getState().volumeConfig
      changeVolumeConfig({
        presetLevels: presetLevels.map((old, at) =>
          at === index ? level : old,
        ),
      })
      return { ok: true }
    },
    setLiveUpdates: (liveUpdates) => updateChanged(store, { liveUpdates }),
  }
}
