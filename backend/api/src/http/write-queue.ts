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
  return withDeadline((memberId, write) =>
    takeOwnTurn(memberId, () => connections.runExclusive(write))
  )
}

/** By address or token. A whole office signs in at once, so there is no cap for all. */
export const queueSignedOutWrite = withDeadline(createTurns(FOR_ONE_MEMBER))

function withDeadline(takeTurn: TakeTurn): TakeTurn {
  return (memberId, write) => {
    const deadline = performance.now() + LONGEST_WAIT_MS
    return takeTurn(memberId, () => {
      if (performance.now() < deadline) return write()
      throw new UnavailableError("A write waited too long behind others.")
    })
  }
}
