import type {
  Offer,
  OfferInput,
  Query,
  QueryInput,
} from "@skilled-people/shared"
import { and, eq, sql } from "drizzle-orm"
import { insertInto, select, update } from "../../db/builder"
import type { Connection } from "../../db/database"
import { prepare } from "../../db/prepare"
import { ApiError, found } from "../../http/api-error"
import { createOnce } from "../../http/create-once"
import { offers, queries } from "./tables"
import { findQuery, listOffers } from "./view"

const insertQuery = prepare(
  ({
    id,
    authorId,
    title,
    body,
    tags,
    mode,
  }: QueryInput & { authorId: string }) =>
    insertInto(queries).values({
      id,
      author_id: authorId,
      title,
      body,
      tags,
      mode,
    })
)

const updateToClosed = prepare((p: { authorId: string; id: string }) =>
  update(queries)
    .set({ status: "closed" })
    .where(and(eq(queries.id, p.id), eq(queries.author_id, p.authorId)))
)

const insertOffer = prepare(
  (p: OfferInput & { userId: string; queryId: string }) =>
    insertInto(offers).values({
      id: p.id,
      query_id: p.queryId,
      user_id: p.userId,
      message: sql`nullif(${p.message}, '')`,
    })
)

const selectOfferedQuery = prepare((p: { id: string }) =>
  select({ id: offers.query_id }).from(offers).where(eq(offers.id, p.id))
)

export async function findOwnQuery(
  db: Connection,
  authorId: string,
  id: string
): Promise<Query | undefined> {
  return (await findQuery(db, id)).find(query => query.author.id === authorId)
}

export function postQuery(
  db: Connection,
  authorId: string,
  input: QueryInput
): Promise<Query> {
  return createOnce(input.id, {
    create: id => insertQuery(db, { ...input, id, authorId }),
    find: id => findOwnQuery(db, authorId, id),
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

async function findOfferOn(
  db: Connection,
  userId: string,
  queryId: string,
  id: string
): Promise<Offer | undefined> {
  const offers = await listOffers(db, userId, queryId)
  return offers.find(offer => offer.id === id && offer.user.id === userId)
}

export async function findOwnOffer(
  db: Connection,
  userId: string,
  id: string
): Promise<Offer | undefined> {
  const [query] = await selectOfferedQuery(db, { id })
  return query && findOfferOn(db, userId, query.id, id)
}

export function offerHelp(
  db: Connection,
  userId: string,
  queryId: string,
  input: OfferInput
): Promise<Offer> {
  return createOnce(input.id, {
    create: async id => {
      found(await findQuery(db, queryId), "query")
      await insertOffer(db, { ...input, id, userId, queryId })
    },
    find: id => findOfferOn(db, userId, queryId, id),
  })
}
