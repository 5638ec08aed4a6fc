import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { inkOn } from '@/lib/appearance/controlsColour'
import Springy from '../Springy'

/** A 48 dp radio. A ring and a tick show the choice, so that colour alone never has to. */
export default function Swatch({
  name,
  colour,
  isChosen,
  onPress,
  children,
}: {
  name: string
  colour: string
  isChosen: boolean
  onPress: () => void
  /** Drawn over the colour. */
  children?: ReactNode
}): ReactNode {
  return (
    <Springy
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      depth={0.12}
      onPress={onPress}
      className={clsx(
        'size-12 items-center justify-center rounded-full border-2',
        isChosen ? 'border-ink' : 'border-transparent',
      )}
    >
      <View
        className="size-9.5 overflow-hidden rounded-full"
        style={{ backgroundColor: colour }}
      >
        {children}
        <View className="absolute inset-0 items-center justify-center rounded-full border border-white/20">
          {isChosen && (
            <MaterialCommunityIcons
              aria-hidden
              name="check"
              size={20}
              color={inkOn(colour)}
            />
          )}
        </View>
      </View>
    </Springy>
  )
}
