import { useId, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { range } from '@/lib/numbers'

const CONFETTI = [
  '#FF5D73',
  '#FFD166',
  '#06D6A0',
  '#3A86FF',
  '#FFF8E8',
  '#8338EC',
  '#14213D',
]

export const WALLPAPERS = {
  dark: { name: 'Dark', stops: ['#27415F', '#4B4468', '#1C2433'], spots: 0 },
  light: { name: 'Light', stops: ['#F4EEE2', '#E6E8EE', '#CFDDEB'], spots: 0 },
  busy: { name: 'Busy', stops: ['#3A86FF', '#FF5D73', '#FFD166'], spots: 90 },
} as const

export type WallpaperKey = keyof typeof WALLPAPERS

/** Something to try the widget on. It fills its parent. */
export default function Wallpaper({ name }: { name: WallpaperKey }): ReactNode {
  const id = useId()
  const { stops, spots } = WALLPAPERS[name]
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio={spots ? 'xMidYMid slice' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={id} x1={0.2} y1={0} x2={0.8} y2={1}>
          {stops.map((colour, index) => (
            <Stop key={colour} offset={index / 2} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
      {range(spots).map((index) => (
        <Circle
          key={index}
          cx={(index * 75.49) % 100}
          cy={(index * 56.98) % 100}
          r={13 - (11 * index) / spots}
          fill={CONFETTI[(index * 3 + Math.floor(index / 7)) % CONFETTI.length]}
        />
      ))}
    </Svg>
  )
}
