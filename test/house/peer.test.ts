import { SonosDevice } from '@svrooij/sonos'
import { expect, onTestFinished, test } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { serveLan } from '@/dev/house/serveLan'
import { soapRequest } from '@/lib/speakers/upnp/soap'

async function kitchen() {
  const { lan, close } = await serveLan()
  onTestFinished(close)
  return furnishDemoHouse(lan.addHouse()).room('Kitchen')
}

test('another Sonos library can control the demo house', async () => {
  const room = await kitchen()
  const device = new SonosDevice(room.address.host, room.address.port)

  const members = (await device.GetZoneGroupState()).flatMap(
    (group) => group.members,
  )
  const rooms = members
    .filter((member) => !member.Invisible)
    .map(({ name }) => name)
  expect(rooms.sort()).toEqual([
    'Bedroom',
    'Kitchen',
    'Living Room',
    'Patio',
    'Study',
  ])

  await device.Pause()
  expect(room.deck.now().state).toBe('PAUSED_PLAYBACK')
  await device.Play()
  expect(room.deck.now().state).toBe('PLAYING')
  await device.SetVolume(37)
  expect(room.volume).toBe(37)
  const { TrackMetaData } = await device.AVTransportService.GetPositionInfo()
  expect(TrackMetaData).toMatchObject({
    Title: 'Slow Light',
    Artist: 'Harbour Lanterns',
  })
})

test.each([
  ['a missing argument', ['AVTransport', 'Play'], 402],
  [
    'arguments out of order',
    ['RenderingControl', 'SetVolume', { DesiredVolume: 5, Channel: 'Master' }],
    402,
  ],
  [
    'a level out of range',
    [
      'RenderingControl',
      'SetVolume',
      { Channel: 'Master', DesiredVolume: 101 },
    ],
    402,
  ],
  ['an unknown action', ['AVTransport', 'Rewind'], 401],
  [
    'a playlist loaded directly',
    [
      'AVTransport',
      'SetAVTransportURI',
      {
        CurrentURI: 'file:///jffs/settings/savedqueues.rsq#1',
        CurrentURIMetaData: '',
      },
    ],
    714,
  ],
])('the demo house refuses %s', async (_, call, code) => {
  const { host, port } = (await kitchen()).address
  const { path, ...request } = soapRequest(call)
  const reply = await fetch(`http://${host}:${port}${path}`, {
    method: 'POST',
    ...request,
  })
  expect(reply.status).toBe(500)
  expect(await reply.text()).toContain(`<errorCode>${code}</errorCode>`)
})
