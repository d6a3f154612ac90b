import { useIsFocused } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import { focusManager, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { useOnline } from "@/lib/api/connection"
import { meOptions } from "@/lib/users/me"
import { sendMeetingAction } from "./query"

/** Clears a meeting's news while it is on screen. `fetchedAt` catches further news. */
export function useMarkRead({ id, unread }: Meeting, fetchedAt: number): void {
  const client = useQueryClient()
  const inView = useIsFocused()
  const online = useOnline()

  useEffect(() => {
    if (!unread || !inView || !online || !focusManager.isFocused()) return
    void Promise.allSettled([sendMeetingAction(id, { action: "read" })]).then(
      () => client.invalidateQueries(meOptions)
    )
  }, [client, id, unread, inView, online, fetchedAt])
}
