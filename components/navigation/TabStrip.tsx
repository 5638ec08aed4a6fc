import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'
import Icon, { type IconName } from '../Icon'
import Springy from '../Springy'
import type { TabRoutes } from './routes'

const ICONS = {
  Home: 'home-variant',
  Favorites: 'star',
  Appearance: 'palette',
  Settings: 'cog',
} as const satisfies Record<keyof TabRoutes, IconName>

export default function TabStrip({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      aria-label="Screens"
      className="flex-row border-t border-ink/8 bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isCurrent = index === state.index
        const icon = ICONS[name as keyof TabRoutes]
        return (
          <Springy
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isCurrent}
            depth={0.08}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pb-2.5 pt-2"
          >
            <View
              className={clsx(
                'h-8 w-15 items-center justify-center rounded-full',
                isCurrent && 'bg-brand/15',
              )}
            >
              <Icon
                name={isCurrent ? icon : `${icon}-outline`}
                tone={isCurrent ? 'brand' : 'muted'}
              />
            </View>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              className={clsx(
                'text-[12px]',
                isCurrent ? 'font-heavy text-ink' : 'font-regular text-muted',
              )}
            >
              {name}
            </Text>
          </Springy>
        )
      })}
    </View>
  )
}
