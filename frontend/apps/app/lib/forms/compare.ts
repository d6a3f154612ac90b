import type { FieldValues } from "react-hook-form"

/** The server stores an empty text as null, and may reorder a list. */
export function isSame(...values: [unknown, unknown]): boolean {
  const [one, other] = values.map(value =>
    JSON.stringify(Array.isArray(value) ? [...value].sort() : (value ?? ""))
  )
  return one === other
}

/** The fields of `values` that any of the `versions` has otherwise. */
export function changedFields(
  values: FieldValues,
  versions: FieldValues[]
): string[] {
  return Object.keys(values).filter(name =>
    versions.some(version => !isSame(version[name], values[name]))
  )
}

export function pickFields<Values extends FieldValues>(
  values: Values,
  names: string[]
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => names.includes(name))
  ) as Partial<Values>
}
