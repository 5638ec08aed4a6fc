import { expect, test } from 'vitest'
import { furnishDemoHouse } from '@/dev/house/furnish'
import { BACKGROUNDS, DEFAULT_APPEARANCE } from '@/lib/appearance/palettes'
import { countOf, FIVE_PINS, setUpApp } from '../support/browser'
import { measureContrast, pixelsOf } from '../support/pixels'

const DEMANDS = [
  { transparency: 0, wallpaper: 'Dark', text: 4.5 },
  ...[30, 59, 60, 100].map((transparency) => ({
    transparency,
    wallpaper: 'Dark',
    text: 3,
  })),
  { transparency: 100, wallpaper: 'Light', text: 3 },
]

test.each(['white', 'black', 'busy'])(
  'all ten palettes are readable over a %s cover',
  { timeout: 300_000 },
  async (cover) => {
    // Long texts reach furthest into the part of the cover that is left clear.
    const long = 'A name that is long enough to fill its line'
    const visit = await setUpApp({
      room: long,
      pins: FIVE_PINS,
      reducedMotion: 'reduce',
      furnish(house) {
        const room = furnishDemoHouse(house).room('Kitchen')
        room.name = long
        room.deck.queue[1] = {
          uri: 'x-file-cifs://test',
          title: long,
          artist: long,
          album: '',
          durationSec: 3000,
          cover,
        }
      },
    })

    const failures = []
    for (const { transparency, wallpaper, text } of DEMANDS) {
      await visit.restyle({ ...DEFAULT_APPEARANCE, transparency })
      await visit.radio('Wallpaper', wallpaper).click()
      await visit.goTo('Appearance')
      await countOf(visit.large.getByTestId('clock')).toBe(1)
      await visit.large
        .getByTestId('cover')
        .locator('img')
        .evaluate((image) => image.decode())
      if (transparency === 0 && cover !== 'busy') {
        const [red] = (await pixelsOf(visit.large))(346, 22)
        expect(Math.abs(red - (cover === 'white' ? 255 : 0))).toBeLessThan(35)
      }

      for (const { name } of Object.values(BACKGROUNDS)) {
        await visit.radio('Background', name).click()
        const marks = await measureContrast(visit.large)
        expect(marks.length).toBeGreaterThan(20)
        for (const { id, isIcon, ratio } of marks) {
          if (ratio < (isIcon ? 3 : text) || ratio === Infinity) {
            failures.push(
              `${name} at ${transparency} % on ${wallpaper}: ${id} has ${ratio.toFixed(2)}`,
            )
          }
        }
      }
    }
    expect(failures).toEqual([])
  },
)
