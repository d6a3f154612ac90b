import { findLinks } from "./links"
import type { MeetingMode } from "./meetings"
import type { Link } from "./phone-numbers"

const BRIEF_LENGTH = 120
/** An invitation's own link follows such words; its help pages and local numbers do not. */
const JOIN_BEFORE = /\bjoin[^/]{0,60}$/i

function wayIn(
  place: string,
  links: Link[],
  mode: MeetingMode
): Link | undefined {
  if (mode === "in_person") return undefined
  const scheme = mode === "phone" ? "tel:" : "http"
  const fitting = links.filter(({ url }) => url.startsWith(scheme))
  const named = fitting.find(({ start }) =>
    JOIN_BEFORE.test(place.slice(0, start))
  )
  return named ?? fitting[0] ?? links[0]
}

/** A short place as it is; of a pasted invitation, its link or number; else how it begins. */
export function briefPlace(place: string, mode: MeetingMode): string {
  const opening = Array.from(place).slice(0, BRIEF_LENGTH).join("")
  if (opening === place) return place

  const links = findLinks(place)
  const link = wayIn(place, links, mode)
  if (link) return place.slice(link.start, link.end)

  // Half a link would lead somewhere else.
  const cut = Math.max(
    opening.length,
    ...links.filter(({ start }) => start < opening.length).map(({ end }) => end)
  )
  return cut < place.length ? `${place.slice(0, cut).trimEnd()} …` : place
}
