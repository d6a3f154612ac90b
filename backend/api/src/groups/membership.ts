import type { Group } from "@skilled-people/shared"
import { sql, type SQL } from "drizzle-orm"
import { limitGuesses } from "../auth/attempts"
import type { Connection, Database } from "../db/database"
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

const matchDomain = statement<Membership, object>(
  p => sql`select where domain_admits(${p.groupId}, ${p.userId})`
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
  db: Database,
  userId: string,
  groupId: string,
  code?: string | null
): Promise<Group> {
  const group = await readGroup(db, userId, groupId)
  if (group.joined) return group

  const membership = { userId, groupId }
  await requireNotRemoved(db, membership)
  const [byDomain] = await matchDomain(db, membership)
  if (byDomain) await joinByDomain(db, membership, group)
  else if (code) await joinByCode(db, membership, code)
  else throw cannotJoin(group)
  return readGroup(db, userId, groupId)
}

function joinByDomain(
  db: Database,
  membership: Membership,
  group: Group
): Promise<void> {
  return db.transaction(async tx => {
    // The insert locks the group, so the second of two aliases that join together sees the first.
    await insertMembership(tx, membership)
    const [stillAdmitted] = await matchDomain(tx, membership)
    if (!stillAdmitted) throw cannotJoin(group)
  })
}

async function joinByCode(
  db: Connection,
  membership: Membership,
  code: string
): Promise<void> {
  const { userId, groupId } = membership
  const right = await limitGuesses(
    db,
    "wrong_codes",
    { subject: userId },
    async () => (await matchCode(db, { groupId, code })).length > 0
  )
  if (!right) {
    throw new ApiError("cannot_join", "That code does not open this group.", {
      field: "invite_code",
    })
  }
  await insertMembership(db, membership)
}

export async function leaveGroup(
  db: Connection,
  userId: string,
  groupId: string
): Promise<Group> {
  await deleteMembership(db, { userId, groupId })
  return readGroup(db, userId, groupId)
}

function cannotJoin({ email_domain, has_code }: Group): ApiError {
  const ways = [
    email_domain &&
      `a confirmed address on ${email_domain} whose mailbox no other member uses`,
    has_code && "an invite code",
  ].filter(Boolean)
  return new ApiError(
    "cannot_join",
    ways.length > 0
      ? `Joining needs ${ways.join(", or ")}.`
      : "This group takes no new members."
  )
}
