import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Words from '@/components/Words'

/** A phone's outline. Unframed it fills the window, and its content stays mounted either way. */
export default function Handset({
  caption,
  isFramed,
  isHidden = false,
  testID,
  children,
}: {
  caption: string
  isFramed: boolean
  isHidden?: boolean
  testID: string
  children: ReactNode
}): ReactNode {
  return (
    <View
      className={clsx(
        'h-full',
        isFramed ? 'max-h-[890px] w-[406px] gap-2' : 'flex-1',
        isHidden && 'hidden',
      )}
    >
      <View
        testID={testID}
        className={clsx(
          'flex-1 overflow-hidden bg-ground',
          isFramed &&
            'rounded-[40px] border-8 border-black shadow-2xl ring-1 ring-line',
        )}
      >
        {children}
      </View>
      {isFramed && (
        <Words kind="detail" centred>
          {caption}
        </Words>
      )}
    </View>
  )
}
