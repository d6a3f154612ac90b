/** Text as it is stored: NFC, Unix line ends, no surrounding space. */
export function cleanText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?|\u0085/g, "\n")
    .trim()
}

/** Code points after cleaning: the one count that forms and the API share. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length
}

/** A name, title or place: pasted line breaks and runs of spaces become one space. */
export function cleanLine(text: string): string {
  // A direction override would also flip the sentence that the name stands in.
  return cleanText(text.replace(/[\u202a-\u202e]/g, "")).replace(/\s+/g, " ")
}

// Copying from mail and chat apps picks up zero-width spaces and direction marks.
const PASTE_MARKS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

export function cleanTag(tag: string): string {
  return cleanLine(tag.replace(PASTE_MARKS, "").toLowerCase())
}

const LABELLED_ADDRESS = /^(.*)[<([]([^<>()[\]]+)[>)\]]$/

/** Takes the address out of `Ada Quill <ada@harbor.example>;` or a `mailto:` link. */
function unwrapAddress(pasted: string): string {
  const text = pasted.replace(/[,;.]$/, "")
  const [, label = "", inner = text] = LABELLED_ADDRESS.exec(text) ?? []
  const address = inner.trim().replace(/^mailto:([^?]*).*/, "$1")
  // With a second address in the label, there is no telling which was meant.
  return label.replace(address, "").includes("@") ? pasted : address
}

export function cleanAddress(address: string): string {
  return unwrapAddress(
    cleanText(
      address
        .replace(PASTE_MARKS, "")
        .normalize("NFKC")
        .replaceAll("。", ".")
        .toLowerCase()
    )
  )
}

// After Unicode's own list come signs that draw nothing: the empty Braille cell,
// annotation and object marks, and the null notehead.
const BLANK =
  /^[\s\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc\u{1d159}]*$/u

/** True when a reader would see nothing. */
export function isBlank(text: string): boolean {
  return BLANK.test(text)
}

// Catalan writes a middle dot inside words, so it separates only after a space.
const LIST_SEPARATOR = /[,;|\n\r\t，、；｜،•●▪◦‣]\ufe0f?|\s·/
const LIST_MARKER = /^(?:[-*–—·✓]|\d{1,2}[.)]) /

/** The sign stays where it is part of the skill, as in `c#` and `#1 seller`. */
function splitHashtags(item: string): string[] {
  return /^[#＃](?!\d+\b)/.test(item)
    ? item.split(/(?:^| )[#＃]|[#＃](?=\p{L})/u)
    : item.split(/ [#＃](?=\p{L})/u)
}

/** The distinct tags in a typed or pasted list: plain, bulleted, numbered or of hashtags. */
export function splitTags(list: string): string[] {
  const tags = list
    .split(LIST_SEPARATOR)
    .flatMap(item => splitHashtags(cleanTag(item).replace(LIST_MARKER, "")))
  return [...new Set(tags)].filter(tag => !isBlank(tag))
}
