import type { Meeting, MeetingParams, Page } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import * as z from "zod"
import { type ViewerStatement, viewerStatement } from "../auth/viewer-statement"
import type { Connection } from "../db/database"
import { OPEN_FOR_HELPER, OPEN_FOR_RECEIVER } from "../db/schema/meetings"
import {
  mapPage,
  newestFirst,
  type Order,
  readPage,
  type Slice,
  timeKeySchema,
} from "../http/paging"
import { hasRole, IS_STALE, isUnread, type Role } from "./unread"
import {
  IS_DUE,
  meetingColumns,
  type MeetingRow,
  party,
  toMeeting,
} from "./view"

const meetingKey = timeKeySchema.extend({ urgency: z.int().min(0).max(3) })
type MeetingKey = z.infer<typeof meetingKey>
type ListRow = MeetingRow & { urgency: number }

const urgentFirst: Order<ListRow, MeetingKey> = {
  key: meetingKey,
  start: { ...newestFirst.start, urgency: 3 },
  keyOf: row => ({ ...newestFirst.keyOf(row), urgency: row.urgency }),
}

const WAITS_FOR = {
  helper: sql`status = 'requested' and not ${IS_STALE}`,
  receiver: sql`${IS_STALE} or (status = 'done' and note_id is null
    and (select deleted_at is null from users where id = helper_id))`,
}

/** 3 waits for the viewer, 2 has news, 1 is under way, 0 is history. */
function urgency(role: Role): SQL {
  return sql`case
    when ${IS_DUE} or (${WAITS_FOR[role]}) then 3
    when ${isUnread(role)} then 2
    when status in ('requested', 'accepted') and not ${IS_STALE} then 1
    else 0 end`
}

/** The few open meetings are sorted; the long history is read in index order. */
function selectList(
  role: Role,
  isOpen: SQL
): ViewerStatement<Slice<MeetingKey>, ListRow> {
  return viewerStatement((viewerId, p) => {
    const own = sql`meetings where ${hasRole(role, viewerId)}`
    const order = sql`order by urgency desc, meetings.created_at desc, meetings.id desc`
    return sql`
      select ${meetingColumns(viewerId)}, urgency from (select viewer.person, viewer.time_zone) ${sql.raw(role)}, (
        select * from (
          (select * from (select *, ${urgency(role)} as urgency from ${own} and ${isOpen} offset 0) open
            where urgency > 0
              and (urgency, created_at, id) < (${p.urgency}, ${p.at}::timestamptz, ${p.id}::uuid))
          union all
          (select *, 0 from ${own} and ${urgency(role)} = 0 and (created_at, id) < (
              case when ${p.urgency} = 0 then ${p.at}::timestamptz else 'infinity' end, ${p.id}::uuid)
            order by created_at desc, id desc limit ${p.limit})
        ) meetings ${order} limit ${p.limit}
      ) meetings, ${party(role === "helper" ? "receiver" : "helper")} ${order}`
  })
}

const SELECT_BOX = {
  incoming: selectList("helper", OPEN_FOR_HELPER),
  outgoing: selectList("receiver", OPEN_FOR_RECEIVER),
}

export async function listMeetings(
  db: Connection,
  token: string,
  params: MeetingParams
): Promise<Page<Meeting>> {
  const page = await readPage(params, urgentFirst, slice =>
    SELECT_BOX[params.box](db, token, slice)
  )
  return mapPage(page, toMeeting)
}
