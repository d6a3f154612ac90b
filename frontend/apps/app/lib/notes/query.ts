import type {
  Claim,
  Contact,
  Note,
  NoteInput,
  NoteParams,
  Page,
} from "@skilled-people/shared"
import { get, post, route } from "@/lib/api/client"
import { listOptions, useList, type List } from "@/lib/cache/read"

export type NoteBox = NoteParams["box"]

export const CONTACT_DRAFT = "contact"

/** `whom` is the id of a meeting or a member, or a contact's address. */
export function noteDraftKey(whom: string): string {
  return `note ${whom}`
}

export function profileNotesOptions(
  userId: string,
  box: NoteBox
): ReturnType<typeof listOptions<Note>> {
  return listOptions("notes", route`/users/${userId}/notes`, { box })
}

export function useProfileNotes(userId: string, box: NoteBox): List<Note> {
  return useList(profileNotesOptions(userId, box))
}

/** Unlike a profile's, these include the hidden ones. */
export function useOwnNotes(box: NoteBox): List<Note> {
  return useList(listOptions<Note>("notes", "/notes", { box }))
}

export function useWaitingNotes(): List<Note> {
  return useList(listOptions<Note>("notes", "/invitations"))
}

export function useContacts(): List<Contact> {
  return useList(listOptions<Contact>("contacts", "/contacts"))
}

export function sendNote(note: NoteInput): Promise<Note> {
  return post("/notes", note)
}

export function hideNote(id: string, hidden: boolean): Promise<Note> {
  return post(route`/notes/${id}/hide`, { hidden })
}

export async function hasWaitingNotes(): Promise<boolean> {
  const { items } = await get<Page<Note>>("/invitations")
  return items.length > 0
}

export function claimNote(claim: Claim): Promise<Note> {
  return post("/invitations/claim", claim)
}
