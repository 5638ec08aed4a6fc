import { useCSSVariable } from 'uniwind'

export type Token =
  | 'ground'
  | 'card'
  | 'raised'
  | 'line'
  | 'ink'
  | 'muted'
  | 'brand'
  | 'danger'
  | 'good'

/** A colour from styles/global.css, for what takes no class name. */
export function useToken(token: Token): string {
  return String(useCSSVariable(`--color-${token}`))
}
