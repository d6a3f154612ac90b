import { useIsFocused } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import { focusManager } from "@tanstack/react-query"
import { useEffect } from "react"
import { call } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection"

/**
 * Clears a meeting's news while it is on screen, unless the server has a message
 * after the last one `seen`. `fetchedAt` catches further news.
 */
export function useMarkRead(
  { id, unread }: Meeting,
  seen: number | null,
  fetchedAt: number
): void {
  const inView = useIsFocused()
  const online = useOnline()

  useEffect(() => {
    if (!unread || seen === null) return
    if (!inView || !online || !focusManager.isFocused()) return
    void Promise.allSettled([
      call("POST /meetings/:id/read", { params: { id }, query: { seq: seen } }),
    ])
  }, [id, unread, seen, inView, online, fetchedAt])
}
