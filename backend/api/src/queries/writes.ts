import type {
  Offer,
  OfferInput,
  Query,
  QueryInput,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { statement } from "../db/statement"
import { ApiError, found } from "../http/api-error"
import { createOnce } from "../http/create-once"
import { findQuery, listOffers } from "./view"

const insertQuery = statement<QueryInput & { authorId: string }>(
  p => sql`
    insert into queries (id, author_id, title, body, tags, mode)
    values (${p.id}, ${p.authorId}, ${p.title}, ${p.body}, ${p.tags}::text[], ${p.mode})`
)

const updateToClosed = statement<{ authorId: string; id: string }>(
  p =>
    sql`update queries set status = 'closed' where id = ${p.id} and author_id = ${p.authorId}`
)

const insertOffer = statement<
  OfferInput & { userId: string; queryId: string },
  object
>(
  p => sql`
    insert into offers (id, query_id, user_id, message)
    select ${p.id}::uuid, id, ${p.userId}::uuid, nullif(${p.message}, '') from queries where id = ${p.queryId}
    returning true`
)

export function postQuery(
  db: Connection,
  authorId: string,
  input: QueryInput
): Promise<Query> {
  return createOnce(input.id, {
    create: id => insertQuery(db, { ...input, id, authorId }),
    find: async id =>
      (await findQuery(db, id)).find(query => query.author.id === authorId),
  })
}

export async function closeQuery(
  db: Connection,
  authorId: string,
  id: string
): Promise<Query> {
  await updateToClosed(db, { authorId, id })
  const query = found(await findQuery(db, id), "query")
  if (query.author.id !== authorId)
    throw new ApiError("forbidden", "Only its author can close a query.")
  return query
}

export function offerHelp(
  db: Connection,
  userId: string,
  queryId: string,
  input: OfferInput
): Promise<Offer> {
  return createOnce(input.id, {
    create: async id =>
      found(await insertOffer(db, { ...input, id, userId, queryId }), "query"),
    find: async id => {
      const offers = await listOffers(db, userId, queryId)
      return offers.find(offer => offer.id === id && offer.user.id === userId)
    },
  })
}
