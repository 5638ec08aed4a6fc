import type { ReactNode } from 'react'
import { PaperProvider, useTheme, type MD3Theme } from 'react-native-paper'
import { useToken } from './useToken'

/** Gives Paper the app's colours. Importing its dark theme instead would bundle all of Paper. */
export default function Themed({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const theme = useTheme<MD3Theme>({
    dark: true,
    colors: {
      primary: useToken('brand'),
      onSurface: useToken('ink'),
      secondaryContainer: useToken('raised'),
      surfaceVariant: useToken('raised'),
      onSurfaceVariant: useToken('ink'),
      surfaceDisabled: useToken('ground'),
      onSurfaceDisabled: useToken('line'),
      backdrop: 'rgba(0, 0, 0, 0.7)',
      elevation: { level3: useToken('card') },
    },
  })
  return <PaperProvider theme={theme}>{children}</PaperProvider>
}
