import { and, eq } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { select } from "../../db/builder"
import { prepare } from "../../db/prepare"
import type { Letter, Occasion } from "../../mail/letter"
import type { Services } from "../../services"
import { users } from "../users/tables"
import { offers, queries } from "./tables"

const helper = alias(users, "helper")

const selectFacts = prepare((p: { id: string }) =>
  select({
    email: users.email,
    helper_name: helper.name,
    query_id: offers.query_id,
    title: queries.title,
  })
    .from(offers)
    .innerJoin(queries, eq(queries.id, offers.query_id))
    .innerJoin(helper, eq(helper.id, offers.user_id))
    .innerJoin(users, eq(users.id, queries.author_id))
    .where(
      and(
        eq(offers.id, p.id),
        eq(queries.status, "open"),
        users.email_notifications
      )
    )
)

export async function writeOfferLetter(
  { db }: Services,
  { cause }: Occasion
): Promise<Letter | undefined> {
  const [offer] = await selectFacts(db, { id: cause })
  if (!offer?.email) return undefined
  return {
    to: offer.email,
    subject: `${offer.helper_name} offers to help`,
    paragraphs: [`${offer.helper_name} answered your query “${offer.title}”.`],
    link: {
      label: "See the offer and schedule a meeting",
      path: `queries/${offer.query_id}`,
    },
    optional: true,
  }
}
