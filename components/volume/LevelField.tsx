import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import Field from '../Field'
import Words from '../Words'

/** Commits when the user is done, not as they type: "150" would pass through a valid 15. */
export default function LevelField({
  number,
  level,
  invalid,
  onCommit,
}: {
  number: number
  level: number
  invalid: boolean
  onCommit: (text: string) => void
}): ReactNode {
  const [draft, setDraft] = useState<string | null>(null)

  function commit(): void {
    if (draft !== null) onCommit(draft)
    setDraft(null)
  }
  // Closing the sheet with the keyboard up sends no blur.
  const commitOnLeaving = useEffectEvent(commit)
  useEffect(() => () => commitOnLeaving(), [])

  return (
    <View className="grow basis-[3rem] gap-1">
      <Field
        label={`Button ${number} level`}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        value={draft ?? `${level}`}
        invalid={invalid}
        onChangeText={setDraft}
        onBlur={commit}
        className="px-0 text-center"
      />
      <Words aria-hidden kind="detail" centred>
        {number}
      </Words>
    </View>
  )
}
