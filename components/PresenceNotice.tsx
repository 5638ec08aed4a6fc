import type { ReactNode } from 'react'
import Notice from './Notice'
import { TROUBLES } from './troubles'
import { useAppState, useController } from './TunesillContext'

/** What to do about a room that cannot be controlled. Beside a widget, the widget names the trouble. */
export default function PresenceNotice({
  besideWidget = false,
}: {
  besideWidget?: boolean
}): ReactNode {
  const controller = useController()
  const presence = useAppState((state) => state.presence)
  const roomId = useAppState((state) => state.selectedRoomId)
  const trouble = TROUBLES[presence]
  if (!trouble || !roomId) return null
  return (
    <Notice
      {...trouble}
      title={besideWidget ? undefined : trouble.title}
      action={presence === 'retrying' ? 'Checking…' : 'Check again'}
      onPress={() => controller.send({ type: 'retry', roomId })}
    />
  )
}
