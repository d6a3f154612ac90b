import type { Connection } from "./database"

// What the triggers keep true, each as a statement that finds a row where it is not.
const INVARIANTS = {
  "a member's points are the sum of their point events": `
    select from users
    left join (select user_id, sum(amount) as total from point_events group by user_id) earned
      on user_id = users.id
    where points <> coalesce(total, 0)`,
  "search ranks members by their points": `
    select from search_entries join users on id = user_id where search_entries.points <> users.points`,
  "a skill's count is the number of its endorsements": `
    select from skills
    left join (
      select receiver_id as user_id, tag, count(*) as total
      from endorsements join notes on notes.id = note_id group by 1, 2
    ) endorsed using (user_id, tag)
    where endorse_count <> coalesce(total, 0)`,
  "a group's count is the number of its members": `
    select from groups
    left join (select group_id, count(*) as total from memberships group by group_id) joined
      on group_id = groups.id
    where member_count <> coalesce(total, 0)`,
  "a thread's count covers its messages": `
    select from messages join meetings using (thread_id) where seq > message_count`,
}

export async function findBrokenInvariants(
  connection: Connection
): Promise<string[]> {
  const broken: string[] = []
  for (const [invariant, statement] of Object.entries(INVARIANTS)) {
    const rows = await connection.query(`${statement} limit 1`, [])
    if (rows.length > 0) broken.push(invariant)
  }
  return broken
}
