import { sleep } from '@/lib/time'

/** Early enough that a check which times out still ends within 3 s of the tap. */
const FIRST_CHECK_MS = 200
const CHECK_GAP_MS = 2000

/** Waits for a slow job for as long as `check` does not throw, to tell a busy speaker from a dead one. */
export async function whileAnswering(
  job: Promise<void>,
  check: () => Promise<void>,
): Promise<void> {
  let isDone = false
  const watch = async (): Promise<void> => {
    await sleep(FIRST_CHECK_MS)
    while (!isDone) {
      await check()
      await sleep(CHECK_GAP_MS)
    }
  }
  try {
    await Promise.race([job, watch()])
  } finally {
    isDone = true
  }
}
