import { cleanLine } from "@skilled-people/shared"
import { useDebounce } from "use-debounce"

/** Search text once typing pauses, or undefined if there is none. */
export function useDebouncedSearch(text: string): string | undefined {
  const [settled] = useDebounce(cleanLine(text), 200)
  return settled || undefined
}
