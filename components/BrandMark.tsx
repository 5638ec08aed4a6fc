import type { ReactNode } from 'react'
import Svg, { Rect } from 'react-native-svg'
import { BRAND_MARK } from '@/constants/brandMark'
import { useToken } from './useToken'

export default function BrandMark({ size }: { size: number }): ReactNode {
  const { canvas, bars, sill } = BRAND_MARK
  const brand = useToken('brand')
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${canvas} ${canvas}`}
    >
      {bars.map((bar) => (
        <Rect key={bar.x} {...bar} fill={brand} />
      ))}
      <Rect {...sill} fill={useToken('ink')} />
    </Svg>
  )
}
