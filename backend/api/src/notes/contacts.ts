import type { Contact, Page, PageParams } from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import * as z from "zod"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { type Order, readPage, type Slice, textKey } from "../http/paging"

const byAddress: Order<Contact, { email: string }> = {
  key: z.object({ email: textKey }),
  start: { email: "" },
  keyOf: contact => ({ email: contact.invitee_email }),
}

const selectContacts = statement<
  Slice<{ email: string }> & { senderId: string },
  Contact
>(
  p => sql`
    select distinct on (invitee_email) invitee_email, coalesce(invitee_name, invitee_email) as invitee_name
    from notes where sender_id = ${p.senderId} and invitee_email > ${p.email}
    order by invitee_email, created_at desc limit ${p.limit}`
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
