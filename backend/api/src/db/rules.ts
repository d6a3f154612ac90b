/**
 * The rules are the database's functions and triggers. They hold no data, so when
 * their text changes all are dropped and made again.
 */
import { existsSync, readFileSync } from "node:fs"
import path from "node:path"
import { SOURCE_DIR } from "../paths"
import { hashText } from "../tokens"
import { hasTable } from "./catalog"
import type { Connection } from "./database"
import { type ScriptConnection, selectRows } from "./driver"
import stamp from "./rules-revision.json"

/** The hash tells two texts apart, and the revision says which is newer. */
type Version = { revision: number; hash: string }
export type Rules = Version & { script: string }
export type AppliedRules = Version & { drops: string[] }

// Outside `public`, so that backups leave it out.
const CREATE_JOURNAL = `
  create table if not exists drizzle.rules (
    revision integer not null, hash text not null, drops text[] not null
  )`

export function readRules(): Rules {
  const features: string[] = JSON.parse(
    readFileSync(path.join(SOURCE_DIR, "features/order.json"), "utf8")
  )
  const script = ["db", ...features.map(name => `features/${name}`)]
    .map(folder => path.join(SOURCE_DIR, folder, "rules.sql"))
    .filter(file => existsSync(file))
    .map(file => readFileSync(file, "utf8"))
    .join("\n")
  return { script, hash: hashText(script), revision: stamp.revision }
}

export async function findAppliedRules(
  tx: Connection
): Promise<AppliedRules | undefined> {
  if (!(await hasTable(tx, "drizzle", "rules"))) return undefined
  const [applied] = await selectRows<AppliedRules>(
    tx,
    "select * from drizzle.rules"
  )
  return applied
}

/** Records how to drop what it made, so that an operator's own functions are spared. */
export async function applyRules(
  tx: ScriptConnection,
  rules: Rules
): Promise<void> {
  await tx.runScript(CREATE_JOURNAL)
  const others = new Set(await listDrops(tx))
  await tx.runScript(rules.script)
  const drops = (await listDrops(tx)).filter(drop => !others.has(drop))
  await tx.query("insert into drizzle.rules values ($1, $2, $3::text[])", [
    rules.revision,
    rules.hash,
    drops,
  ])
}

export async function dropRules(
  tx: ScriptConnection,
  { drops }: AppliedRules
): Promise<void> {
  await tx.runScript([...drops, "delete from drizzle.rules"].join(";"))
}

/** Newest first, so that each goes before what it depends on. */
async function listDrops(tx: Connection): Promise<string[]> {
  const rows = await selectRows<{ drop: string }>(
    tx,
    `select oid, format('drop trigger if exists %I on %s', tgname, tgrelid::regclass) as drop
     from pg_trigger where not tgisinternal
     union all
     select oid, format('drop routine if exists %s', oid::regprocedure)
     from pg_proc where pronamespace = 'public'::regnamespace
     order by oid desc`
  )
  return rows.map(row => row.drop)
}
