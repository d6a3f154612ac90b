import type { Group } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import { limitGuesses } from "../auth/attempts"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError } from "../http/api-error"
import { readGroup } from "./groups"

type Membership = { userId: string; groupId: string }

/** People retype a code in any case, and with or without its spaces and dashes. */
function bareCode(code: SQL): SQL {
  return sql`nullif(translate(fold(${code}), ' -', ''), '')`
}

const matchCode = statement<{ groupId: string; code: string }, object>(
  p => sql`
    select from groups
    where id = ${p.groupId} and ${bareCode(sql`invite_code`)} = ${bareCode(sql`${p.code}`)}`
)

const requireNotRemoved = statement<Membership>(
  p => sql`select require_not_removed(${p.groupId}, ${p.userId})`
)

const insertMembership = statement<Membership>(
  p =>
    sql`insert into memberships (user_id, group_id) values (${p.userId}, ${p.groupId}) on conflict do nothing`
)

// The user's lock comes first, as in every other write.
const deleteMembership = statement<Membership>(
  p => sql`
    delete from memberships
    where group_id = ${p.groupId} and user_id = (select id from users where id = ${p.userId} for no key update)`
)

export async function joinGroup(
  db: Connection,
  userId: string,
  groupId: string,
  code?: string | null
): Promise<Group> {
  const group = await readGroup(db, userId, groupId)
  if (group.joined) return group

  if (!group.can_join) {
    await requireNotRemoved(db, { userId, groupId })
    if (!code) throw new ApiError("cannot_join", waysIn(group))
    const right = await limitGuesses(
      db,
      "wrong_codes",
      { subject: userId },
      async () => {
        const matches = await matchCode(db, { groupId, code })
        return matches.length > 0
      }
    )
    if (!right) {
      throw new ApiError("cannot_join", "That code does not open this group.", {
        field: "invite_code",
      })
    }
  }
  await insertMembership(db, { userId, groupId })
  return readGroup(db, userId, groupId)
}

export async function leaveGroup(
  db: Connection,
  userId: string,
  groupId: string
): Promise<Group> {
  await deleteMembership(db, { userId, groupId })
  return readGroup(db, userId, groupId)
}

function waysIn({ email_domain, has_code }: Group): string {
  const ways = [
    email_domain && `a confirmed address on ${email_domain}`,
    has_code && "an invite code",
  ].filter(Boolean)
  return ways.length > 0
    ? `Joining needs ${ways.join(" or ")}.`
    : "This group takes no new members."
}
