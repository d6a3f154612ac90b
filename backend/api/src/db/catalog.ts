import type { Connection } from "./database"
import { selectRows } from "./driver"

export type Table = {
  name: string
  /** The columns that can be written: all but the generated ones. */
  columns: string[]
}

/** Asked of the database, so that a new table needs no entry anywhere. */
export function listTables(connection: Connection): Promise<Table[]> {
  return selectRows<Table>(
    connection,
    `select relname::text as name, array_agg(attname::text order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r'
       and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`
  )
}

export async function hasTable(
  connection: Connection,
  schema: string,
  name: string
): Promise<boolean> {
  const rows = await connection.query(
    "select from pg_tables where schemaname = $1 and tablename = $2",
    [schema, name]
  )
  return rows.length > 0
}

export function quoteName(name: string): string {
  return `"${name.replaceAll('"', '""')}"`
}
