import type { Device } from "@skilled-people/shared"
import { eq, sql } from "drizzle-orm"
import { insertInto, select } from "../../db/builder"
import { excluded } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { sessions } from "../auth/tables"
import { deviceTokens } from "./tables"

/** A token belongs to the last account that registered it, and ends with that session. */
export const registerDevice = prepare((p: Device & { sessionId: string }) =>
  insertInto(deviceTokens)
    .select(
      select({
        token: sql`${p.token}`,
        user_id: sessions.user_id,
        platform: sql`${p.platform}`,
        session_id: sessions.id,
      })
        .from(sessions)
        .where(eq(sessions.id, p.sessionId))
        .for("key share")
    )
    .onConflictDoUpdate({
      target: deviceTokens.token,
      set: {
        platform: excluded(deviceTokens.platform),
        user_id: excluded(deviceTokens.user_id),
        session_id: excluded(deviceTokens.session_id),
      },
    })
)
