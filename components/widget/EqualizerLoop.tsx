import type { ReactNode } from 'react'
import Svg from 'react-native-svg'
import { EQUALIZER } from '@/lib/widget/layout/drawings'
import EqualizerBar from './EqualizerBar'

export default function EqualizerLoop({
  tint,
}: {
  tint: string | undefined
}): ReactNode {
  const { canvas, bars } = EQUALIZER
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${canvas} ${canvas}`}>
      {bars.map((bar) => (
        <EqualizerBar key={bar.x} {...bar} tint={tint} />
      ))}
    </Svg>
  )
}
