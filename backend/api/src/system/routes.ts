import { configSchema } from "@skilled-people/shared"
import { type AnyElysia, Elysia } from "elysia"
import * as z from "zod"
import type { Services } from "../services"

export function systemRoutes({ db, settings, standIn }: Services): AnyElysia {
  return new Elysia({ detail: { tags: ["Server"] } })
    .get(
      "/health",
      async () => {
        await db.query("select", [])
        return { status: "ok" as const }
      },
      {
        response: z.object({ status: z.literal("ok") }),
        detail: { summary: "Answers once the database does" },
      }
    )
    .get(
      "/config",
      () => ({
        operator_email: settings.operatorEmail ?? null,
        sends_mail: Boolean(settings.smtpUrl),
        stand_in: Boolean(standIn),
        sample_people: standIn?.people,
      }),
      {
        response: configSchema,
        detail: { summary: "What the app needs to know of this server" },
      }
    )
}
