import { SYSTEM_ROUTES } from "@skilled-people/shared"
import { UnavailableError } from "../../db/failure"
import type { Router } from "../../http/router"

const IF_READ_ONLY =
  "select where current_setting('transaction_read_only')::boolean"

export const systemRouter: Router<typeof SYSTEM_ROUTES> = {
  tag: "Server",
  handlers: {
    "GET /health": async ({ db }) => {
      const [isReadOnly] = await db.query(IF_READ_ONLY, [])
      if (isReadOnly) throw new UnavailableError("The database is read-only.")
      return { status: "ok" }
    },
    "GET /config": async ({ settings, standIn }) => ({
      operator_email: settings.operatorEmail ?? null,
      sends_mail: Boolean(settings.smtpUrl),
      stand_in: Boolean(standIn),
      sample_people: standIn?.people,
    }),
  },
}
