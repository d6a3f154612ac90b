import {
  type MeetingDetail,
  type MeetingRequest,
  upcomingTimesField,
} from "@skilled-people/shared"
import { and, eq, sql } from "drizzle-orm"
import { cte, insertInto, select, withCtes } from "../../db/builder"
import type { Connection } from "../../db/database"
import { instantList, scalar } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { checked } from "../../http/api-error"
import { createOnce } from "../../http/create-once"
import { messages } from "../chat/tables"
import { meetings } from "../meetings/tables"
import { inUtc } from "../meetings/times"
import { findMeeting } from "../meetings/view"
import { offers } from "../queries/tables"

// Triggers hold the shared-group rule, the offer's truth and the daily limit.
const insertRequest = prepare(
  (p: MeetingRequest & { receiverId: string; source: "direct" | "query" }) => {
    const meeting = cte("meeting").as(
      insertInto(meetings)
        .values({
          id: p.id,
          receiver_id: p.receiverId,
          helper_id: p.helper_id,
          mode: p.mode,
          proposed_times: instantList(p.proposed_times),
          place_or_link: sql`nullif(${p.place_or_link}, '')`,
          source: p.source,
          query_id: scalar(
            select({ query_id: offers.query_id })
              .from(offers)
              .where(
                and(
                  sql`${offers.id} = ${p.offer_id}`,
                  eq(offers.user_id, p.helper_id)
                )
              )
          ),
        })
        .returning({ thread_id: meetings.thread_id })
    )
    return withCtes(meeting)
      .insert(messages)
      .values({
        thread_id: scalar(
          select({ thread_id: meeting.thread_id }).from(meeting)
        ),
        sender_id: p.receiverId,
        text: p.message,
      })
  }
)

export async function findOwnRequest(
  db: Connection,
  receiverId: string,
  id: string
): Promise<MeetingDetail | undefined> {
  const meetings = await findMeeting(db, receiverId, id)
  return meetings.find(meeting => meeting.receiver.id === receiverId)
}

export function requestMeeting(
  db: Connection,
  receiverId: string,
  request: MeetingRequest
): Promise<MeetingDetail> {
  return createOnce(request.id, {
    create: id => {
      const times = checked(
        upcomingTimesField,
        request.proposed_times,
        "proposed_times"
      )
      return insertRequest(db, {
        ...request,
        id,
        receiverId,
        source: request.offer_id ? "query" : "direct",
        proposed_times: times.map(inUtc),
      })
    },
    find: id => findOwnRequest(db, receiverId, id),
  })
}
