import { type MigrationMeta, readMigrationFiles } from "drizzle-orm/migrator"
import { OperatorError } from "../operator-error"
import { MIGRATIONS_DIR } from "../paths"
import { hasTable } from "./catalog"
import type { Connection } from "./database"
import { type ScriptConnection, selectRows } from "./driver"
import {
  type AppliedRules,
  applyRules,
  dropRules,
  findAppliedRules,
  readRules,
  type Rules,
} from "./rules"

type Standing = {
  migrations: MigrationMeta[]
  applied: number
  oldRules?: AppliedRules
}

const OLDEST_POSTGRESQL = 15

// The table that drizzle-kit keeps, so that its own commands agree with ours.
const CREATE_JOURNAL = `
  create schema if not exists drizzle;
  create table if not exists drizzle.__drizzle_migrations (
    id serial primary key, hash text not null, created_at bigint
  )`

/**
 * Applies what is missing, up to `schemaVersion` migrations in all, and then the rules
 * if that is every migration. Drizzle's own migrator takes no lock and accepts a database
 * that is newer than the program.
 */
export async function migrate(
  tx: ScriptConnection,
  schemaVersion = Infinity,
  rules = readRules()
): Promise<void> {
  const { migrations, applied, oldRules } = await inspect(tx, rules)
  const missing = migrations.slice(applied, schemaVersion)
  if (missing.length === 0 && oldRules?.hash === rules.hash) return

  if (applied === 0) await tx.runScript(CREATE_JOURNAL)
  // Migrations run without the rules, so that they do the same from whichever release.
  if (oldRules) await dropRules(tx, oldRules)
  for (const migration of missing) {
    for (const script of migration.sql) await tx.runScript(script)
    await tx.query(
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)",
      [migration.hash, migration.folderMillis]
    )
  }
  if (applied + missing.length === migrations.length)
    await applyRules(tx, rules)
}

/** Never upgrades, since an older release may be serving this database. */
export async function setUpIfNew(tx: ScriptConnection): Promise<void> {
  const { applied } = await inspect(tx, readRules())
  if (applied === 0) await migrate(tx)
}

/** Takes the migrations' lock, and refuses a database that this program must not touch. */
async function inspect(tx: ScriptConnection, rules: Rules): Promise<Standing> {
  await tx.runScript(
    "select pg_advisory_xact_lock(hashtext('skilled-people migrations'))"
  )
  await refuseUnsuitableServer(tx)

  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
  const applied = await readSchemaVersion(tx)
  const oldRules = await findAppliedRules(tx)
  if (
    applied > migrations.length ||
    (oldRules && oldRules.revision > rules.revision)
  ) {
    throw new OperatorError(
      "The database was written by a newer release. Upgrade this program; nothing was changed."
    )
  }
  return { migrations, applied, oldRules }
}

/** How many migrations the database has had. */
export async function readSchemaVersion(tx: Connection): Promise<number> {
  if (!(await hasTable(tx, "drizzle", "__drizzle_migrations"))) return 0
  return (await tx.query("select from drizzle.__drizzle_migrations", [])).length
}

async function refuseUnsuitableServer(tx: Connection): Promise<void> {
  const [server] = await selectRows<{ major: number; encoding: string }>(
    tx,
    `select current_setting('server_version_num')::int / 10000 as major,
            current_setting('server_encoding') as encoding`
  )
  if (!server || server.major < OLDEST_POSTGRESQL) {
    throw new OperatorError(
      `DATABASE_URL names PostgreSQL ${server?.major}; ${OLDEST_POSTGRESQL} or later is needed.`
    )
  }
  if (server.encoding !== "UTF8") {
    throw new OperatorError(
      `DATABASE_URL names a database in ${server.encoding}; create one with ENCODING 'UTF8'.`
    )
  }
}
