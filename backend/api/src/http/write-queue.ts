import { Semaphore } from "async-mutex"
import { UnavailableError } from "../db/failure"
import { createTurns, type TakeTurn } from "./turns"

// Of the database's ten connections.
const FOR_ONE_MEMBER = 3
const FOR_ALL_WRITES = 8
const LONGEST_WAIT_MS = 4000

/** A write keeps its connection while it waits for a locked row, so none may take them all. */
export function createWriteQueue(): TakeTurn {
  const takeOwnTurn = createTurns(FOR_ONE_MEMBER)
  const connections = new Semaphore(FOR_ALL_WRITES)
  return (memberId, write) => {
    const deadline = performance.now() + LONGEST_WAIT_MS
    return takeOwnTurn(memberId, () =>
      connections.runExclusive(() => {
        if (performance.now() < deadline) return write()
        throw new UnavailableError("A write waited too long behind others.")
      })
    )
  }
}
