import postgres from "postgres"
import { isLoopback } from "../loopback"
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

// In seconds. Kept by the client, since PgBouncer refuses settings for the server.
const DEADLINES = { queue_timeout: 4, query_timeout: 4.5, cancel_timeout: 1 }

export function connectPostgres(url: string): Driver {
  const options = optionsFor(new URL(url))
  // Pipelined, a statement could wait behind another member's lock.
  const sql = postgres(url, { ...options, ...DEADLINES, max_pipeline: 1 })

  return {
    query: queryOn(sql),
    transaction: work => runTransaction(sql, work),
    longTransaction(work) {
      const own = postgres(url, { ...options, max: 1 })
      return runTransaction(own, work).finally(() => own.end({ timeout: 1 }))
    },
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

function optionsFor(url: URL): postgres.Options<typeof TYPES> {
  const isTlsChosen =
    /[?&]ssl/.test(url.search) || process.env.PGSSLMODE || process.env.PGSSL
  return {
    types: TYPES,
    ssl: isTlsChosen || isLoopback(url) ? undefined : "prefer",
    connect_timeout: 5,
    // The default wait grows to 20 s, and requests would fail for as long.
    backoff: () => 0.05,
    onnotice: () => {},
    connection: {
      application_name:
        url.searchParams.get("application_name") ?? "skilled-people",
      TimeZone: "UTC",
      DateStyle: "ISO",
    },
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
