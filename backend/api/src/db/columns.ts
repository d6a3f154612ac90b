import {
  customType,
  timestamp,
  type PgTimestampBuilderInitial,
} from "drizzle-orm/pg-core"

/** Milliseconds, as JavaScript has them, so that a time survives a round trip. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 })
}

export const bytes = customType<{ data: Uint8Array<ArrayBuffer> }>({
  dataType: () => "bytea",
})
