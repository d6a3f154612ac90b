import { POINTS } from "@skilled-people/shared"
import { and, eq, exists, isNotNull, or, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import { prepare } from "../../db/prepare"
import {
  displayName,
  type Letter,
  type Occasion,
  quote,
} from "../../mail/letter"
import type { Services } from "../../services"
import { groupIdsOf } from "../groups/lookup"
import { ownerOf } from "../users/lookup"
import { users } from "../users/tables"
import { mintInvitationToken } from "./invitations"
import { notes } from "./tables"

const sender = alias(users, "sender")

// An invitation may go to a member's further address; their mail setting holds there too,
// and a note that they could not claim is not offered.
const selectFacts = prepare((p: { id: string }) =>
  select({
    email: sql<string>`coalesce(${notes.invitee_email}, ${users.email})`,
    sender_name: sender.name,
    text: notes.text,
    isFromGroup: sql<boolean>`${exists(groupIdsOf(notes.sender_id))}`,
  })
    .from(notes)
    .innerJoin(sender, eq(sender.id, notes.sender_id))
    .leftJoin(
      users,
      eq(
        users.id,
        sql`coalesce(${notes.receiver_id}, ${ownerOf(notes.invitee_email)})`
      )
    )
    .where(
      and(
        eq(notes.id, p.id),
        sql`${users.email_notifications} is not false`,
        or(isNotNull(notes.receiver_id), sql`may_claim(${notes}, ${users.id})`)
      )
    )
)

export async function writeNoteLetter(
  { db }: Services,
  { cause }: Occasion,
  kind: "note" | "invitation"
): Promise<Letter | undefined> {
  const [note] = await selectFacts(db, { id: cause })
  if (!note) return undefined

  const name = displayName(note.sender_name)
  const opening = [`${name} wrote you a thank-you note:`, quote(note.text)]
  const letter = { to: note.email, optional: true }

  if (kind === "note") {
    return {
      ...letter,
      subject: `${name} thanked you`,
      paragraphs: [...opening, `It earned you ${POINTS.received} points.`],
      link: { label: "See your notes", path: "notes" },
    }
  }
  return {
    ...letter,
    subject: "Someone thanked you on Skilled People",
    paragraphs: [
      // Anyone can sign up, so only a group's member may put words into a stranger's inbox.
      ...(note.isFromGroup ? opening : ["Someone wrote you a thank-you note."]),
      `On Skilled People, people of one company or school help each other for free. Claim the note with this address to put it on your profile, with ${POINTS.received} points.`,
    ],
    link: {
      label: "Claim your note",
      path: `invitation?token=${await mintInvitationToken(db, cause)}`,
    },
  }
}
