import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import Field from '../Field'
import Pill from '../Pill'
import { useController } from '../TunesillContext'
import Words from '../Words'

/** For networks that block multicast: any one speaker can name all the others. */
export default function AddressForm(): ReactNode {
  const controller = useController()
  const [isOpen, setOpen] = useState(false)
  const [text, setText] = useState('')
  const [problem, setProblem] = useState<string>()
  const [isBusy, setBusy] = useState(false)

  async function connect(): Promise<void> {
    setBusy(true)
    const outcome = await controller.discovery.addByAddress(text)
    setBusy(false)
    setProblem(outcome.ok ? undefined : outcome.message)
    setOpen(!outcome.ok)
  }

  if (!isOpen) {
    return (
      <Pill
        label="Enter a speaker’s address"
        icon="ip-network-outline"
        onPress={() => setOpen(true)}
      />
    )
  }
  return (
    <View className="gap-2 pt-1">
      <Words kind="label">Speaker address</Words>
      <Words kind="detail">
        The Sonos app lists each speaker’s IP address under About My System.
      </Words>
      <Field
        label="Speaker address"
        placeholder="192.168.1.20"
        inputMode="url"
        enterKeyHint="go"
        autoFocus
        value={text}
        invalid={problem !== undefined}
        onChangeText={setText}
        onSubmitEditing={connect}
      />
      {problem !== undefined && (
        <Words role="alert" kind="detail" tone="danger">
          {problem}
        </Words>
      )}
      <Pill
        label={isBusy ? 'Connecting…' : 'Connect'}
        look="main"
        busy={isBusy}
        onPress={connect}
      />
    </View>
  )
}
