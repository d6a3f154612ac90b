import {
  acceptSchema,
  meetingChangeSchema,
  meetingDetailSchema,
  meetingParamsSchema,
  meetingRequestSchema,
  meetingSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { authorId } from "../auth/sessions"
import { signedIn, withToken } from "../auth/signed-in"
import { idParams } from "../http/schemas"
import type { Services } from "../services"
import { acceptMeeting, changeMeeting, endMeeting } from "./changes"
import { listMeetings } from "./list"
import { requestMeeting } from "./request"
import { markRead } from "./unread"
import { readMeeting } from "./view"

const oneMeeting = { params: idParams, response: meetingDetailSchema }

export function meetingListRoutes({ db }: Services): AnyElysia {
  return withToken("Meetings").get(
    "/meetings",
    ({ token, query }) => listMeetings(db, token, query),
    {
      query: meetingParamsSchema,
      response: pageSchema(meetingSchema),
      detail: { summary: "Meetings, those that wait for the member first" },
    }
  )
}

export function meetingRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Meetings")
    .post(
      "/meetings",
      ({ viewer, body }) => requestMeeting(db, authorId(viewer), body),
      {
        body: meetingRequestSchema,
        response: meetingDetailSchema,
        detail: { summary: "Request a meeting" },
      }
    )
    .get(
      "/meetings/:id",
      ({ viewer, params }) => readMeeting(db, viewer.id, params.id),
      {
        ...oneMeeting,
        detail: { summary: "One meeting" },
      }
    )
    .patch(
      "/meetings/:id",
      ({ viewer, params, body }) =>
        changeMeeting(db, viewer.id, params.id, body),
      {
        ...oneMeeting,
        body: meetingChangeSchema,
        detail: { summary: "Replace the times, or change the mode or place" },
      }
    )
    .post(
      "/meetings/:id/accept",
      ({ viewer, params, body }) =>
        acceptMeeting(db, viewer.id, params.id, body.time),
      {
        ...oneMeeting,
        body: acceptSchema,
        detail: { summary: "Accept one of the proposed times" },
      }
    )
    .post(
      "/meetings/:id/decline",
      ({ viewer, params }) => endMeeting(db, viewer.id, params.id, "declined"),
      {
        ...oneMeeting,
        detail: { summary: "Decline a request" },
      }
    )
    .post(
      "/meetings/:id/cancel",
      ({ viewer, params }) => endMeeting(db, viewer.id, params.id, "cancelled"),
      {
        ...oneMeeting,
        detail: { summary: "Cancel a request or a meeting" },
      }
    )
    .post(
      "/meetings/:id/done",
      ({ viewer, params }) => endMeeting(db, viewer.id, params.id, "done"),
      {
        ...oneMeeting,
        detail: { summary: "Mark a meeting done, once its time has passed" },
      }
    )
    .post(
      "/meetings/:id/read",
      async ({ viewer, params }) => {
        await markRead(db, viewer.id, params.id)
        return readMeeting(db, viewer.id, params.id)
      },
      { ...oneMeeting, detail: { summary: "Mark a meeting's news as seen" } }
    )
}
