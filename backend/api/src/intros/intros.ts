import type {
  Intro,
  IntroInput,
  Page,
  PageParams,
} from "@skilled-people/shared"
import { type Placeholder, sql, type SQL } from "drizzle-orm"
import type { Connection } from "../db/database"
import { iso, statement } from "../db/statement"
import { createOnce } from "../http/create-once"
import {
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../http/paging"
import { person } from "../users/person"

function introColumns(viewerId: Placeholder): SQL {
  return sql`
    intros.id, ${person(sql`introducer_id`)} as introducer,
    ${person(sql`receiver_id`)} as receiver, ${person(sql`helper_id`)} as helper, message,
    coalesce((select status from meetings where id = meeting_id), 'cancelled') as status,
    case when introducer_id <> ${viewerId} then meeting_id end as meeting_id,
    ${iso(sql`intros.created_at`)} as created_at`
}

const selectIntros = statement<Slice<TimeKey> & { viewerId: string }, Intro>(
  p => {
    const involved = sql`(introducer_id = ${p.viewerId} or receiver_id = ${p.viewerId} or helper_id = ${p.viewerId})`
    return sql`
    select ${introColumns(p.viewerId)} from ${newestRows(sql`intros`, involved, p)} intros
    order by intros.created_at desc, id desc`
  }
)

const selectOwnIntro = statement<{ viewerId: string; id: string }, Intro>(
  p =>
    sql`select ${introColumns(p.viewerId)} from intros where id = ${p.id} and introducer_id = ${p.viewerId}`
)

// Triggers check the connections and count this among the introducer's requests.
const insertIntro = statement<IntroInput & { introducerId: string }>(
  p => sql`
    with intro as (
      insert into intros (id, introducer_id, receiver_id, helper_id, message)
      values (${p.id}, ${p.introducerId}, ${p.receiver_id}, ${p.helper_id}, ${p.message}) returning *
    )
    insert into meetings (receiver_id, helper_id, source, intro_id)
    select receiver_id, helper_id, 'intro', id from intro`
)

export function listIntros(
  db: Connection,
  viewerId: string,
  params: PageParams
): Promise<Page<Intro>> {
  return readPage(params, newestFirst, slice =>
    selectIntros(db, { ...slice, viewerId })
  )
}

export function introduce(
  db: Connection,
  introducerId: string,
  input: IntroInput
): Promise<Intro> {
  return createOnce(input.id, {
    create: id => insertIntro(db, { ...input, id, introducerId }),
    find: async id =>
      (await selectOwnIntro(db, { viewerId: introducerId, id }))[0],
  })
}
