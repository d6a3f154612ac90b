import { findLinks } from "@skilled-people/shared"

type Piece = { text: string; url?: string }

export function splitLinks(text: string): Piece[] {
  const pieces: Piece[] = []
  let from = 0
  for (const { start, end, url } of findLinks(text)) {
    pieces.push(
      { text: text.slice(from, start) },
      { text: text.slice(start, end), url }
    )
    from = end
  }
  return [...pieces, { text: text.slice(from) }].filter(piece => piece.text)
}
