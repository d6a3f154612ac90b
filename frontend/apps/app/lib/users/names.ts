import type { Person, Profile } from "@skilled-people/shared"
import { t } from "@/lib/i18n"

const SHORT_LENGTH = 20

/** Enough of a Person or a Profile to show who it is. */
export type Someone = Person | Pick<Profile, "id" | "name" | "photo_url">

export function fullName(person: Someone): string {
  if (person.name !== null) return person.name
  return t(person.kind === "former" ? "people.former" : "people.invited")
}

/** For use inside a sentence. A title or an initial is no name by itself. */
export function shortName(person: Someone): string {
  const [first = ""] = person.name?.split(" ") ?? []
  const name = [...(first && !/[.,]$/.test(first) ? first : fullName(person))]
  return name.length > SHORT_LENGTH && person.name !== null
    ? `${name.slice(0, SHORT_LENGTH - 1).join("")}…`
    : name.join("")
}

export function initials(name: string): string {
  const letters = name.split(" ").flatMap(word => word.match(/\p{L}/u) ?? [])
  const last = letters.length > 1 ? letters[letters.length - 1] : ""
  // Arabic letters would join into a word.
  const gap = /[\u0600-\u06ff]/.test(last ?? "") ? "\u200c" : ""
  return `${letters[0] ?? ""}${gap}${last}`.toUpperCase()
}
