import { Linking } from 'react-native'
import { keysOf } from '@/lib/keysOf'
import type { LauncherPort } from '@/lib/ports'
import { LINKS } from '@/lib/widget/android/names'
import WidgetHost from '@/modules/widget-host'

export const phoneLauncher: LauncherPort = {
  onOpen(listener) {
    const follow = (url: string | null): void => {
      const destination = keysOf(LINKS).find((each) => LINKS[each] === url)
      if (destination) listener(destination)
    }
    void Linking.getInitialURL().then(follow)
    const links = Linking.addEventListener('url', ({ url }) => follow(url))
    return () => links.remove()
  },
  returnTo: () => WidgetHost.closeApp(),
  requestPin: async (size) => WidgetHost.requestPin(size),
}
