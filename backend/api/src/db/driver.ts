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

export type Driver = Database & {
  /**
   * For migrations and the operator: it has no deadline, and runs scripts. `interrupt`
   * ends it on the embedded database, where everything else waits for it.
   */
  longTransaction: <Result>(
    work: (tx: ScriptConnection) => Promise<Result>,
    interrupt?: AbortSignal
  ) => Promise<Result>
}

export async function selectRows<Row>(
  connection: Connection,
  text: string,
  params: unknown[] = []
): Promise<Row[]> {
  return (await connection.query(text, params)) as Row[]
}
