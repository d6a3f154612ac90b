type Piece = { text: string; url?: string }

// Only these schemes are tappable. Punctuation after a link is not part of it.
const LINK = /\b((?:https?:\/\/|tel:)[^\s<>"]*[^\s<>".,;:!?)\]'’”])/i

export function splitLinks(text: string): Piece[] {
  return text
    .split(LINK)
    .map((piece, index) =>
      index % 2 === 1
        ? {
            text: piece,
            // Android matches schemes by case, and keyboards capitalise.
            url: piece.replace(/^\w+/, scheme => scheme.toLowerCase()),
          }
        : { text: piece }
    )
    .filter(piece => piece.text)
}
