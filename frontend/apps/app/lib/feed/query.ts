import { listOptions } from "@/lib/cache/options"

export const feedOptions = listOptions("GET /feed", { query: {} })
