import type { SsdpPort } from '@/lib/ports'
import { SSDP_GROUP } from '@/lib/speakers/upnp/ssdp'
import Lan from '@/modules/lan'

/** Some routers drop multicast and pass broadcast. */
const HOSTS = [SSDP_GROUP.host, '255.255.255.255']

let searches = 0

export const phoneSsdp: SsdpPort = async (message, listenMs, onReply) => {
  const id = ++searches
  const replies = Lan.addListener('datagram', ({ searchId, text }) => {
    if (searchId === id) onReply(text)
  })
  try {
    await Lan.search(id, message, HOSTS, SSDP_GROUP.port, listenMs)
  } finally {
    replies.remove()
  }
}
