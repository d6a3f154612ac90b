import { POINTS } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import { statement } from "../db/statement"
import { mintInvitationToken } from "../notes/invitations"
import type { Services } from "../services"
import { displayName, type Letter, type QueuedMail } from "./letter"

type NoteFacts = {
  email: string
  sender_name: string
  text: string
  has_account: boolean
}

// An invitation may go to a member's further address; their mail setting holds there too,
// and a note that they could not claim is not offered.
const selectFacts = statement<{ id: string }, NoteFacts>(
  p => sql`
    select coalesce(invitee_email, reader.email) as email, sender.name as sender_name, text,
      reader.id is not null as has_account
    from notes
    join users sender on sender.id = sender_id
    left join users reader on reader.id = coalesce(receiver_id, (select user_id from addresses where email = invitee_email))
    where notes.id = ${p.id} and reader.email_notifications is not false
      and (receiver_id is not null or not repeats_thanks(notes, reader.id))`
)

export async function writeNoteLetter(
  { db }: Services,
  { kind, cause }: QueuedMail
): Promise<Letter | undefined> {
  const [note] = await selectFacts(db, { id: cause })
  if (!note) return undefined

  const sender = displayName(note.sender_name)
  // Quoted line by line, so that the note cannot pass for our own words.
  const opening = [
    `${sender} wrote you a thank-you note:`,
    note.text.replace(/^/gm, "> "),
  ]
  const letter = {
    to: note.email,
    subject: `${sender} thanked you`,
    optional: note.has_account,
  }

  if (kind === "note") {
    return {
      ...letter,
      paragraphs: [...opening, `It earned you ${POINTS.received} points.`],
      link: { label: "See your notes", path: "notes" },
    }
  }
  return {
    ...letter,
    paragraphs: [
      ...opening,
      `On Skilled People, people of one company or school help each other for free. Claim the note with this address to put it on your profile, with ${POINTS.received} points.`,
    ],
    link: {
      label: "Claim your note",
      path: `invitation?token=${await mintInvitationToken(db, cause)}`,
    },
  }
}
