import { useFocusEffect } from '@react-navigation/native'
import { useController } from '../TunesillContext'

/** Keeps every speaker's status fresh while the screen is in view. */
export function useRoomWatch(): void {
  useFocusEffect(useController().rooms.watch)
}
