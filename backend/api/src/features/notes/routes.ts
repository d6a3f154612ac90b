import { NOTE_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { authorId } from "../auth/sessions"
import { requireProfile, userIdIn } from "../profiles/view"
import { checkNote } from "./check"
import { listContacts } from "./contacts"
import { hideNote } from "./hide"
import { claimNote, listWaitingNotes } from "./invitations"
import { sendNote } from "./send"
import { listNotes } from "./view"

export const noteRouter: Router<typeof NOTE_ROUTES> = {
  tag: "Notes",
  handlers: {
    "POST /notes": ({ db }, { viewer, body }) =>
      sendNote(db, authorId(viewer), body),
    "GET /notes": ({ db }, { viewer, query }) =>
      listNotes(db, viewer.id, { place: "own", ownerId: viewer.id }, query),
    "GET /notes/check": ({ db }, { viewer, query }) =>
      checkNote(db, viewer.id, query),
    "GET /users/:id/notes": async ({ db }, { viewer, params, query }) => {
      const ownerId = userIdIn(params, viewer)
      await requireProfile(db, viewer.id, ownerId)
      return listNotes(db, viewer.id, { place: "profile", ownerId }, query)
    },
    "POST /notes/:id/hide": ({ db }, { viewer, params, body }) =>
      hideNote(db, viewer.id, params.id, body.hidden),
    "GET /contacts": ({ db }, { viewer, query }) =>
      listContacts(db, viewer.id, query),
    "GET /invitations": ({ db }, { viewer, query }) =>
      listWaitingNotes(db, viewer.id, query),
    "POST /invitations/claim": ({ db }, { viewer, body }) =>
      claimNote(db, authorId(viewer), body),
  },
}
