import type { ReactNode } from 'react'
import Svg, { Rect } from 'react-native-svg'
import { BAR_FULL, type PartState } from '@/lib/widget/frame/types'

export default function BarView({
  height,
  state: { value = 0, tint, plate },
}: {
  height: number
  state: PartState
}): ReactNode {
  const shape = { height, rx: height / 2 }
  return (
    <Svg width="100%" height={height}>
      <Rect {...shape} width="100%" fill={plate} />
      <Rect {...shape} width={`${(100 * value) / BAR_FULL}%`} fill={tint} />
    </Svg>
  )
}
