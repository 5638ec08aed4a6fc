import { useState, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import IconBadge from '../IconBadge'
import Pill from '../Pill'
import Springy from '../Springy'
import { useController } from '../TunesillContext'
import Words from '../Words'

export default function ForgetSpeakers(): ReactNode {
  const { discovery } = useController()
  const [isAsking, setAsking] = useState(false)
  const cancel = (): void => setAsking(false)

  return (
    <>
      <Springy
        depth={0.02}
        onPress={() => setAsking(true)}
        className="flex-row items-center gap-3 rounded-card bg-card px-4 py-3"
      >
        <IconBadge name="delete-outline" tone="danger" />
        <Words kind="label" tone="danger" className="flex-1">
          Forget all speakers
        </Words>
      </Springy>
      <Portal>
        <Dialog
          visible={isAsking}
          onDismiss={cancel}
          style={{ maxHeight: '90%' }}
        >
          <ScrollView
            role="alertdialog"
            aria-label="Forget all speakers?"
            contentContainerClassName="gap-3 px-6 pb-6"
          >
            <Words kind="heading">Forget all speakers?</Words>
            <Words className="mb-2">
              This removes your rooms, pinned favorites and cached art from this
              phone. Your speakers and your colours stay as they are.
            </Words>
            <Pill label="Forget" look="danger" onPress={discovery.forgetAll} />
            <Pill label="Cancel" onPress={cancel} />
          </ScrollView>
        </Dialog>
      </Portal>
    </>
  )
}
