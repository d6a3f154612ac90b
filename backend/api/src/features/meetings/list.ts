import type { Meeting, MeetingParams, Page } from "@skilled-people/shared"
import { and, desc, eq, getTableColumns, gt, sql, type SQL } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"
import * as z from "zod"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import {
  byNewest,
  mapPage,
  newestFirst,
  type Order,
  readPage,
  type Slice,
  timeKeySchema,
} from "../../http/paging"
import { readAsViewer, type ViewerRead } from "../auth/read-as-viewer"
import { meetings, OPEN_FOR_HELPER, OPEN_FOR_RECEIVER } from "./tables"
import { IS_STALE, turnOf } from "./turn"
import { hasRole, isUnread, type Role } from "./unread"
import { meetingFields, type MeetingRow, participant, toMeeting } from "./view"

const meetingKey = timeKeySchema.extend({ urgency: z.int().min(0).max(3) })
type MeetingKey = z.infer<typeof meetingKey>
type ListRow = MeetingRow & { urgency: number }

const urgentFirst: Order<ListRow, MeetingKey> = {
  key: meetingKey,
  start: { ...newestFirst.start, urgency: 3 },
  keyOf: row => ({ ...newestFirst.keyOf(row), urgency: row.urgency }),
}

/** 3 waits for the viewer, 2 has news, 1 is under way, 0 is history. */
function urgencyFor(role: Role): SQL<number> {
  return sql`case
    when ${turnOf(role === "helper")} = 'you' then 3
    when ${isUnread(role)} then 2
    when ${meetings.status} in ('requested', 'accepted') and not ${IS_STALE} then 1
    else 0 end`
}

/** The few open meetings are sorted; the long history is read in index order. */
function selectList(
  role: Role,
  isOpen: SQL
): ViewerRead<Slice<MeetingKey>, ListRow> {
  return readAsViewer((viewer, p: Slice<MeetingKey>) => {
    const urgency = urgencyFor(role)
    const columns = { ...getTableColumns(meetings), urgency }
    const age = sql`${meetings.created_at}, ${meetings.id}`

    const open = select(columns)
      .from(meetings)
      .where(
        and(
          hasRole(role, viewer.id),
          isOpen,
          gt(urgency, 0),
          sql`(${urgency}, ${age}) < (${p.urgency}, ${p.at}::timestamptz, ${p.id}::uuid)`
        )
      )
    const history = select(columns)
      .from(meetings)
      .where(
        and(
          hasRole(role, viewer.id),
          eq(urgency, 0),
          sql`(${age}) < (case when ${p.urgency} = 0 then ${p.at}::timestamptz else 'infinity' end, ${p.id}::uuid)`
        )
      )
      .orderBy(...byNewest(meetings))
      .limit(p.limit)

    const ranked = sql<number>`urgency`
    const page = unionAll(open, history)
      .orderBy(desc(ranked), ...byNewest(meetings))
      .limit(p.limit)
      .as("meetings")
    const other = participant(role === "helper" ? "receiver" : "helper")
    const [receiver, helper] =
      role === "helper" ? [other, viewer] : [viewer, other]
    return select({
      ...meetingFields(viewer.id, receiver, helper),
      urgency: ranked,
    })
      .from(viewer)
      .crossJoinLateral(page)
      .crossJoinLateral(other)
      .orderBy(desc(ranked), ...byNewest(meetings))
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
