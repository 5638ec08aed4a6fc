/** Just short of 3 s, so that "Room offline" is drawn within 3 s. */
export const REQUEST_TIMEOUT_MS = 2700
/** Starting a favorite and regrouping really take this long at times. */
export const SLOW_ACTION_MS = 30_000
export const ART_TIMEOUT_MS = 8000
export const DISCOVERY_MS = 8000
export const POLL_MS = 10_000
/** How long a poll vouches for who answers at an address, and who coordinates. */
export const CONFIRMATION_MS = 15_000
export const DISC_SPIN_MS = 1500
export const DRAG_INTERVAL_MS = 250
