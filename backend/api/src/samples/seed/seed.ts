import { type Batch, bulkLoad } from "../../operator/bulk-load"
import { type Driver, type ScriptConnection, selectRows } from "../../db/driver"
import { migrate } from "../../db/migrate"
import { makeHistory } from "./history"

/** The same `members` and `now` give the same rows. Returns how many it loaded. */
export async function seed(
  db: Driver,
  members: number,
  now = Date.now()
): Promise<number> {
  const count = await db.longTransaction(async tx => {
    await migrate(tx)
    const loaded = await bulkLoad(
      tx,
      indexAfterwards(tx, makeHistory(members, now))
    )
    await tx.runScript(
      "insert into search_entries (user_id, words, points) select id, search_words(users), points from users"
    )
    return loaded
  })
  await db.longTransaction(async tx => {
    // A vacuum runs only outside a transaction.
    await tx.runScript("commit")
    await tx.runScript("vacuum analyze")
  })
  return count
}

/** Building an index once is several times quicker than keeping it up row by row. */
async function* indexAfterwards(
  tx: ScriptConnection,
  batches: Iterable<Batch>
): AsyncGenerator<Batch> {
  const indexes = await selectRows<{ drop: string; create: string }>(
    tx,
    `select 'drop index ' || indexrelid::regclass as drop, pg_get_indexdef(indexrelid) as create
     from pg_index join pg_class on oid = indexrelid
     where relnamespace = 'public'::regnamespace and not indisunique`
  )
  await tx.runScript(indexes.map(index => index.drop).join(";"))
  yield* batches
  await tx.runScript(indexes.map(index => index.create).join(";"))
}
