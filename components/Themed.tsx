import type { ReactNode } from 'react'
import { MD3DarkTheme, PaperProvider } from 'react-native-paper'
import { useToken } from './useToken'

/** Gives Paper the app's colours. */
export default function Themed({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { colors } = MD3DarkTheme
  const theme = {
    ...MD3DarkTheme,
    colors: {
      ...colors,
      primary: useToken('brand'),
      background: useToken('ground'),
      onSurface: useToken('ink'),
      secondaryContainer: useToken('raised'),
      surfaceVariant: useToken('raised'),
      onSurfaceVariant: useToken('ink'),
      backdrop: 'rgba(0, 0, 0, 0.7)',
      elevation: { ...colors.elevation, level3: useToken('card') },
    },
  }
  return <PaperProvider theme={theme}>{children}</PaperProvider>
}
