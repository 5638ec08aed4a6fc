import { MESSAGES } from '@/constants/messages'
import type { Presence } from '@/lib/stores/state'
import type { IconName } from './Icon'

export interface Trouble {
  icon: IconName
  title: string
  advice: string
}

export const UPNP_OFF: Trouble = {
  icon: 'lock-outline',
  title: MESSAGES.upnpOff,
  advice:
    'In the Sonos app, open Account, then Privacy and Security, and switch UPnP on.',
}

const OFFLINE: Trouble = {
  icon: 'speaker-off',
  title: MESSAGES.roomOffline,
  advice:
    'Check that the speaker has power and is awake. Tunesill keeps trying by itself.',
}

export const TROUBLES: Partial<Record<Presence, Trouble>> = {
  upnpOff: UPNP_OFF,
  offline: OFFLINE,
  retrying: OFFLINE,
  away: {
    icon: 'wifi-off',
    title: MESSAGES.notOnHomeWifi,
    advice:
      'Join the Wi-Fi that your speakers use, and Tunesill picks up where it left off.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    title: MESSAGES.unreadableReply,
    advice:
      'The speaker may be updating or restarting. If this lasts, unplug it for a moment.',
  },
}

export const LIBRARY_FAILED: Trouble = {
  icon: 'alert-circle-outline',
  title: MESSAGES.libraryFailed,
  advice: 'The speakers didn’t send their list. Your pins are safe.',
}
