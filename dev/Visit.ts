import type {
  Browser,
  BrowserContextOptions,
  Locator,
  Page,
} from 'playwright-core'
import sirv from 'sirv'
import type { Appearance } from '@/lib/appearance/palettes'
import { encodeRecord, storageKey } from '@/lib/stores/records'
import { EXPORTED_PAGE } from './bundler'
import { furnishDemoHouse } from './house/furnish'
import type { House } from './house/House'
import type { Lan } from './house/Lan'
import { serveLan, type ServedLan } from './house/serveLan'
import { demoHousehold, type RelayedHousehold } from './relay/households'
import { servePage } from './relay/servePage'

export const PHONE = { width: 390, height: 844 }
export const SMALL_PHONE = { width: 360, height: 640 }
const DESKTOP = { width: 1280, height: 900 }

export interface VisitOptions extends BrowserContextOptions {
  furnish?(house: House, lan: Lan): unknown
  relayTo?(served: ServedLan): RelayedHousehold | Promise<RelayedHousehold>
}

/** The exported dev page in a browser, with a demo house of its own. Tests and screenshots drive it. */
export class Visit {
  readonly app: Locator
  readonly medium: Locator
  readonly large: Locator

  private constructor(
    readonly page: Page,
    readonly lan: Lan,
    readonly house: House,
    readonly url: string,
    readonly close: () => Promise<void>,
  ) {
    this.app = page.getByTestId('app')
    this.medium = page.getByTestId('widget-medium')
    this.large = page.getByTestId('widget-large')
  }

  /** Everything is running, and the page is still blank. */
  static async prepare(
    browser: Browser,
    {
      furnish = furnishDemoHouse,
      relayTo = demoHousehold,
      ...options
    }: VisitOptions,
  ): Promise<Visit> {
    const served = await serveLan(48)
    const house = served.lan.addHouse()
    furnish(house, served.lan)
    const site = await servePage(
      { serve: sirv(EXPORTED_PAGE) },
      await relayTo(served),
      0,
    )
    const context = await browser.newContext({
      viewport: DESKTOP,
      locale: 'en-US',
      ...options,
    })
    return new Visit(
      await context.newPage(),
      served.lan,
      house,
      site.url,
      async () => {
        await context.close()
        site.close()
        served.close()
      },
    )
  }

  async load(): Promise<void> {
    await this.page.goto(this.url)
  }

  button(name: string, within = this.app): Locator {
    return within.getByRole('button', { name, exact: true })
  }

  radio(group: string, name: string): Locator {
    return this.page
      .getByRole('radiogroup', { name: group, exact: true })
      .getByRole('radio', { name, exact: true })
  }

  async flip(switchName: string): Promise<void> {
    await this.page
      .getByRole('switch', { name: switchName, exact: true })
      .click()
  }

  async goTo(tab: string): Promise<void> {
    await this.app.getByRole('tab', { name: tab }).click()
  }

  async setUp(room = 'Kitchen'): Promise<void> {
    await this.button(room).click()
    await this.page.waitForFunction(
      (key) => localStorage.getItem(key) !== null,
      storageKey('playback'),
    )
  }

  async pin(...titles: string[]): Promise<void> {
    await this.goTo('Favorites')
    for (const title of titles) await this.button(`Pin ${title}`).click()
  }

  /** Drags a slider from one share of its track to another. */
  async slide(
    name: string,
    from: number,
    to: number,
    steps = 8,
  ): Promise<void> {
    const slider = this.app.getByRole('slider', { name })
    await slider.hover()
    const {
      x = 0,
      y = 0,
      width = 0,
      height = 0,
    } = (await slider.boundingBox()) ?? {}
    await this.page.mouse.move(x + 1 + (width - 2) * from, y + height / 2)
    await this.page.mouse.down()
    await this.page.mouse.move(x + width * to, y + height / 2, { steps })
    await this.page.mouse.up()
  }

  /** Restarts the app with a look stored. */
  async restyle(appearance: Appearance): Promise<void> {
    await this.page.evaluate(
      ({ key, record }) => localStorage.setItem(key, record),
      { key: storageKey('appearance'), record: encodeRecord(appearance) },
    )
    await this.load()
  }
}
