import { type Device, deviceSchema } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { AnyElysia } from "elysia"
import { signedIn } from "../auth/signed-in"
import { statement } from "../db/statement"
import { nothing } from "../http/schemas"
import type { Services } from "../services"

// A token belongs to the last account that registered it, and ends with that session.
const registerDevice = statement<Device & { sessionId: string }>(
  p => sql`
    insert into device_tokens (token, platform, user_id, session_id)
    select ${p.token}, ${p.platform}, user_id, id from sessions where id = ${p.sessionId} for key share
    on conflict (token) do update set
      platform = excluded.platform, user_id = excluded.user_id, session_id = excluded.session_id`
)

export function deviceRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Members").post(
    "/devices",
    async ({ viewer, body }) => {
      await registerDevice(db, { ...body, sessionId: viewer.sessionId })
      return {}
    },
    {
      body: deviceSchema,
      response: nothing,
      detail: { summary: "Register this device's push token" },
    }
  )
}
