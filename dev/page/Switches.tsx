import { clsx } from 'clsx'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import Icon from '@/components/Icon'
import Panel from '@/components/Panel'
import Segments from '@/components/Segments'
import Springy from '@/components/Springy'
import Toggle from '@/components/Toggle'
import { WALLPAPERS } from '@/components/widget/Wallpaper'
import Words from '@/components/Words'
import { HOME_WIFI, NO_WIFI } from '../ports/SwitchableWifi'
import type { Outlet } from '../relay/messages'
import type { StandIns } from './standIns'

export default function Switches({
  relay,
  wifi,
  launcher,
}: StandIns): ReactNode {
  const onWifi = useStore(wifi.state, (state) => state.network.onWifi)
  const { wallpaper, hasShortRows } = useStore(launcher.state)
  const [outlets, setOutlets] = useState<Outlet[]>([])
  useEffect(() => void relay.outlets().then(setOutlets), [relay])

  return (
    <>
      <Panel title="The phone">
        <View>
          <Toggle
            label="Wi-Fi"
            icon="wifi"
            isOn={onWifi}
            onChange={(isOn) => wifi.join(isOn ? HOME_WIFI : NO_WIFI)}
          />
          <Toggle
            label="Short launcher rows"
            icon="arrow-collapse-vertical"
            isOn={hasShortRows}
            onChange={(isOn) => launcher.state.setState({ hasShortRows: isOn })}
          />
        </View>
        <Words kind="detail">Wallpaper</Words>
        <Segments
          label="Wallpaper"
          options={WALLPAPERS}
          value={wallpaper}
          onChange={(key) => launcher.state.setState({ wallpaper: key })}
        />
      </Panel>
      {outlets.length > 0 && (
        <Panel title="The demo house">
          <Words kind="detail">Tap a room to unplug it.</Words>
          <View className="flex-row flex-wrap gap-2">
            {outlets.map(({ roomName, isPluggedIn }) => (
              <Springy
                key={roomName}
                role="switch"
                aria-label={`Unplug ${roomName}`}
                aria-checked={!isPluggedIn}
                onPress={() =>
                  relay
                    .outlets({ roomName, isPluggedIn: !isPluggedIn })
                    .then(setOutlets)
                }
                className={clsx(
                  'min-h-10 max-w-full flex-row items-center gap-1 rounded-full pl-2.5 pr-3.5',
                  isPluggedIn ? 'bg-ink/10' : 'bg-danger/15',
                )}
              >
                <Icon
                  name={isPluggedIn ? 'power-plug' : 'power-plug-off'}
                  size={18}
                  tone={isPluggedIn ? 'good' : 'danger'}
                />
                <Words kind="tag" numberOfLines={1} className="shrink">
                  {roomName}
                </Words>
              </Springy>
            ))}
          </View>
        </Panel>
      )}
    </>
  )
}
