import type { AddRow, Network } from "./network"
import type { Random } from "./random"

/** A point in the made-up history, in milliseconds, and the means to write it. */
export type Moment = {
  at: number
  add: AddRow
  random: Random
  network: Network
}

export const DAY_MS = 86_400_000

export function instant(milliseconds: number): string {
  return new Date(milliseconds).toISOString()
}
