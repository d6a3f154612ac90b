import { LinkifyIt, REBuilder } from "linkify-it"

type Piece = { text: string; url?: string }

/** Only these schemes are tappable. Chinese and Japanese put no space before one. */
class WebAndPhoneLinks extends REBuilder {
  override get_schema_search(): RegExp {
    return /(^|\W)(https?:|tel:)/gi
  }
}

const PHONE_NUMBER = /^\+?[\d().,*#-]*[\d#]/

const linkify = new LinkifyIt({
  rebuilder: new WebAndPhoneLinks(),
  fuzzyEmail: false,
}).add("tel:", {
  validate: (text, start) =>
    PHONE_NUMBER.exec(text.slice(start))?.[0].length ?? 0,
})

export function splitLinks(text: string): Piece[] {
  const pieces: Piece[] = []
  let end = 0
  for (const { index, lastIndex, raw, schema } of linkify.match(text) ?? []) {
    // Android matches schemes by case, and keyboards capitalise.
    const url = schema + raw.slice(schema.length)
    pieces.push({ text: text.slice(end, index) }, { text: raw, url })
    end = lastIndex
  }
  return [...pieces, { text: text.slice(end) }].filter(piece => piece.text)
}
