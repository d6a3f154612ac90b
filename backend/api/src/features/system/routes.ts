import { SYSTEM_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"

export const systemRouter: Router<typeof SYSTEM_ROUTES> = {
  tag: "Server",
  handlers: {
    "GET /health": async ({ db }) => {
      await db.query("select", [])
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
