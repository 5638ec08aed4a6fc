import { chromium, type Browser } from 'playwright-core'
import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Starts the Chromium that CHROMIUM_PATH names, or else the first on the PATH. */
export function launchChromium(): Promise<Browser> {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }))
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean)
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on the PATH, or name it in CHROMIUM_PATH.',
    )
  }
  return chromium.launch({
    executablePath,
    // No name resolves, so nothing can leave loopback.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--font-render-hinting=none',
      '--disable-lcd-text',
    ],
  })
}
