import type { Batch } from "../../operator/bulk-load"
import { addMeeting, NOTICE_MS, pickParty } from "./meetings"
import { DAY_MS, instant, type Moment } from "./moment"
import { addGroup, addMember, type AddRow, createNetwork } from "./network"
import { addNote } from "./notes"
import { createRandom } from "./random"

const NOTES_PER_MEMBER = 5
const HISTORY_MS = 730 * DAY_MS
const LONG_THREAD = { everyNotes: 5000, messageCount: 1000 }
const STEPS_PER_BATCH = 2000
const ENDED = ["declined", "cancelled", "requested", "done"] as const
const RECENT = ["requested", "accepted", "declined", "cancelled"] as const

/** Two years of a network, oldest first, as its tables would have filled. */
export function* makeHistory(size: number, now: number): Generator<Batch> {
  let pending: Record<string, object[]> = {}
  function takeBatches(): Batch[] {
    const tables = Object.entries(pending)
    pending = {}
    return tables.map(([table, rows]) => ({ table, rows }))
  }
  function* repeat(
    count: number,
    step: (index: number) => void
  ): Generator<Batch> {
    for (let index = 0; index < count; index++) {
      step(index)
      if (index % STEPS_PER_BATCH === 0) yield* takeBatches()
    }
    yield* takeBatches()
  }

  const add: AddRow = (table, row) => (pending[table] ??= []).push(row)
  const random = createRandom()
  const network = createNetwork(random, size)
  const momentAt = (at: number): Moment => ({ at, add, random, network })
  const noteCount = size * NOTES_PER_MEMBER
  const start = now - HISTORY_MS

  yield* repeat(noteCount, index => {
    const at = start + Math.floor((HISTORY_MS * index) / noteCount)
    const isLong = index % LONG_THREAD.everyNotes === 0
    addNote(momentAt(at), isLong ? LONG_THREAD.messageCount : undefined)
    if (random.chance(0.15)) {
      const earlier = momentAt(at - NOTICE_MS - 3 * DAY_MS)
      addMeeting(earlier, { ...pickParty(earlier), status: random.pick(ENDED) })
    }
  })

  // Requests of the last few days, whose times are still ahead.
  yield* repeat(Math.ceil(size / 10), () => {
    const moment = momentAt(now - DAY_MS - random.below(3 * DAY_MS))
    addMeeting(moment, {
      ...pickParty(moment),
      status: random.pick(RECENT, 2),
      isUnread: random.chance(0.5),
    })
  })

  const joinedAt = instant(start - 30 * DAY_MS)
  network.groups.forEach((group, index) => addGroup(add, random, group, index))
  yield* repeat(size, index => {
    const member = network.members[index]
    if (member) addMember(add, random, member, { index, joinedAt })
  })
}
