export const MAX_PINS = 5
export const MAX_PRESETS = 5
export const MAX_VOLUME = 100
/** So that a near miss on + is never a blast. */
export const MAX_BAR_RAISE = 20

const MB = 1024 * 1024
export const MAX_REPLY_BYTES = 4 * MB
export const MAX_XML_DEPTH = 32
export const MAX_XML_ELEMENTS = 50_000
export const MAX_SPEAKERS = 256
export const MAX_LIBRARY_ITEMS = 10_000
export const MAX_LIBRARY_PAGES = 200
export const MAX_LIBRARY_CHARACTERS = 24_000_000
export const MAX_ART_BYTES = 5 * MB
export const MAX_ART_REDIRECTS = 3
export const ART_CACHE_BYTES = 30_000_000
