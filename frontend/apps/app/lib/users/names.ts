import type { Person, Profile } from "@skilled-people/shared"
import { t } from "@/lib/text"

/** Enough of a Person or a Profile to show who it is. */
export type Someone = Person | Pick<Profile, "id" | "name" | "photo_url">

export function fullName(person: Someone): string {
  if (person.name !== null) return person.name
  return t(person.kind === "former" ? "people.former" : "people.invited")
}

/** For use inside a sentence. A title or an initial is no name by itself. */
export function shortName(person: Someone): string {
  const [first = ""] = person.name?.split(" ") ?? []
  return first && !/[.,]$/.test(first) ? first : fullName(person)
}

export function initials(name: string): string {
  const letters = name.split(" ").flatMap(word => word.match(/\p{L}/u) ?? [])
  const last = letters.length > 1 ? letters[letters.length - 1] : ""
  return `${letters[0] ?? ""}${last}`.toUpperCase()
}
