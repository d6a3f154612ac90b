import {
  type MeetingDetail,
  type MeetingRequest,
  upcomingTimesField,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { checked } from "../http/api-error"
import { createOnce } from "../http/create-once"
import { findMeeting } from "./view"

// Triggers hold the shared-group rule, the offer's truth and the daily limit.
const insertRequest = statement<MeetingRequest & { receiverId: string }>(
  p => sql`
    with meeting as (
      insert into meetings (id, receiver_id, helper_id, mode, proposed_times, place_or_link, source, query_id)
      values (${p.id}, ${p.receiverId}, ${p.helper_id}, ${p.mode}, ${p.proposed_times}::text[]::timestamptz[],
        nullif(${p.place_or_link}, ''),
        case when ${p.offer_id}::uuid is null then 'direct' else 'query' end::meeting_source,
        (select query_id from offers where id = ${p.offer_id} and user_id = ${p.helper_id}))
      returning thread_id, receiver_id
    )
    insert into messages (thread_id, sender_id, text)
    select thread_id, receiver_id, ${p.message} from meeting`
)

/** One spelling for each instant, to the millisecond, as the API sends it back. */
export function inUtc(time: string): string {
  return new Date(time).toISOString()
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
        proposed_times: times.map(inUtc),
      })
    },
    find: async id => {
      const meetings = await findMeeting(db, receiverId, id)
      return meetings.find(meeting => meeting.receiver.id === receiverId)
    },
  })
}
