import type { Meeting, MeetingAction } from "@skilled-people/shared"
import { eq, isNull, sql, type SQL } from "drizzle-orm"
import { select } from "../../db/builder"
import { users } from "../users/tables"
import { meetings } from "./tables"

export const IS_STALE = sql<boolean>`is_stale(${meetings.status}, ${meetings.proposed_times})`

const helperIsMember = select({ member: isNull(users.deleted_at) })
  .from(users)
  .where(eq(users.id, meetings.helper_id))

/**
 * Whom a meeting waits for. The helper answers a request, until its times have passed and
 * the receiver proposes new ones. Either marks it done, and then the receiver says thanks,
 * which the helper is not told to wait for.
 * A list looks for "you" only among OPEN_FOR_HELPER and OPEN_FOR_RECEIVER.
 */
export function turnOf(helping: SQL<boolean> | boolean): SQL<Meeting["turn"]> {
  return sql`case ${meetings.status}
    when 'requested' then case when (${helping}) <> ${IS_STALE} then 'you' else 'them' end
    when 'accepted' then case when ${meetings.scheduled_at} <= now() then 'you' end
    when 'done' then case
      when not (${helping}) and ${meetings.note_id} is null and ${helperIsMember} then 'you' end
    end`
}

export function actionsOf({
  status,
  turn,
  helping,
}: Pick<Meeting, "status" | "turn"> & { helping: boolean }): MeetingAction[] {
  const isOwnTurn = turn === "you"
  switch (status) {
    case "requested":
      if (!helping) return ["cancel", "propose"]
      return isOwnTurn ? ["accept", "decline", "cancel"] : ["decline", "cancel"]
    case "accepted":
      return isOwnTurn ? ["cancel", "done"] : ["cancel"]
    case "done":
      return isOwnTurn ? ["thank"] : []
    default:
      return []
  }
}
