/**
 * A mail that seemed to fail may have arrived, and its next try carries a new token.
 * So the hashes of the earlier ones are kept, and any of them opens the link.
 */
import { type Column, sql, type SQL } from "drizzle-orm"

type TokenColumns = { newest: Column; earlier: Column }

export function tokensSoFar({ newest, earlier }: TokenColumns): SQL {
  return sql`array_remove(${earlier} || ${newest}, null)`
}

export function hasToken({ newest, earlier }: TokenColumns, hash: string): SQL {
  return sql`(${newest} = ${hash} or ${earlier} @> array[${hash}])`
}
