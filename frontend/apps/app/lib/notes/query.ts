import type { Contact, Note, NoteParams } from "@skilled-people/shared"
import { call } from "@/lib/api/client"
import { listOptions, type ListOptions } from "@/lib/cache/options"
import { useList, type List } from "@/lib/cache/read"

export type NoteBox = NoteParams["box"]

export const CONTACT_DRAFT = "contact"

/** `whom` is the id of a meeting or a member, or a contact's address. */
export function noteDraftKey(whom: string): string {
  return `note ${whom}`
}

export function profileNotesOptions(
  userId: string,
  box: NoteBox
): ListOptions<Note> {
  return listOptions("GET /users/:id/notes", {
    params: { id: userId },
    query: { box },
  })
}

export function useProfileNotes(userId: string, box: NoteBox): List<Note> {
  return useList(profileNotesOptions(userId, box))
}

/** Unlike a profile's, these include the hidden ones. */
export function useOwnNotes(box: NoteBox): List<Note> {
  return useList(listOptions("GET /notes", { query: { box } }))
}

export function useWaitingNotes(): List<Note> {
  return useList(listOptions("GET /invitations", { query: {} }))
}

export function useContacts(): List<Contact> {
  return useList(listOptions("GET /contacts", { query: {} }))
}

export async function hasWaitingNotes(): Promise<boolean> {
  const { items } = await call("GET /invitations", { query: {} })
  return items.length > 0
}
