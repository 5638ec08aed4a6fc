import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MAX_PINS } from '@/constants/limits'
import { MESSAGES } from '@/constants/messages'
import type { LibraryItem } from '@/lib/speakers/types'
import { announceRefusal } from '../announce'
import ArtTile from '../ArtTile'
import Icon from '../Icon'
import Springy from '../Springy'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import { kindOf } from './kinds'

export default function LibraryRow({ item }: { item: LibraryItem }): ReactNode {
  const controller = useController()
  const isPinned = useAppState((state) =>
    state.pins.some(({ uri }) => uri === item.uri),
  )
  const isFull = useAppState((state) => state.pins.length >= MAX_PINS)
  const isShortcut = item.uri === null
  const isDisabled = isShortcut || (isFull && !isPinned)
  const kind = kindOf(item)

  return (
    <View className="flex-row items-center gap-3 px-5 py-2">
      <ArtTile artUrl={item.artUrl} icon={kind.icon} />
      <View className="flex-1">
        <Words
          kind="label"
          tone={isShortcut ? 'muted' : 'ink'}
          numberOfLines={2}
        >
          {item.title}
        </Words>
        <Words kind="detail" numberOfLines={isShortcut ? undefined : 1}>
          {isShortcut ? MESSAGES.shortcut : (item.description ?? kind.name)}
        </Words>
      </View>
      <Springy
        aria-label={`Pin ${item.title}`}
        aria-selected={isPinned}
        disabled={isDisabled}
        depth={0.08}
        onPress={() => announceRefusal(controller.favorites.pin(item))}
        className="min-h-12 justify-center rounded-full"
      >
        <View
          className={clsx(
            'min-h-9 min-w-15 items-center justify-center rounded-full px-3',
            isPinned ? 'bg-brand/15' : 'bg-ink/10',
            isDisabled && 'opacity-40',
          )}
        >
          {isPinned ? (
            <Icon name="check" size={20} tone="brand" />
          ) : (
            <Words kind="tag">Pin</Words>
          )}
        </View>
      </Springy>
    </View>
  )
}
