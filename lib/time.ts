export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms))
}

/** Whether less than `spanMs` has passed since `moment`. False once the clock is set back. */
export function isWithin(spanMs: number, moment: number): boolean {
  const age = Date.now() - moment
  return age >= 0 && age < spanMs
}
