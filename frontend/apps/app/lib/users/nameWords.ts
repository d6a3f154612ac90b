/** Titles, and first words that are only part of a name. One with a full stop needs no entry. */
const OPENERS = new Set(
  `mr mrs ms miss mx sir dame lady lord dr dra doctor prof professor assoc
  rev reverend fr father sister pastor rabbi imam sheikh chief alhaji hon judge
  capt captain col lt sgt eng engr ing ir adv herr frau mme mlle sr sra dott
  shri sri smt md mohd abd abdul abu`.split(/\s+/)
)

const ASIDE = /[(（[][^)）\]]*[)）\]]/g
const WORD = /\p{L}(?:[\p{L}\p{M}\d'’_.·・\u200c\u200d-]*[\p{L}\p{M}\d.])?/gu

/** The words of a name, without emoji, quotes, an aside in brackets or a tag line. */
export function nameWords(name: string): string[] {
  const [beforeTagLine = ""] = name.replace(ASIDE, " ").split(/\|| [-–—•·] /)
  const [beforeComma = ""] = beforeTagLine.split(",")
  const words = beforeComma.match(WORD) ?? []
  // After two words a comma brings a degree; after one, the rest of the name.
  return words.length > 1 ? words : (beforeTagLine.match(WORD) ?? [])
}

export function isOpener(word: string): boolean {
  return OPENERS.has(word.toLowerCase()) || /[^.]{2}\.$/.test(word)
}
