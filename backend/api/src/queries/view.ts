import type {
  Offer,
  Page,
  PageParams,
  Query,
  QueryDetail,
} from "@skilled-people/shared"
import { sql } from "drizzle-orm"
import type { Connection } from "../db/database"
import { iso, statement } from "../db/statement"
import { found } from "../http/api-error"
import {
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../http/paging"
import { person } from "../users/person"

/** The columns of a Query, from a row named `queries`. */
export const QUERY_COLUMNS = sql`
  queries.id, ${person(sql`author_id`)} as author, title, body, tags, mode, status,
  (select count(*)::integer from offers where query_id = queries.id) as offer_count,
  ${iso(sql`queries.created_at`)} as created_at`

const selectOwn = statement<Slice<TimeKey> & { viewerId: string }, Query>(
  p => sql`
    select ${QUERY_COLUMNS} from ${newestRows(sql`queries`, sql`author_id = ${p.viewerId}`, p)} queries
    order by queries.created_at desc, id desc`
)

const selectQuery = statement<{ id: string }, Query>(
  p => sql`select ${QUERY_COLUMNS} from queries where id = ${p.id}`
)

type OfferRow = Offer & {
  for_the_two: Pick<Offer, "message" | "meeting_id"> | null
}

const selectOffers = statement<{ viewerId: string; id: string }, OfferRow>(
  p => sql`
    select offers.id, ${person(sql`user_id`)} as "user", ${iso(sql`offers.created_at`)} as created_at,
      case when ${p.viewerId}::uuid in (user_id, author_id) then json_build_object('message', message,
        'meeting_id', (select id from meetings where meetings.query_id = queries.id and helper_id = user_id)
      ) end as for_the_two
    from offers join queries on queries.id = query_id
    where query_id = ${p.id} order by offers.created_at, offers.id`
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
