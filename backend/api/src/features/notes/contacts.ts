import type { Contact, Page, PageParams } from "@skilled-people/shared"
import { and, eq, gt, sql } from "drizzle-orm"
import * as z from "zod"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { type Order, readPage, type Slice, textKey } from "../../http/paging"
import { notes } from "./tables"

const byAddress: Order<Contact, { email: string }> = {
  key: z.object({ email: textKey }),
  start: { email: "" },
  keyOf: contact => ({ email: contact.invitee_email }),
}

const selectContacts = prepare(
  (p: Slice<{ email: string }> & { senderId: string }) =>
    select({
      invitee_email: sql<string>`${notes.invitee_email}`,
      invitee_name: sql<string>`coalesce(
      (array_agg(${notes.invitee_name} order by ${notes.created_at} desc))[1], ${notes.invitee_email})`,
    })
      .from(notes)
      .where(
        and(eq(notes.sender_id, p.senderId), gt(notes.invitee_email, p.email))
      )
      .groupBy(notes.invitee_email)
      .orderBy(notes.invitee_email)
      .limit(p.limit)
)

/** The people whom a member thanked by address, under the name last given. */
export function listContacts(
  db: Connection,
  senderId: string,
  params: PageParams
): Promise<Page<Contact>> {
  return readPage(params, byAddress, slice =>
    selectContacts(db, { ...slice, senderId })
  )
}
