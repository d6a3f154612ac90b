import { instant, type Moment } from "./moment"
import type { Member } from "./network"
import { CHAT_LINES, SKILLS } from "./words"

/** A query with a few offers, one of them from `helper`. Returns its id. */
export function addQuery(
  { at, add, random, network }: Moment,
  author: Member,
  helper: Member
): string {
  const id = random.id()
  const tags = random.some(SKILLS, 1 + random.below(3), 2)
  add("queries", {
    id,
    author_id: author.id,
    title: `Who can help me with ${tags[0]}?`,
    body: random.pick(CHAT_LINES),
    tags,
    status: random.chance(0.4) ? "open" : "closed",
    created_at: instant(at),
  })

  const others = random.some(network.members, random.below(12, 4), 2)
  for (const member of new Set([helper, ...others])) {
    if (member === author) continue
    add("offers", {
      id: random.id(),
      query_id: id,
      user_id: member.id,
      message: random.pick(CHAT_LINES),
      created_at: instant(at),
    })
  }
  return id
}
