import { toast } from '@backpackapp-io/react-native-toast'
import type { Outcome } from '@/lib/control/Controller'

/** Shows a short message, in place of the last one. With `undo` it stays longer and offers it. */
export function announce(message: string, undo?: () => void): void {
  toast.remove()
  toast(message, { duration: undo ? 8000 : 4000, onPress: undo })
}

export function announceRefusal(outcome: Outcome): void {
  if (!outcome.ok) announce(outcome.message)
}
