import { useDeferredValue } from "react"

const NO_ROWS: never[] = []

/** A list's rows, one paint late: laying them out would hold up the screen around them. */
export function useLateRows<Item>(items: Item[] | undefined): Item[] {
  const late = useDeferredValue(items ?? NO_ROWS, NO_ROWS)
  return items ? late : NO_ROWS
}
