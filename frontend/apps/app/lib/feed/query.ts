import type { FeedItem } from "@skilled-people/shared"
import { listOptions } from "@/lib/cache/read"

export const feedOptions = listOptions<FeedItem>("feed", "/feed")
