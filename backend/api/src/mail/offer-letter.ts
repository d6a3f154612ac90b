import { sql } from "drizzle-orm"
import { statement } from "../db/statement"
import type { Services } from "../services"
import type { Letter, QueuedMail } from "./letter"

type OfferFacts = {
  email: string
  helper_name: string
  query_id: string
  title: string
}

const selectFacts = statement<{ id: string }, OfferFacts>(
  p => sql`
    select author.email, helper.name as helper_name, query_id, title
    from offers
    join queries on queries.id = query_id
    join users helper on helper.id = user_id
    join users author on author.id = author_id and author.email_notifications
    where offers.id = ${p.id}`
)

export async function writeOfferLetter(
  { db }: Services,
  { cause }: QueuedMail
): Promise<Letter | undefined> {
  const [offer] = await selectFacts(db, { id: cause })
  return (
    offer && {
      to: offer.email,
      subject: `${offer.helper_name} offers to help`,
      paragraphs: [
        `${offer.helper_name} answered your query “${offer.title}”.`,
      ],
      link: {
        label: "See the offer and schedule a meeting",
        path: `queries/${offer.query_id}`,
      },
      optional: true,
    }
  )
}
