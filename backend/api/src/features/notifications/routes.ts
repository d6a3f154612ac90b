import { NOTIFICATION_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { queueSignedOutWrite } from "../../http/write-queue"
import { registerDevice } from "./devices"
import { unsubscribe } from "./unsubscribe"

export const notificationRouter: Router<typeof NOTIFICATION_ROUTES> = {
  tag: "Members",
  handlers: {
    "POST /app/unsubscribe": async ({ db }, { query }) => {
      await queueSignedOutWrite(query.token, () => unsubscribe(db, query))
      return {}
    },
    "POST /devices": async ({ db }, { viewer, body }) => {
      await registerDevice(db, { ...body, sessionId: viewer.sessionId })
      return {}
    },
  },
}
