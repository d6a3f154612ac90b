import type { Receipt } from "@skilled-people/shared"
import { useIsFocused } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import { detailOptions } from "@/lib/cache/options"

// A send that timed out may still be on its way.
const ASK_EVERY_MS = 5000

/** Asks whether the send with this id arrived, for as long as there is an id. */
export function useReceipt(
  id: string | undefined,
  onArrived: (receipt: Receipt) => void
): void {
  const enabled = useIsFocused() && id !== undefined
  const { data } = useQuery({
    ...detailOptions("GET /receipts/:id", { params: { id: id ?? "" } }),
    enabled,
    gcTime: 0,
    refetchInterval: ASK_EVERY_MS,
  })

  const tell = useEffectEvent(onArrived)
  useEffect(() => {
    if (enabled && data) tell(data)
  }, [enabled, data])
}
