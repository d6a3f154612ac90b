import { keepPreviousData } from "@tanstack/react-query"
import { useOnline } from "@/lib/api/connection"

/**
 * Keeps a search's last results on screen while the next load. Offline they
 * would stay for good, and pass for the answer.
 */
export function useLastResults(): typeof keepPreviousData | undefined {
  return useOnline() ? keepPreviousData : undefined
}
