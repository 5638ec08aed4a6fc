import { execFile, spawn } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import getPort from 'get-port'
import { createProxyServer } from 'http-proxy-3'
import { sleep } from '@/lib/time'
import type { PageSource } from './relay/servePage'

// Uniwind finds its styles from the working directory, which npm sets to the project's root.
const EXPO = join(process.cwd(), 'node_modules/expo/bin/cli')

/** Keeps Expo from phoning home, and from advertising itself on the network. */
const QUIET_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

export async function runExpo(
  args: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): Promise<string> {
  const env = { ...QUIET_ENV, NODE_ENV: 'production' as const, ...options.env }
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO, ...args],
    { ...options, env },
  )
  return stdout
}

export const EXPORTED_PAGE = join(process.cwd(), 'dev/dist')

/** Builds the dev page as static files. */
export async function exportPage(): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev'])
}

/** Starts Metro on a port of its own. `ready` resolves once it has built the page. */
export async function startMetro(): Promise<
  PageSource & { ready: Promise<void> }
> {
  const port = await getPort({ host: '127.0.0.1' })
  const target = `http://localhost:${port}`
  const metro = spawn(
    process.execPath,
    [EXPO, 'start', 'dev', '--web', '--localhost', '--port', `${port}`],
    {
      env: { ...QUIET_ENV, BROWSER: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
  metro.on('exit', (code) => process.exit(code ?? 1))
  process.on('exit', () => metro.kill())

  const proxy = createProxyServer({ target })
  return {
    serve: (request, response) =>
      proxy.web(request, response, {}, () => response.destroy()),
    upgrade: (request, socket, head) =>
      proxy.ws(request, socket, head, {}, () => socket.destroy()),
    ready: firstBuild(target),
  }
}

async function firstBuild(origin: string): Promise<void> {
  let page = await fetch(origin).catch(() => null)
  while (!page)
    page = await sleep(250).then(() => fetch(origin).catch(() => null))
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? ''
  const bundle = await fetch(new URL(script, origin))
  const body = await bundle.text()
  if (!bundle.ok) console.error(body)
}
