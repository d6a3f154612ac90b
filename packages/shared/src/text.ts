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

export function cleanAddress(address: string): string {
  return cleanText(
    address
      .replace(PASTE_MARKS, "")
      .normalize("NFKC")
      .replaceAll("。", ".")
      .toLowerCase()
  )
}

/** True when a reader would see nothing. */
export function isBlank(text: string): boolean {
  return /^(?:\s|\u200c|\u200d|\u3164)*$/.test(text.replace(PASTE_MARKS, ""))
}

/** The distinct tags in a typed or pasted list, bulleted or not. */
export function splitTags(list: string): string[] {
  const tags = list
    .split(/[,;\n\r\t，、；،•]/)
    .map(item => cleanTag(item).replace(/^[-*–] /, ""))
  return [...new Set(tags)].filter(tag => !isBlank(tag))
}
