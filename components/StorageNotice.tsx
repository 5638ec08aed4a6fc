import type { ReactNode } from 'react'
import { MESSAGES } from '@/constants/messages'
import Notice from './Notice'
import { useAppState, useController } from './TunesillContext'

const PROBLEMS = {
  read: {
    title: MESSAGES.storageReadFailed,
    advice: 'They are untouched. Changes made now won’t be kept.',
  },
  write: {
    title: MESSAGES.storageWriteFailed,
    advice: 'Free up some space on this phone. Tunesill keeps trying.',
  },
}

export default function StorageNotice(): ReactNode {
  const controller = useController()
  const problem = useAppState((state) => state.storageProblem)
  if (!problem) return null
  return (
    <Notice
      icon="content-save-alert-outline"
      {...PROBLEMS[problem]}
      action="Try again"
      onPress={controller.wake}
    />
  )
}
