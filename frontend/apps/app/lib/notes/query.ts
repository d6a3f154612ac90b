import { useIsFocused } from "@react-navigation/native"
import type {
  Contact,
  Note,
  NoteCheck,
  NoteCheckParams,
  NoteParams,
} from "@skilled-people/shared"
import { useQuery } from "@tanstack/react-query"
import { call } from "@/lib/api/client"
import {
  detailOptions,
  listOptions,
  type ListOptions,
} from "@/lib/cache/options"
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

/** What speaks against a past-meeting or contact note, as far as is known. */
export function useNoteCheck(query: NoteCheckParams): NoteCheck {
  const { data, isSuccess, isFetchedAfterMount } = useQuery({
    ...detailOptions("GET /notes/check", { query }),
    enabled: useIsFocused(),
  })
  return {
    waiting_meeting: data?.waiting_meeting ?? null,
    // A cached limit may have run out.
    refusal: isSuccess && isFetchedAfterMount ? data.refusal : null,
  }
}

/** Says whether the note was still waiting, since a link may be opened again. */
export async function claimByLink(token: string): Promise<boolean> {
  const { items } = await call("GET /invitations", { query: {} })
  const { id } = await call("POST /invitations/claim", { body: { token } })
  return items.some(note => note.id === id)
}

export async function hasWaitingNotes(): Promise<boolean> {
  const { items } = await call("GET /invitations", { query: {} })
  return items.length > 0
}
