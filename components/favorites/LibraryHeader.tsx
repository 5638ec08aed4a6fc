import type { ReactNode } from 'react'
import { View } from 'react-native'
import Field from '../Field'
import Notice from '../Notice'
import StorageNotice from '../StorageNotice'
import { LIBRARY_FAILED, TROUBLES } from '../troubles'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import PinnedSlots from './PinnedSlots'

const FILTER_FROM = 15

export default function LibraryHeader({
  filter,
  onFilter,
}: {
  filter: string
  onFilter: (text: string) => void
}): ReactNode {
  const { favorites } = useController()
  const { status, items } = useAppState((state) => state.library)
  const trouble = useAppState((state) => TROUBLES[state.presence])

  return (
    <View className="gap-3 px-4 pb-2">
      <StorageNotice />
      <PinnedSlots />
      <Words kind="label" role="heading" className="px-1 pt-2">
        On your speakers
      </Words>
      {status === 'failed' && items.length > 0 && (
        <Notice
          {...(trouble ?? LIBRARY_FAILED)}
          action="Retry"
          onPress={favorites.load}
        />
      )}
      {(items.length >= FILTER_FROM || filter !== '') && (
        <Field
          label="Filter favorites"
          placeholder={`Filter ${items.length} favorites`}
          inputMode="search"
          value={filter}
          onChangeText={onFilter}
        />
      )}
    </View>
  )
}
