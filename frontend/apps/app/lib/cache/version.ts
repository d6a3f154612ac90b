import type { Route } from "@skilled-people/shared"
import * as z from "zod"

/** A number that changes with the path or the shape of any read. */
export function cacheVersion(routes: Record<string, Route>): string {
  const shapes = JSON.stringify(
    Object.entries(routes)
      .filter(([name]) => name.startsWith("GET "))
      .map(([name, { response }]) => [name, response]),
    (_, value: unknown) => (value instanceof z.ZodType ? value.def : value)
  )
  let hash = 0
  for (let at = 0; at < shapes.length; at++) {
    hash = (hash * 31 + shapes.charCodeAt(at)) >>> 0
  }
  return String(hash)
}
