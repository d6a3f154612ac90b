import type { Person, Profile } from "@skilled-people/shared"
import { t } from "@/lib/i18n"
import { isOpener, nameWords } from "./nameWords"

const SHORT_LENGTH = 20

/** Enough of a Person or a Profile to show who it is. */
export type Someone = Person | Pick<Profile, "id" | "name" | "photo_url">

export function fullName(person: Someone): string {
  if (person.name !== null) return person.name
  return t(person.kind === "former" ? "people.former" : "people.invited")
}

/** The full name, or words that can stand for it in the middle of a sentence. */
export function nameInSentence(person: Someone): string {
  const hasLeft = person.name === null && person.kind === "former"
  return hasLeft ? t("people.aFormer") : fullName(person)
}

function standsAlone(word: string): boolean {
  return !isOpener(word) && !word.endsWith(".") && [...word].length > 1
}

/** The first word, unless that is a title, an initial or a surname before a comma. */
function callingName(name: string): string {
  const words = nameWords(name)
  const [first] = words
  if (!first || name.includes(`${first},`)) return name
  if (standsAlone(first)) return first
  const whole = words.join(" ")
  return whole.length > SHORT_LENGTH
    ? (words.find(standsAlone) ?? whole)
    : whole
}

/** For use inside a sentence. */
export function shortName(person: Someone): string {
  if (person.name === null) return nameInSentence(person)
  const name = [...callingName(person.name)]
  return name.length > SHORT_LENGTH
    ? `${name.slice(0, SHORT_LENGTH - 1).join("")}…`
    : name.join("")
}

export function initials(name: string): string {
  const words = nameWords(name)
  const proper = words.filter(word => !isOpener(word))
  const letters = (proper.length > 0 ? proper : words).map(([letter]) => letter)
  const last = letters.length > 1 ? letters[letters.length - 1] : ""
  // Arabic letters would join into a word.
  const gap = /[\u0600-\u06ff]/.test(last ?? "") ? "\u200c" : ""
  return `${letters[0] ?? ""}${gap}${last}`.toUpperCase()
}
