import { createContext, use } from "react"
import { useCSSVariable } from "uniwind"

const TOKENS = [
  "page",
  "ink",
  "quiet-ink",
  "line",
  "main",
  "main-ink",
  "thanks-ink",
  "danger",
] as const
const VARIABLES = TOKENS.map(token => `--color-${token}`)

type Palette = Record<(typeof TOKENS)[number], string>
export type Tone = Exclude<keyof Palette, "page" | "line" | "main">

export const PaletteContext = createContext({} as Palette)

/** Reads the colours in global.css. That is slow on the web, so only the root does. */
export function useThemePalette(): Palette {
  const values = useCSSVariable(VARIABLES)
  return Object.fromEntries(
    TOKENS.map((token, index) => [token, values[index]])
  ) as Palette
}

/** Colours for what takes no class name: icons, sheets and pickers. */
export function usePalette(): Palette {
  return use(PaletteContext)
}
