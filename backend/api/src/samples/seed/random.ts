import { createCipheriv } from "node:crypto"

export type Random = {
  /** From 0 to `count - 1`. A `skew` above 1 favours the low numbers. */
  below: (count: number, skew?: number) => number
  chance: (probability: number) => boolean
  pick: <Item>(items: readonly Item[], skew?: number) => Item
  /** Up to `count` different items. */
  some: <Item>(items: readonly Item[], count: number, skew?: number) => Item[]
  id: () => string
}

const ZEROS = Buffer.alloc(65_536)

/** The same sequence on every run: the key stream of a cipher with a fixed key. */
export function createRandom(): Random {
  const key = Buffer.alloc(16)
  const stream = createCipheriv("aes-128-ctr", key, key)
  let pool = Buffer.alloc(0)
  let used = 0

  function take(length: number): number {
    if (used + length > pool.length) [pool, used] = [stream.update(ZEROS), 0]
    return (used += length) - length
  }

  function fraction(): number {
    const start = take(4)
    return pool.readUInt32LE(start) / 2 ** 32
  }

  const below: Random["below"] = (count, skew = 1) =>
    Math.floor(count * fraction() ** skew)

  function pick<Item>(items: readonly Item[], skew?: number): Item {
    return items[below(items.length, skew)] as Item
  }

  return {
    below,
    pick,
    chance: probability => fraction() < probability,
    some: (items, count, skew) => [
      ...new Set(Array.from({ length: count }, () => pick(items, skew))),
    ],
    id() {
      const start = take(15)
      return pool
        .toString("hex", start, start + 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})/, "$1-$2-4$3-8$4-")
    },
  }
}
