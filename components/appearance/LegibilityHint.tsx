import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MESSAGES } from '@/constants/messages'
import { isHardToRead } from '@/lib/appearance/controlsColour'
import Springy from '../Springy'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'

/** A hard choice is honoured. This only says so, and offers the way out. */
export default function LegibilityHint(): ReactNode {
  const { setAppearance } = useController().settings
  const isShown = useAppState((state) => isHardToRead(state.appearance))

  if (!isShown) return null
  return (
    <View
      aria-live="polite"
      className="flex-row items-center border-t border-ink/8 pl-5"
    >
      <Words kind="detail" className="flex-1 py-2">
        {MESSAGES.hardToRead}
      </Words>
      <Springy
        onPress={() => setAppearance({ controls: 'auto' })}
        className="min-h-12 justify-center pl-3 pr-5"
      >
        <Words kind="tag" tone="brand">
          Use Auto
        </Words>
      </Springy>
    </View>
  )
}
