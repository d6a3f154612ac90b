import * as z from "zod"
import { PAGE_SIZE } from "./limits"

const LIMIT_HINT = `Ask for 1 to ${PAGE_SIZE.max} items.`

export const pageParamsSchema = z.object({
  limit: z.coerce
    .number(LIMIT_HINT)
    .int(LIMIT_HINT)
    .min(1, LIMIT_HINT)
    .max(PAGE_SIZE.max, LIMIT_HINT)
    .default(PAGE_SIZE.usual),
  cursor: z.string().max(1000).optional(),
})
export type PageParams = z.output<typeof pageParamsSchema>

export type Page<Item> = { items: Item[]; next: string | null }

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().nullable() })
}
