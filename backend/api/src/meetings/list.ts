import type { Meeting, MeetingParams, Page } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import * as z from "zod"
import type { Connection } from "../db/database"
import { OPEN_FOR_HELPER, OPEN_FOR_RECEIVER } from "../db/schema/meetings"
import { type Statement, statement } from "../db/statement"
import {
  mapPage,
  newestFirst,
  type Order,
  readPage,
  type Slice,
  timeKeySchema,
} from "../http/paging"
import { hasRole, IS_STALE, isUnread, type Role } from "./unread"
import { IS_DUE, meetingColumns, type MeetingRow, toMeeting } from "./view"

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
): Statement<Slice<MeetingKey> & { viewerId: string }, ListRow> {
  return statement(p => {
    const own = sql`(select *, ${urgency(role)} as urgency from meetings where ${hasRole(role, p.viewerId)}) meetings`
    const order = sql`order by urgency desc, meetings.created_at desc, meetings.id desc limit ${p.limit}`
    return sql`
      select ${meetingColumns(p.viewerId)}, urgency from (
        select * from (
          (select * from ${own}
            where ${isOpen} and urgency > 0
              and (urgency, created_at, id) < (${p.urgency}, ${p.at}::timestamptz, ${p.id}::uuid))
          union all
          (select * from ${own}
            where urgency = 0 and (created_at, id) < (
              case when ${p.urgency} = 0 then ${p.at}::timestamptz else 'infinity' end, ${p.id}::uuid)
            order by created_at desc, id desc limit ${p.limit})
        ) meetings ${order}
      ) meetings ${order}`
  })
}

const SELECT_BOX = {
  incoming: selectList("helper", OPEN_FOR_HELPER),
  outgoing: selectList("receiver", OPEN_FOR_RECEIVER),
}

export async function listMeetings(
  db: Connection,
  viewerId: string,
  params: MeetingParams
): Promise<Page<Meeting>> {
  const page = await readPage(params, urgentFirst, slice =>
    SELECT_BOX[params.box](db, { ...slice, viewerId })
  )
  return mapPage(page, ({ urgency, ...row }) => toMeeting(viewerId, row))
}
