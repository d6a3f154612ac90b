import { getDefaultStore } from "jotai"

/** The atoms that components read, for code that runs outside React. */
export const store = getDefaultStore()
