import { focusManager, onlineManager } from "@tanstack/react-query"
import { addNetworkStateListener } from "expo-network"
import { useEffect, useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { call } from "./client"

const PROBE_EVERY_MS = 2000

/** Online means that the server answers, not merely that there is a network. */
export function useOnline(): boolean {
  return useSyncExternalStore(
    notify => onlineManager.subscribe(notify),
    () => onlineManager.isOnline()
  )
}

/** Any answer, or the lack of one, updates the online state. */
function probe(): void {
  void Promise.allSettled([call("GET /health")])
}

export function useConnectionWatch(): void {
  const online = useOnline()

  useEffect(() => {
    const network = addNetworkStateListener(probe)
    const app = AppState.addEventListener("change", state =>
      focusManager.setFocused(state !== "background")
    )
    return () => {
      network.remove()
      app.remove()
    }
  }, [])

  useEffect(() => {
    if (online) return
    const timer = setInterval(() => {
      if (focusManager.isFocused()) probe()
    }, PROBE_EVERY_MS)
    return () => clearInterval(timer)
  }, [online])
}
