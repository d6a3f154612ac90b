import { and, count, eq, ne, sql, sum } from "drizzle-orm"
import { select } from "../../db/builder"
import { endorsements, notes } from "../notes/tables"
import { skills, users } from "../users/tables"
import { pointEvents } from "./tables"

const earned = select({
  user_id: pointEvents.user_id,
  total: sum(pointEvents.amount),
})
  .from(pointEvents)
  .groupBy(pointEvents.user_id)
  .as("earned")

const endorsed = select({
  receiver_id: notes.receiver_id,
  tag: endorsements.tag,
  total: count(),
})
  .from(endorsements)
  .innerJoin(notes, eq(notes.id, endorsements.note_id))
  .groupBy(notes.receiver_id, endorsements.tag)
  .as("endorsed")

export const POINT_INVARIANTS = {
  "a member's points are the sum of their point events": select({
    id: users.id,
  })
    .from(users)
    .leftJoin(earned, eq(earned.user_id, users.id))
    .where(ne(users.points, sql`coalesce(${earned.total}, 0)`)),
  "a skill's count is the number of its endorsements": select({
    tag: skills.tag,
  })
    .from(skills)
    .leftJoin(
      endorsed,
      and(
        eq(endorsed.receiver_id, skills.user_id),
        eq(endorsed.tag, skills.tag)
      )
    )
    .where(ne(skills.endorse_count, sql`coalesce(${endorsed.total}, 0)`)),
}
