import type { Group } from "@skilled-people/shared"
import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { deleteFrom, insertInto, select } from "../../db/builder"
import type { Connection, Database } from "../../db/database"
import { prepare } from "../../db/prepare"
import { ApiError } from "../../http/api-error"
import { type Limit, limitGuesses } from "../limits/attempts"
import { lockedUserId } from "../users/lookup"
import { groups, memberships } from "./tables"
import { readGroup } from "./view"

type Membership = { userId: string; groupId: string }

const WRONG_CODES: Limit = {
  scope: "wrong_codes",
  minutes: 15,
  fromAll: 10,
  reason: "Too many wrong codes.",
}

/** People retype a code in any case, and with or without its spaces and dashes. */
function bareCode(code: string | SQLWrapper): SQL {
  return sql`nullif(translate(fold(${code}), ' -', ''), '')`
}

const matchCode = prepare((p: { groupId: string; code: string }) =>
  select({ id: groups.id })
    .from(groups)
    .where(
      and(
        eq(groups.id, p.groupId),
        eq(bareCode(groups.invite_code), bareCode(p.code))
      )
    )
)

const matchDomain = prepare((p: Membership) =>
  select({ id: groups.id })
    .from(groups)
    .where(
      and(
        eq(groups.id, p.groupId),
        sql`domain_admits(${groups.id}, ${p.userId})`
      )
    )
)

const requireNotRemoved = prepare(
  (p: Membership) => sql`select require_not_removed(${p.groupId}, ${p.userId})`
)

const insertMembership = prepare((p: Membership) =>
  insertInto(memberships)
    .values({ user_id: p.userId, group_id: p.groupId })
    .onConflictDoNothing()
)

const deleteMembership = prepare((p: Membership) =>
  deleteFrom(memberships).where(
    and(
      eq(memberships.group_id, p.groupId),
      eq(memberships.user_id, lockedUserId(p.userId))
    )
  )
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
    WRONG_CODES,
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
