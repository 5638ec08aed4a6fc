import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { announce } from '../announce'
import Panel from '../Panel'
import Pill from '../Pill'
import { useTunesill } from '../TunesillContext'
import Words from '../Words'

/** Offers the permission with its reason. Nothing waits for the answer. */
export default function NetworkNameOffer(): ReactNode {
  const { wifi } = useTunesill().ports
  const [isOffered, setOffered] = useState(false)
  useEffect(() => {
    void wifi.mayReadName().then((isAllowed) => setOffered(!isAllowed))
  }, [wifi])

  async function ask(): Promise<void> {
    const isAllowed = await wifi.askToReadName()
    setOffered(false)
    if (!isAllowed) announce('That’s fine. Tunesill works without it.')
  }

  if (!isOffered) return null
  return (
    <Panel title="Recognise your Wi-Fi" value="Optional">
      <Words kind="detail">
        Your Wi-Fi’s name helps the widget tell home from away. Android shares
        it only with location access. Tunesill never reads where you are.
      </Words>
      <View className="mt-1 flex-row flex-wrap justify-end gap-2">
        <Pill label="Skip" onPress={() => setOffered(false)} />
        <Pill label="Allow" onPress={ask} />
      </View>
    </Panel>
  )
}
