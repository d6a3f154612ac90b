import { expect, test } from "vitest"
import { scratchDatabase } from "../../../test/scratch"
import { makeHistory } from "./history"
import { seed } from "./seed"

test("fills an empty database with a varied network, and only an empty one", async () => {
  const db = await scratchDatabase()
  await seed(db, 200)
  await expect(seed(db, 10)).rejects.toThrow("not empty")

  const [found] = await db.query(
    `select (select count(*) from users) as members,
       (select count(*) from notes) as notes,
       (select count(*) from search_entries) as searchable,
       (select count(distinct status) from meetings) as statuses,
       (select count(distinct source) from meetings) as sources,
       (select max(message_count) from meetings) as longest_thread,
       (select max(points) > 5 * avg(points) from users) as has_popular_helper,
       (select bool_or(has_unspaced_script(name)) from users) as has_cjk_name,
       (select count(*) from mail_queue) as mails,
       (select count(*) from meetings
        where (source = 'direct' and not share_group(receiver_id, helper_id))
          or (status = 'done' and scheduled_at > now())) as broken_meetings`,
    []
  )
  expect(found).toEqual({
    members: 200,
    notes: 1000,
    searchable: 200,
    statuses: 5,
    sources: 4,
    longest_thread: 1000,
    has_popular_helper: true,
    has_cjk_name: true,
    mails: 0,
    broken_meetings: 0,
  })
})

test("makes the same rows each time", () => {
  const now = Date.now()
  expect([...makeHistory(20, now)]).toEqual([...makeHistory(20, now)])
})
