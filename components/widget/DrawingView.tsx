import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useId, type ReactNode } from 'react'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { DRAWINGS, type DrawingName } from '@/lib/widget/layout/drawings'
import type { Extent } from '@/lib/widget/layout/parts'

export default function DrawingView({
  name,
  size,
  tint,
}: {
  name: DrawingName
  size?: Extent
  tint: string | undefined
}): ReactNode {
  const id = useId()
  const drawing = DRAWINGS[name]
  if ('icon' in drawing) {
    return (
      <MaterialCommunityIcons
        name={drawing.icon}
        size={Number(size)}
        color={tint}
      />
    )
  }
  if ('shapes' in drawing) {
    return (
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${drawing.canvas} ${drawing.canvas}`}
      >
        {drawing.shapes.map(({ path, opacity, hollow }) => (
          <Path
            key={path}
            d={path}
            fill={tint}
            opacity={opacity}
            fillRule={hollow ? 'evenodd' : 'nonzero'}
          />
        ))}
      </Svg>
    )
  }
  const { from, to, opacities } = drawing
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1={from[0]} y1={from[1]} x2={to[0]} y2={to[1]}>
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={tint}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  )
}
