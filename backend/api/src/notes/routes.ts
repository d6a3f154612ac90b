import {
  claimSchema,
  contactSchema,
  hideNoteSchema,
  noteInputSchema,
  noteParamsSchema,
  noteSchema,
  pageParamsSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { authorId } from "../auth/sessions"
import { signedIn } from "../auth/signed-in"
import { idParams } from "../http/schemas"
import type { Services } from "../services"
import { requireProfile } from "../users/profiles"
import { userIdIn, userParams } from "../users/user-params"
import { listContacts } from "./contacts"
import { hideNote } from "./hide"
import { claimNote, listWaitingNotes } from "./invitations"
import { sendNote } from "./send"
import { listNotes } from "./view"

const notePage = pageSchema(noteSchema)

export function noteRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Notes")
    .post(
      "/notes",
      ({ viewer, body }) => sendNote(db, authorId(viewer), body),
      {
        body: noteInputSchema,
        response: noteSchema,
        detail: {
          summary: "Thank for a meeting, for a past meeting, or a contact",
        },
      }
    )
    .get(
      "/notes",
      ({ viewer, query }) =>
        listNotes(db, viewer.id, { place: "own", ownerId: viewer.id }, query),
      {
        query: noteParamsSchema,
        response: notePage,
        detail: { summary: "The member's notes, hidden ones included" },
      }
    )
    .get(
      "/users/:id/notes",
      async ({ viewer, params, query }) => {
        const ownerId = userIdIn(params, viewer)
        await requireProfile(db, viewer.id, ownerId)
        return listNotes(db, viewer.id, { place: "profile", ownerId }, query)
      },
      {
        params: userParams,
        query: noteParamsSchema,
        response: notePage,
        detail: { summary: "The notes on a profile" },
      }
    )
    .post(
      "/notes/:id/hide",
      ({ viewer, params, body }) =>
        hideNote(db, viewer.id, params.id, body.hidden),
      {
        params: idParams,
        body: hideNoteSchema,
        response: noteSchema,
        detail: {
          summary: "Hide a sent note from one's own profile, or show it again",
        },
      }
    )
    .get(
      "/contacts",
      ({ viewer, query }) => listContacts(db, viewer.id, query),
      {
        query: pageParamsSchema,
        response: pageSchema(contactSchema),
        detail: { summary: "Contacts whom the member thanked before" },
      }
    )
    .get(
      "/invitations",
      ({ viewer, query }) => listWaitingNotes(db, viewer.id, query),
      {
        query: pageParamsSchema,
        response: notePage,
        detail: { summary: "Notes that wait for the member's addresses" },
      }
    )
    .post(
      "/invitations/claim",
      ({ viewer, body }) => claimNote(db, authorId(viewer), body),
      {
        body: claimSchema,
        response: noteSchema,
        detail: { summary: "Claim a waiting note" },
      }
    )
}
