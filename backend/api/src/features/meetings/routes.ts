import { INTRO_ROUTES, MEETING_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { authorId } from "../auth/sessions"
import { acceptMeeting, changeMeeting, endMeeting } from "./changes"
import { introduce, listIntros } from "./intros"
import { listMeetings } from "./list"
import { markRead } from "./unread"
import { readMeeting } from "./view"

export const meetingRouter: Router<typeof MEETING_ROUTES> = {
  tag: "Meetings",
  handlers: {
    "GET /meetings": {
      withToken: ({ db }, { token, query }) => listMeetings(db, token, query),
    },
    "GET /meetings/:id": ({ db }, { viewer, params }) =>
      readMeeting(db, viewer.id, params.id),
    "PATCH /meetings/:id": ({ db }, { viewer, params, body }) =>
      changeMeeting(db, viewer.id, params.id, body),
    "POST /meetings/:id/accept": ({ db }, { viewer, params, body }) =>
      acceptMeeting(db, viewer.id, params.id, body.time),
    "POST /meetings/:id/decline": ({ db }, { viewer, params }) =>
      endMeeting(db, viewer.id, params.id, "declined"),
    "POST /meetings/:id/cancel": ({ db }, { viewer, params }) =>
      endMeeting(db, viewer.id, params.id, "cancelled"),
    "POST /meetings/:id/done": ({ db }, { viewer, params }) =>
      endMeeting(db, viewer.id, params.id, "done"),
    "POST /meetings/:id/read": async ({ db }, { viewer, params, query }) => {
      await markRead(db, viewer.id, params.id, query.seq)
      return readMeeting(db, viewer.id, params.id)
    },
  },
}

export const introRouter: Router<typeof INTRO_ROUTES> = {
  tag: "Introductions",
  handlers: {
    "POST /intros": ({ db }, { viewer, body }) =>
      introduce(db, authorId(viewer), body),
    "GET /intros": ({ db }, { viewer, query }) =>
      listIntros(db, viewer.id, query),
  },
}
