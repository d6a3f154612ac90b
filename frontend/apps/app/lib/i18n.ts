import { I18n } from "i18n-js"
import en from "@/locales/en.json"

type Catalogue = typeof en
export type TextKey = {
  [Area in keyof Catalogue]: `${Area}.${keyof Catalogue[Area] & string}`
}[keyof Catalogue]

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
const numbers = new Intl.NumberFormat()

/** Keeps a right-to-left name from reordering the sentence around it. */
export function isolateBidi(text: string): string {
  return RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text
}

/** "a former member" takes a capital where it opens a sentence. A real name stays as it is. */
export function asOpening(name: string): string {
  return name === en.people.aFormer
    ? name.charAt(0).toUpperCase() + name.slice(1)
    : name
}

const i18n = new I18n({ en })

// One pass, so that a name which looks like a placeholder stays a name.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string, at: number) => {
    const value: unknown = values[name] ?? placeholder
    return typeof value === "number"
      ? numbers.format(value)
      : isolateBidi(at === 0 ? asOpening(String(value)) : String(value))
  })

export function t(
  key: TextKey,
  values?: Record<string, string | number>
): string {
  return i18n.t(key, values)
}

/** Joins the facts of a secondary line, leaving out the empty ones. */
export function joinFacts(
  ...facts: (string | null | undefined | false)[]
): string {
  return facts.flatMap(fact => (fact ? [isolateBidi(fact)] : [])).join(" · ")
}
