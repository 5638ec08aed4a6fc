import { useNavigation } from '@react-navigation/native'
import type { Tap } from '@/lib/widget/frame/types'
import { opening } from '../navigation/routes'
import { useController } from '../TunesillContext'

/** Makes a widget inside the app do what the real one does. */
export function useWidgetTaps(): (tap: Tap) => void {
  const controller = useController()
  const navigation = useNavigation()
  return (tap) => {
    if ('command' in tap) void controller.send(tap.command)
    else navigation.dispatch(opening(tap.open))
  }
}
