import type {
  Offer,
  Page,
  PageParams,
  Query,
  QueryDetail,
} from "@skilled-people/shared"
import { eq, sql } from "drizzle-orm"
import { select } from "../../db/builder"
import type { Connection } from "../../db/database"
import {
  countOf,
  type Fields,
  iso,
  jsonObject,
  onlyIf,
} from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { found } from "../../http/api-error"
import {
  byNewest,
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../../http/paging"
import { person } from "../users/person"
import { offers, queries } from "./tables"

export const QUERY_FIELDS: Fields<Query> = {
  id: queries.id,
  author: person(queries.author_id),
  title: queries.title,
  body: queries.body,
  tags: queries.tags,
  mode: queries.mode,
  status: queries.status,
  offer_count: countOf(offers, eq(offers.query_id, queries.id)),
  created_at: iso(queries.created_at),
}

const selectOwn = prepare((p: Slice<TimeKey> & { viewerId: string }) =>
  select(QUERY_FIELDS)
    .from(newestRows(queries, p, eq(queries.author_id, p.viewerId)))
    .orderBy(...byNewest(queries))
)

const selectQuery = prepare((p: { id: string }) =>
  select(QUERY_FIELDS).from(queries).where(eq(queries.id, p.id))
)

const selectOffers = prepare((p: { viewerId: string; id: string }) =>
  select({
    id: offers.id,
    user: person(offers.user_id),
    created_at: iso(offers.created_at),
    for_the_two: onlyIf(
      sql`${p.viewerId}::uuid in (${offers.user_id}, ${queries.author_id})`,
      jsonObject({
        message: offers.message,
        meeting_id: sql<
          string | null
        >`meeting_for_offer(${queries.id}, ${offers.user_id})`,
      })
    ),
  })
    .from(offers)
    .innerJoin(queries, eq(queries.id, offers.query_id))
    .where(eq(offers.query_id, p.id))
    .orderBy(offers.created_at, offers.id)
)

export function listOwnQueries(
  db: Connection,
  viewerId: string,
  params: PageParams
): Promise<Page<Query>> {
  return readPage(params, newestFirst, slice =>
    selectOwn(db, { ...slice, viewerId })
  )
}

export function findQuery(db: Connection, id: string): Promise<Query[]> {
  return selectQuery(db, { id })
}

export async function listOffers(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Offer[]> {
  const rows = await selectOffers(db, { viewerId, id })
  return rows.map(({ for_the_two, ...offer }) => ({ ...offer, ...for_the_two }))
}

export async function readQuery(
  db: Connection,
  viewerId: string,
  id: string
): Promise<QueryDetail> {
  const query = found(await findQuery(db, id), "query")
  return { ...query, offers: await listOffers(db, viewerId, id) }
}
