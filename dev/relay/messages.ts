import type { HttpRequest } from '@/lib/ports'

export const RELAY_PATH = '/relay'

export interface Outlet {
  roomName: string
  isPluggedIn: boolean
}

/** What the page asks. Each question has an id, which its answers carry. */
export type Question =
  | { type: 'http'; request: Omit<HttpRequest, 'signal'> }
  | { type: 'abort' }
  | { type: 'search'; message: string; listenMs: number }
  | { type: 'outlets'; change?: Outlet }

export type Answer =
  | { type: 'head'; status: number; headers: Record<string, string | null> }
  | { type: 'chunk'; base64: string }
  | { type: 'datagram'; text: string }
  /** Empty for real speakers. */
  | { type: 'outlets'; outlets: Outlet[] }
  | { type: 'end' }
  | { type: 'error'; reason: string }
