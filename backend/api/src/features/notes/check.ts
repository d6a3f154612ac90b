import type { NoteCheck, NoteCheckParams } from "@skilled-people/shared"
import { and, desc, eq, ne, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { iso } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { rateLimited } from "../../http/api-error"
import { meetings, OPEN_FOR_RECEIVER } from "../meetings/tables"
import { turnOf } from "../meetings/turn"
import { signsInWith } from "../users/lookup"
import { users } from "../users/tables"
import { NOTE_REFUSALS } from "./refusals"

type PlannedNote = NoteCheckParams & { senderId: string }

const selectWaitingMeeting = prepare((p: PlannedNote) =>
  select({
    id: meetings.id,
    helper_id: meetings.helper_id,
    scheduled_at: iso(meetings.scheduled_at),
    done: sql<boolean>`${eq(meetings.status, "done")}`,
  })
    .from(meetings)
    .where(
      and(
        eq(meetings.receiver_id, p.senderId),
        eq(
          meetings.helper_id,
          sql`coalesce(${p.receiver_id}, ${select({ id: users.id })
            .from(users)
            .where(signsInWith(sql`${p.invitee_email}`))})`
        ),
        OPEN_FOR_RECEIVER,
        ne(meetings.status, "requested"),
        eq(turnOf(false), "you")
      )
    )
    .orderBy(desc(meetings.scheduled_at))
    .limit(1)
)

const selectLimit = prepare((p: PlannedNote) =>
  select({
    rule: sql<string>`reached.rule`,
    retry_after: sql<number>`reached.retry_after`,
  }).from(
    sql`past_note_limit(${p.senderId}, ${p.receiver_id}, ${p.invitee_email}) reached`
  )
)

/** Asking is free, so the only address that this links to a member is that of a helper who awaits thanks. */
export async function checkNote(
  db: Connection,
  senderId: string,
  params: NoteCheckParams
): Promise<NoteCheck> {
  const [[meeting], [limit]] = await Promise.all([
    selectWaitingMeeting(db, { ...params, senderId }),
    selectLimit(db, { ...params, senderId }),
  ])
  const reason = limit && NOTE_REFUSALS[limit.rule]?.[1]
  return {
    waiting_meeting: meeting ?? null,
    refusal: reason ? rateLimited(reason, limit.retry_after).body : null,
  }
}
