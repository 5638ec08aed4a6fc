import { parseArgs } from 'node:util'
import { startMetro } from './bundler'
import { furnishDemoHouse } from './house/furnish'
import { serveLan } from './house/serveLan'
import {
  demoHousehold,
  realHousehold,
  type RelayedHousehold,
} from './relay/households'
import { servePage } from './relay/servePage'

async function openDemoHouse(): Promise<RelayedHousehold> {
  const served = await serveLan()
  const { host, port } = furnishDemoHouse(served.lan.addHouse()).room(
    'Kitchen',
  ).address
  console.log(`The demo house is up. Its Kitchen is at ${host}:${port}.`)
  return demoHousehold(served)
}

async function start(): Promise<void> {
  const { speaker } = parseArgs({
    options: { speaker: { type: 'string' } },
  }).values
  const household =
    speaker === undefined ? await openDemoHouse() : await realHousehold(speaker)
  const metro = await startMetro()
  const page = await servePage(
    {
      ...metro,
      serve: (request, response) =>
        metro.ready.then(() => metro.serve(request, response)),
    },
    household,
    Number(process.env.PORT || 8081),
  )
  console.log('Building the page. The first time takes about a minute.')
  await metro.ready
  console.log(`Tunesill is ready at ${page.url}`)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => process.exit())

start().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? 'That port is taken. Name another, as in: PORT=8090 npm run dev'
      : error.message,
  )
  process.exit(1)
})
