/**
 * Both drivers give values as Drizzle types them: `timestamptz` as Date, `date` as text,
 * `integer` as number, `json` parsed, arrays as arrays and `bytea` as Uint8Array.
 */
export type Connection = {
  /** Runs one statement, prepared once per connection where the driver can. */
  query: (text: string, params: unknown[]) => Promise<unknown[]>
}

export type Listener = {
  onPayload: (payload: string) => void
  /** Called when listening resumes after a lost connection: payloads were missed. */
  onResume: () => void
}

/** Each statement has a deadline, past which it fails as unavailable. */
export type Database = Connection & {
  /** Use only `tx` inside: the embedded database has one connection. */
  transaction: <Result>(
    work: (tx: Connection) => Promise<Result>
  ) => Promise<Result>
  listen: (channel: string, listener: Listener) => Promise<void>
  close: () => Promise<void>
}
