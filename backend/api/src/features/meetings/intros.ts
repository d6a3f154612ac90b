import type {
  Intro,
  IntroInput,
  Page,
  PageParams,
} from "@skilled-people/shared"
import { and, eq, ne, or, sql } from "drizzle-orm"
import { cte, insertInto, select, withCtes } from "../../db/builder"
import type { Connection } from "../../db/database"
import { type Fields, type Id, iso, onlyIf, scalar } from "../../db/expressions"
import { prepare } from "../../db/prepare"
import { createOnce } from "../../http/create-once"
import {
  byNewest,
  newestFirst,
  newestRows,
  readPage,
  type Slice,
  type TimeKey,
} from "../../http/paging"
import { person } from "../users/person"
import { intros, meetings } from "./tables"

function introFields(viewerId: Id): Fields<Intro> {
  const status = select({ status: meetings.status })
    .from(meetings)
    .where(eq(meetings.id, intros.meeting_id))
  return {
    id: intros.id,
    introducer: person(intros.introducer_id),
    receiver: person(intros.receiver_id),
    helper: person(intros.helper_id),
    message: intros.message,
    status: sql`coalesce(${status}, 'cancelled')`,
    meeting_id: onlyIf<string | null>(
      ne(intros.introducer_id, viewerId),
      intros.meeting_id
    ),
    created_at: iso(intros.created_at),
  }
}

const selectIntros = prepare((p: Slice<TimeKey> & { viewerId: string }) => {
  const involved = or(
    eq(intros.introducer_id, p.viewerId),
    eq(intros.receiver_id, p.viewerId),
    eq(intros.helper_id, p.viewerId)
  )
  return select(introFields(p.viewerId))
    .from(newestRows(intros, p, involved))
    .orderBy(...byNewest(intros))
})

const selectOwnIntro = prepare((p: { viewerId: string; id: string }) =>
  select(introFields(p.viewerId))
    .from(intros)
    .where(and(eq(intros.id, p.id), eq(intros.introducer_id, p.viewerId)))
)

// Triggers check the connections and count this among the introducer's requests.
const insertIntro = prepare(
  ({
    id,
    introducerId,
    receiver_id,
    helper_id,
    message,
  }: IntroInput & { introducerId: string }) => {
    const intro = cte("intro").as(
      insertInto(intros)
        .values({
          id,
          introducer_id: introducerId,
          receiver_id,
          helper_id,
          message,
        })
        .returning({ id: intros.id })
    )
    return withCtes(intro)
      .insert(meetings)
      .values({
        receiver_id,
        helper_id,
        source: "intro",
        intro_id: scalar(select({ id: intro.id }).from(intro)),
      })
  }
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

export async function findOwnIntro(
  db: Connection,
  viewerId: string,
  id: string
): Promise<Intro | undefined> {
  return (await selectOwnIntro(db, { viewerId, id }))[0]
}

export function introduce(
  db: Connection,
  introducerId: string,
  input: IntroInput
): Promise<Intro> {
  return createOnce(input.id, {
    create: id => insertIntro(db, { ...input, id, introducerId }),
    find: id => findOwnIntro(db, introducerId, id),
  })
}
