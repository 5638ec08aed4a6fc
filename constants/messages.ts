/** Status and error texts. docs/troubleshooting.md explains each one. */
export const MESSAGES = {
  connectToWifi: 'Connect to the Wi-Fi your speakers use',
  noSpeakersFound: 'No speakers found',
  tapToSetUp: 'Tap to set up',
  connecting: 'Connecting…',
  roomOffline: 'Room offline',
  notOnHomeWifi: 'Not on home Wi-Fi',
  upnpOffTitle: 'UPnP is off',
  upnpOff: 'Turn on UPnP in the Sonos app',
  starting: 'Starting…',
  startFailed: 'Couldn’t start that',
  commandRefused: 'The speaker refused that',
  commandUnsure: 'That may not have worked',
  unreadableReply: 'Couldn’t read the speaker',
  volumeFixed: 'Volume is fixed',
  regroupFailed: 'The speakers didn’t confirm that change. Try again.',
  pinsFull: 'Remove one to add another (max 5)',
  alreadyPinned: 'Already pinned',
  noFavorites: 'No favorites saved on your speakers',
  libraryFailed: 'Couldn’t load your favorites',
  hardToRead: 'This may be hard to read',
  onlyOtherSystem: 'Only another Sonos system answered',
  cannotPlaceWidget:
    'This launcher adds widgets only by a long press on the home screen',
  crashed: 'Something went wrong',
  shortcut: 'Only the Sonos app can open this shortcut',
  badLevel: 'Enter a whole number from 0 to 100',
  addressEmpty: 'Enter a speaker’s address, such as 192.168.1.20',
  addressMalformed:
    'An address is four numbers from 0 to 255, such as 192.168.1.20',
  addressBadPort: 'The port must be a number from 1 to 65535',
  addressNotLocal: 'That address is outside your home network',
  addressSilent: 'Nothing answered at that address',
  addressNotSonos: 'The device at that address isn’t a Sonos speaker',
  addressOtherSystem: 'That speaker belongs to another Sonos system',
  addressWithoutRooms:
    'That device lists no rooms. Try another speaker’s address',
  storageReadFailed: 'Couldn’t read your saved settings',
  storageWriteFailed: 'Couldn’t save your changes',
} as const

export function notAnswering(roomName: string): string {
  return `${roomName} isn’t answering`
}

export function roomGone(goneName: string, newName: string): string {
  return `${goneName} is gone. Now controlling ${newName}`
}
