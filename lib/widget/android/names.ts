import type { Destination } from '../frame/types'
import type { Variant } from '../layout/variants'

/** Kotlin looks resources up by name, so the plugin and the app must agree on these. */
export const RESOURCE_PREFIX = 'widget_'

export function resourceName(name: string): string {
  return RESOURCE_PREFIX + name
}

export function layoutName({ size, density }: Variant): string {
  return resourceName(`${size}_${density}`)
}

export const LINKS: Record<Destination, string> = {
  home: 'tunesill://home',
  rooms: 'tunesill://rooms',
  favorites: 'tunesill://favorites',
}

/** Android writes a colour's alpha first. */
export function androidColour(tint: string): string {
  return `#${tint.slice(7)}${tint.slice(1, 7)}`
}
