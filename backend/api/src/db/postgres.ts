import postgres from "postgres"
import type { Connection } from "./database"
import type { Driver, ScriptConnection, ScriptResult } from "./driver"

type Client = Pick<postgres.Sql, "unsafe">
type RawResult = postgres.RowList<(Buffer | null)[][]>

const PREPARED = { prepare: true, simple: false }

// These read and write values as the embedded database does. Left alone, postgres.js
// would cut a timestamp's microseconds, encode JSON text twice and give counts as text.
const TYPES = {
  bigint: { to: 20, from: [20], serialize: String, parse: Number },
  json: {
    to: 114,
    from: [114, 3802],
    serialize: (value: unknown): string =>
      typeof value === "string" ? value : JSON.stringify(value),
    parse: (text: string): unknown => JSON.parse(text),
  },
  calendarDate: { to: 1082, from: [1082], serialize: String, parse: String },
  date: {
    to: 1184,
    from: [1114, 1184],
    serialize: (value: Date | string): string =>
      typeof value === "string" ? value : value.toISOString(),
    parse: (text: string): Date => new Date(text),
  },
}

export function connectPostgres(url: string): Driver {
  const sql = postgres(url, {
    types: TYPES,
    connect_timeout: 5,
    // The default wait grows to 20 s, and requests would hang for as long.
    backoff: () => 0.05,
    onnotice: () => {},
    connection: {
      application_name:
        new URL(url).searchParams.get("application_name") ?? "skilled-people",
      TimeZone: "UTC",
      DateStyle: "ISO",
      // Compiling a plan takes far longer than any of our statements.
      jit: "off",
    },
  })

  return {
    query: queryOn(sql),
    transaction: work => runTransaction(sql, work),
    async listen(channel, { onPayload, onResume }) {
      let hasListened = false
      await sql.listen(channel, onPayload, () => {
        if (hasListened) onResume()
        hasListened = true
      })
    },
    close: () => sql.end({ timeout: 1 }),
  }
}

function queryOn(client: Client): Connection["query"] {
  return async (text, params) => {
    const values = params as postgres.SerializableParameter[]
    const result = await client.unsafe(text, values, PREPARED)
    // The library's result outlives young collections. Left in it, every row would
    // be moved to the old heap, for 50 MB more memory and a fifth more CPU.
    return result.splice(0)
  }
}

async function runTransaction<Result>(
  sql: postgres.Sql,
  work: (tx: ScriptConnection) => Promise<Result>
): Promise<Result> {
  // Wrapped, since `begin` takes an array for a list of queries.
  const { result } = await sql.begin(async client => ({
    result: await work({
      query: queryOn(client),
      runScript: script => runScript(client, script),
    }),
  }))
  return result
}

async function runScript(
  client: Client,
  script: string
): Promise<ScriptResult[]> {
  const answer: unknown = await client.unsafe(script).raw()
  // One result comes as it is, several as a plain array of results.
  const results = (
    "command" in (answer as object) ? [answer] : answer
  ) as RawResult[]
  return results.map(result => ({
    command: result.command ?? "",
    count: result.count,
    columns: result.columns?.map(column => column.name) ?? [],
    rows: result.map(row => row.map(value => value?.toString() ?? null)),
  }))
}
