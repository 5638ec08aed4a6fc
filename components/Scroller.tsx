import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import StorageNotice from './StorageNotice'

/** A screen's column of cards. */
export default function Scroller({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-6"
    >
      <StorageNotice />
      {children}
    </ScrollView>
  )
}
