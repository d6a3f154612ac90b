import type { Connection, Database } from "./database"

/** One statement's answer, with every value as PostgreSQL prints it. */
export type ScriptResult = {
  command: string
  count: number | null
  columns: string[]
  rows: (string | null)[][]
}

export type ScriptConnection = Connection & {
  /** Runs any number of statements, without parameters. */
  runScript: (script: string) => Promise<ScriptResult[]>
}

/** A `Database` whose transactions also run scripts, for migrations and the operator. */
export type Driver = Omit<Database, "transaction"> & {
  transaction: <Result>(
    work: (tx: ScriptConnection) => Promise<Result>
  ) => Promise<Result>
}

export async function selectRows<Row>(
  connection: Connection,
  text: string,
  params: unknown[] = []
): Promise<Row[]> {
  return (await connection.query(text, params)) as Row[]
}
