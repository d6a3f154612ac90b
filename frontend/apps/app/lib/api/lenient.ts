import { isOpenEnum } from "@skilled-people/shared"
import * as z from "zod"

type Schema = z.core.$ZodType

const loosened = new WeakMap<Schema, Schema>()

function loosen(schema: Schema): Schema {
  if (isOpenEnum(schema)) return z.string()
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<Schema>(schema.shape)
    return z.object(
      Object.fromEntries(fields.map(([name, field]) => [name, lenient(field)]))
    )
  }
  if (schema instanceof z.ZodArray) {
    return z
      .array(z.catch(lenient(schema.element), undefined))
      .transform(items => items.filter(item => item !== undefined))
  }
  if (schema instanceof z.ZodNullable) {
    return z.nullable(lenient(schema.unwrap())).default(null).catch(null)
  }
  if (schema instanceof z.ZodOptional) {
    return z.catch(lenient(schema.unwrap()), undefined).optional()
  }
  if (schema instanceof z.ZodUnion) return z.union(schema.options.map(lenient))
  return schema
}

/**
 * Reads a newer server's answer as far as this app knows it. Unknown fields and
 * list items are left out, and a field that may be empty is empty if its value is unknown.
 */
export function lenient<Value>(
  schema: z.core.$ZodType<Value>
): z.ZodType<Value> {
  if (!loosened.has(schema)) loosened.set(schema, loosen(schema))
  // Loosening changes what a schema accepts, and not what it gives.
  return loosened.get(schema) as z.ZodType<Value>
}
