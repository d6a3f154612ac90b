import { POINTS } from "@skilled-people/shared"
import { addMeeting, NOTICE_MS, pickParty } from "./meetings"
import { DAY_MS, instant, type Moment } from "./moment"
import { makeName, type Member } from "./network"
import { THANKS } from "./words"

/** A note with its meeting, or now and then one to someone who has not joined. */
export function addNote(moment: Moment, messageCount?: number): void {
  const { at, add, random } = moment
  const party = pickParty(moment)
  const { receiver: sender, helper } = party
  const id = random.id()
  const meeting =
    !messageCount && random.chance(0.02)
      ? undefined
      : addMeeting(
          { ...moment, at: at - NOTICE_MS - DAY_MS },
          { ...party, status: "done", noteId: id, messageCount }
        )
  const email = `guest-${id.slice(0, 13)}@made-up.example`
  const isSelfReported = !meeting || meeting.source === "past"

  add("notes", {
    id,
    meeting_id: meeting?.id ?? null,
    sender_id: sender.id,
    receiver_id: meeting ? helper.id : null,
    invitee_email: meeting ? null : email,
    invitee_name: meeting ? null : makeName(random),
    text: random.some(THANKS, 1 + random.below(4), 2).join(" "),
    met_on: isSelfReported ? instant(at - DAY_MS).slice(0, 10) : null,
    hidden_by_sender: random.chance(0.03),
    self_reported: isSelfReported,
    created_at: instant(at),
  })
  for (const skill of random.some(helper.skills, random.below(4, 1.5), 2)) {
    add("endorsements", { note_id: id, tag: skill.tag })
    if (meeting) skill.endorse_count++
  }
  award(moment, id, sender, "sent")
  if (meeting) award(moment, id, helper, "received")
  else add("invitations", { note_id: id, email })
}

function award(
  { add, random }: Moment,
  noteId: string,
  member: Member,
  reason: keyof typeof POINTS
): void {
  member.points += POINTS[reason]
  add("point_events", {
    id: random.id(),
    user_id: member.id,
    note_id: noteId,
    amount: POINTS[reason],
    reason,
  })
}
