import type { HttpRequest } from '@/lib/ports'
import { listedSpeakers } from '@/lib/control/household'
import { isLocalHost } from '@/lib/network/isLocalHost'
import type { Address } from '@/lib/speakers/types'
import { readLibraryItems } from '@/lib/speakers/upnp/didl'
import { readTopology } from '@/lib/speakers/upnp/topology'
import { child, parseLoosely, textOf } from '@/lib/speakers/upnp/xml'

const DIDL_FIELDS = ['Result', 'TrackMetaData', 'CurrentURIMetaData']

/** Where the relay may forward to: the household's speakers, and the art that they have named. */
export class GuestList {
  private readonly speakers = new Set<string>()
  private readonly art = new Set<string>()

  admits({ url, method }: Pick<HttpRequest, 'url' | 'method'>): boolean {
    const { origin, href } = new URL(url)
    return this.speakers.has(origin) || (method === 'GET' && this.art.has(href))
  }

  addSpeaker({ host, port }: Address): void {
    if (isLocalHost(host, null))
      this.speakers.add(new URL(`http://${host}:${port}`).origin)
  }

  /** `from` is the admitted URL whose reply named it. */
  addArt(artUrl: string, from: string): void {
    if (URL.canParse(artUrl, from)) this.art.add(new URL(artUrl, from).href)
  }

  /** Learns of other speakers and of art from a speaker's SOAP reply. */
  overhear(reply: string, from: string): void {
    try {
      const results = child(parseLoosely(reply).root, 'Body')?.children[0]
      for (const field of DIDL_FIELDS) {
        for (const { artUrl } of readLibraryItems(
          textOf(results, field),
          'PLAYLIST',
        )) {
          if (artUrl) this.addArt(artUrl, from)
        }
      }
      const topology = textOf(results, 'ZoneGroupState')
      if (topology)
        listedSpeakers(readTopology(topology)).forEach((each) =>
          this.addSpeaker(each),
        )
    } catch {
      // An unreadable reply names nothing, and is the page's to report.
    }
  }
}
