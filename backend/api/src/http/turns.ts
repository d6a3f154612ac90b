import { Semaphore } from "async-mutex"

export type TakeTurn = <Result>(
  memberId: string,
  work: () => Promise<Result>
) => Promise<Result>

/** Lets each member do only so much at once. The rest of their work waits, in order. */
export function createTurns(atOnce: number): TakeTurn {
  const members = new Map<string, Semaphore>()
  return async (memberId, work) => {
    const turns = members.get(memberId) ?? new Semaphore(atOnce)
    members.set(memberId, turns)
    try {
      return await turns.runExclusive(work)
    } finally {
      if (turns.getValue() === atOnce) members.delete(memberId)
    }
  }
}
