import { setTimeout as sleep } from "node:timers/promises"

export type Job = { stop: () => Promise<void> }

/** Runs `work` now and again after each pause. `stop` waits for the run under way. */
export function repeat(
  pauseMs: number,
  work: (stopped: AbortSignal) => Promise<unknown>,
  onError: (error: unknown) => void
): Job {
  const stopping = new AbortController()
  const { signal } = stopping

  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await work(signal).catch(onError)
      // The pause rejects only when it is cut short by `stop`.
      await sleep(pauseMs, undefined, { signal }).catch(() => {})
    }
  }

  const finished = loop()
  return {
    stop: () => {
      stopping.abort()
      return finished
    },
  }
}
