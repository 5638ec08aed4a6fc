import { clsx } from 'clsx'
import { Image } from 'expo-image'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from './Icon'
import { useController } from './TunesillContext'

/** A cover from the art cache. `icon` stands in until it comes, or if it never does. */
export default function ArtTile({
  artUrl,
  icon,
  round = false,
}: {
  artUrl: string | null | undefined
  icon: IconName
  round?: boolean
}): ReactNode {
  const controller = useController()
  const [loaded, setLoaded] = useState<{ artUrl: string; uri: string }>()

  useEffect(() => {
    if (!artUrl) return
    const interest = new AbortController()
    void controller.art.load(artUrl, interest.signal).then((uri) => {
      if (uri && !interest.signal.aborted) setLoaded({ artUrl, uri })
    })
    return () => interest.abort()
  }, [controller, artUrl])

  // Lists recycle their rows, so what was loaded may be another item's.
  const uri = loaded?.artUrl === artUrl ? loaded?.uri : undefined
  return (
    <View
      aria-hidden
      className={clsx(
        'size-12 items-center justify-center overflow-hidden bg-raised',
        round ? 'rounded-full' : 'rounded-[12px]',
      )}
    >
      {uri ? (
        <Image
          alt=""
          source={{ uri }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone="muted" />
      )}
    </View>
  )
}
