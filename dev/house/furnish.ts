import { range } from '@/lib/numbers'
import { ALBUMS, DEMO_SAVED, savedList, STATIONS } from './catalogue'
import type { DemoSpeaker } from './DemoSpeaker'
import type { House } from './House'

/** Five rooms, with a stereo pair, a home theatre, a portable and a bridge. */
export function furnishDemoHouse(house: House): House {
  house.saved = [...DEMO_SAVED]
  playEverything(house.add('Kitchen', 'Sonos One'))

  const livingRoom = house.add('Living Room', 'Sonos Arc')
  for (const model of ['Sonos Sub', 'Sonos One SL', 'Sonos One SL']) {
    house.add('Living Room', model, 'satellite', livingRoom)
  }
  livingRoom.volume = 34
  livingRoom.deck.load({ kind: 'tv' })
  livingRoom.deck.play()

  const bedroom = house.add('Bedroom', 'Sonos Era 100')
  bedroom.volume = 12
  bedroom.deck.load({ kind: 'station', station: STATIONS.morning })
  bedroom.deck.play()

  const study = house.add('Study', 'Sonos Five')
  house.add('Study', 'Sonos Five', 'pairHalf', study)
  study.volume = 40
  study.deck.queue = [...ALBUMS.ripples]
  study.deck.play()
  study.deck.seekTime(74)
  study.deck.pause()

  house.add('Patio', 'Sonos Move')
  house.add('BOOST', 'Sonos Boost', 'bridge')
  return house
}

/** A household of any size. Its first room is playing. */
export function furnishPlainHouse(
  house: House,
  rooms: number,
  favorites: number,
): House {
  for (const index of range(rooms)) house.add(`Room ${index + 1}`, 'Sonos One')
  playEverything(house.room('Room 1'))
  const albums = Object.values(ALBUMS)
  const demoFavorites = DEMO_SAVED.filter(
    ({ kind }) => kind !== 'sonosPlaylist',
  )
  house.saved = range(favorites).map(
    (index) =>
      demoFavorites[index] ??
      savedList(
        'playlist',
        index,
        `Café Mix № ${index + 1}`,
        albums[index % albums.length] ?? [],
      ),
  )
  return house
}

function playEverything({ deck }: DemoSpeaker): void {
  const tracks = Object.values(ALBUMS).flat()
  // One track in, so that Previous has somewhere to go.
  deck.queue = [...tracks.slice(-1), ...tracks.slice(0, -1)]
  deck.seekTrack(1)
  deck.playMode = 'REPEAT_ALL'
  deck.play()
  deck.seekTime(30)
}
