import * as z from "zod"

const openEnums = new WeakSet<z.core.$ZodType>()

/**
 * Values that a later server may add to. This server sends only these, but an
 * app reads any text, and the type makes it allow for that.
 */
export function openEnum<Value extends string>(
  values: readonly Value[]
): z.ZodType<Value | (string & {})> {
  const schema = z.enum(values)
  openEnums.add(schema)
  return schema
}

export function isOpenEnum(schema: z.core.$ZodType): boolean {
  return openEnums.has(schema)
}
