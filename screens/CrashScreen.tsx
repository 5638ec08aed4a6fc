import type { ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { ScrollView } from 'react-native'
import Pill from '@/components/Pill'
import StatePanel from '@/components/StatePanel'
import { MESSAGES } from '@/constants/messages'

export default function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-4 py-16">
      <StatePanel
        icon="alert-circle-outline"
        title={MESSAGES.crashed}
        advice="Your rooms, pins and colours are safe, and nothing was sent anywhere."
      >
        <Pill
          label="Back to Tunesill"
          look="main"
          onPress={resetErrorBoundary}
        />
      </StatePanel>
    </ScrollView>
  )
}
