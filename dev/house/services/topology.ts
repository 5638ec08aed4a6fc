import type { DemoSpeaker } from '../DemoSpeaker'
import type { House } from '../House'
import { element, type Fields } from '../markup'
import { ACTION_FAILED, refuseUnless } from '../Refusal'
import type { Service } from './Action'

function attributesOf(speaker: DemoSpeaker, house: House): Fields {
  return {
    UUID: speaker.id,
    Location: speaker.location,
    ZoneName: speaker.name,
    Icon: '',
    Configuration: 1,
    Invisible: speaker.role === 'room' ? undefined : 1,
    IsZoneBridge: speaker.role === 'bridge' ? 1 : undefined,
    SoftwareVersion: house.generation === 1 ? '57.19-00000' : '95.0-00000',
    SWGen: house.generation,
    MinCompatibleVersion: '56.0-00000',
    LegacyCompatibleVersion: '36.0-00000',
    BootSeq: 12,
    TVConfigurationError: 0,
    HdmiCecAvailable: 0,
    WirelessMode: 1,
    WirelessLeafOnly: 0,
    ChannelFreq: 2437,
    BehindWifiExtender: 0,
    WifiEnabled: 1,
    Orientation: 0,
    RoomCalibrationState: 4,
    SecureRegState: 3,
    VoiceConfigState: 0,
    MicEnabled: 0,
    AirPlayEnabled: 1,
    IdleState: Number(speaker.leader.deck.now().state !== 'PLAYING'),
    MoreInfo: '',
  }
}

function membersOf(room: DemoSpeaker, house: House): string {
  const bonded = (role: string, name: string): string =>
    house.speakers
      .filter((each) => each.bondedTo === room && each.role === role)
      .map((each) => element(name, attributesOf(each, house)))
      .join('')
  // A pair's hidden half can come before the room itself.
  return (
    bonded('pairHalf', 'ZoneGroupMember') +
    element(
      'ZoneGroupMember',
      attributesOf(room, house),
      bonded('satellite', 'Satellite'),
    )
  )
}

function zoneGroupState(house: House): string {
  const awake = house.speakers.filter(({ power }) => power !== 'asleep')
  const groups = awake
    .filter((speaker) => !speaker.follows)
    .map((leader, index) => {
      const rooms = awake.filter((each) => each.leader === leader)
      // Group ids outlive their first coordinator, so they can begin with any speaker's id.
      const ID = `${awake[0]?.id}:${index + 1}`
      const members = rooms.map((room) => membersOf(room, house)).join('')
      return element('ZoneGroup', { Coordinator: leader.id, ID }, members)
    })
  const zoneGroups = element('ZoneGroups', {}, groups.join(''))
  if (house.generation === 1) return zoneGroups

  const vanished = house.speakers
    .filter(({ power }) => power === 'asleep')
    .map(({ id, name }) =>
      element('Device', { UUID: id, ZoneName: name, Reason: 'sleeping' }),
    )
  return element(
    'ZoneGroupState',
    {},
    zoneGroups + element('VanishedDevices', {}, vanished.join('')),
  )
}

export const topology: Service = {
  GetZoneGroupState: {
    takes: [],
    run({ house }) {
      refuseUnless(!house.refusesTopology, ACTION_FAILED)
      return { ZoneGroupState: zoneGroupState(house) }
    },
  },
  GetZoneGroupAttributes: {
    takes: [],
    run({ house, speaker }) {
      const members = speaker.follows ? [] : house.groupOf(speaker)
      return {
        CurrentZoneGroupName: members[0]?.name ?? '',
        CurrentZoneGroupID: speaker.follows ? '' : `${speaker.id}:1`,
        CurrentZonePlayerUUIDsInGroup: members.map(({ id }) => id).join(','),
        CurrentMuseHouseholdId: `${house.id}.demo`,
      }
    },
  },
}

export const deviceProperties: Service = {
  GetHouseholdID: {
    takes: [],
    run: ({ house }) => ({ CurrentHouseholdID: house.id }),
  },
}
