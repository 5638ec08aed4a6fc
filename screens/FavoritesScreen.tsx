import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import EmptyLibrary from '@/components/favorites/EmptyLibrary'
import LibraryHeader from '@/components/favorites/LibraryHeader'
import LibraryRow from '@/components/favorites/LibraryRow'
import { matching } from '@/components/favorites/matching'
import Page from '@/components/Page'
import { useAppState, useController } from '@/components/TunesillContext'
import Words from '@/components/Words'
import { MAX_PINS } from '@/constants/limits'
import { MESSAGES } from '@/constants/messages'

export default function FavoritesScreen(): ReactNode {
  const { favorites } = useController()
  const items = useAppState((state) => state.library.items)
  const isFull = useAppState((state) => state.pins.length >= MAX_PINS)
  const isOnline = useAppState((state) => state.presence === 'online')
  const isFocused = useIsFocused()
  const [filter, setFilter] = useState('')

  // Also when the speakers come or go while the screen is open.
  useEffect(() => {
    if (isFocused) void favorites.load()
  }, [favorites, isFocused, isOnline])

  return (
    <Page title="Favorites">
      <FlashList
        testID="library"
        data={matching(items, filter)}
        keyExtractor={({ id }, index) => `${id} ${index}`}
        renderItem={({ item }) => <LibraryRow item={item} />}
        ListHeaderComponent={
          <LibraryHeader filter={filter} onFilter={setFilter} />
        }
        ListEmptyComponent={
          <View className="px-4 pt-1">
            <EmptyLibrary onClearFilter={() => setFilter('')} />
          </View>
        }
        contentContainerStyle={{ paddingBottom: 16 }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
      {isFull && (
        <Words
          kind="detail"
          tone="ink"
          centred
          aria-live="polite"
          className="border-t border-ink/8 px-4 py-2.5"
        >
          {MESSAGES.pinsFull}
        </Words>
      )}
    </Page>
  )
}
