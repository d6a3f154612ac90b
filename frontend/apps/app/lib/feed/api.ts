import type { FeedItem } from "@skilled-people/shared"
import { listOptions } from "@/lib/api/read"

export const feedOptions = listOptions<FeedItem>("feed", "/feed")
