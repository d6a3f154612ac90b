import { OperatorError } from "../operator-error"
import { listTables, quoteName, type Table } from "../db/catalog"
import { type ScriptConnection, selectRows } from "../db/driver"
import { findBrokenInvariants } from "../features/invariants"
import { migrate } from "../db/migrate"

/**
 * Rows as JSON would hold them (`bytea` as `\x…`). The first row names the columns;
 * those it leaves out get their defaults.
 */
export type Batch = { table: string; rows: object[] }

/**
 * Fills an empty database, in any order of tables. No trigger runs, since that would
 * double points and refuse old meetings; so the rows must carry their own totals, and
 * are refused if those are wrong. Returns how many rows it loaded.
 */
export async function bulkLoad(
  tx: ScriptConnection,
  batches: AsyncIterable<Batch> | Iterable<Batch>
): Promise<number> {
  const tables = await listTables(tx)
  await refuseUnlessEmpty(tx, tables)

  const resumeRules = await suspendRules(tx, tables)
  let count = 0
  for await (const batch of batches) {
    await insertBatch(tx, batch)
    count += batch.rows.length
  }
  // Without statistics, the checks below would be planned as if for empty tables.
  await tx.runScript(`analyze ${namesOf(tables)}`)
  await resumeRules()

  // The invariants speak of the newest schema, and a backup's may be older.
  await migrate(tx)
  const broken = await findBrokenInvariants(tx)
  if (broken.length > 0) {
    throw new OperatorError(
      `Nothing was loaded, because it would not be true that ${broken.join(", or that ")}.`
    )
  }
  return count
}

async function refuseUnlessEmpty(
  tx: ScriptConnection,
  tables: Table[]
): Promise<void> {
  // A running server may write meanwhile, so look again under the lock. The first
  // look spares a database in use from being locked at all.
  for (const isLocked of [false, true]) {
    if (isLocked) await tx.runScript(`lock table ${namesOf(tables)}`)
    for (const { name } of tables) {
      const rows = await tx.query(`select from ${quoteName(name)} limit 1`, [])
      if (rows.length > 0) {
        throw new OperatorError(
          `The database is not empty (${name} has rows). Nothing was changed.`
        )
      }
    }
  }
}

/** Only a superuser may switch foreign keys off, but an owner may drop and add them. */
async function suspendRules(
  tx: ScriptConnection,
  tables: Table[]
): Promise<() => Promise<unknown>> {
  const foreignKeys = await selectRows<{ suspend: string; resume: string }>(
    tx,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
            format('alter table %s add constraint %I %s',
              conrelid::regclass, conname, pg_get_constraintdef(oid)) as resume
     from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace order by oid`
  )
  const triggers = tables.map(({ name }) => ({
    suspend: `alter table ${quoteName(name)} disable trigger user`,
    resume: `alter table ${quoteName(name)} enable trigger user`,
  }))
  const rules = [...foreignKeys, ...triggers]

  await tx.runScript(rules.map(rule => rule.suspend).join(";"))
  return () => tx.runScript(rules.map(rule => rule.resume).join(";"))
}

async function insertBatch(
  tx: ScriptConnection,
  { table, rows }: Batch
): Promise<void> {
  const [first] = rows
  if (!first) return

  const name = quoteName(table)
  const columns = Object.keys(first).map(quoteName).join(", ")
  await tx.query(
    `insert into ${name} (${columns})
     select ${columns} from json_populate_recordset(null::${name}, $1::json)`,
    [JSON.stringify(rows)]
  )
}

function namesOf(tables: Table[]): string {
  return tables.map(({ name }) => quoteName(name)).join(", ")
}
