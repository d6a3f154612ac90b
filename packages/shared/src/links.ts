import { LinkifyIt, REBuilder, type Match } from "linkify-it"
import { findPhoneNumbers, type Link } from "./phone-numbers"

/** Only these schemes are tappable. Chinese and Japanese put no space before one. */
class WebAndPhoneLinks extends REBuilder {
  override get_schema_search(): RegExp {
    return /(^|\W)(https?:|tel:)/gi
  }
}

const AFTER_TEL = /^\+?[\d().,*#-]*[\d#]/
/** Beside the countries' endings and the oldest ones, which the library knows. */
const NEWER_ENDINGS =
  "app blog cloud design dev example gle link online page site studio tech xyz"
/** Without a path, these endings more often belong to a file or to the next sentence. */
const FILE_OR_WORD = /\.(md|py|sh|rs|cc|ml|tf|ps|am|is|in|to|so|do|my)$/
const CJK_BEFORE_HOST = /^[^./]*[\u2e80-\u9fff\uac00-\ud7af](?=[a-z\d])/i

const linkify = new LinkifyIt({
  rebuilder: new WebAndPhoneLinks(),
  fuzzyLink: true,
})
  .tlds(NEWER_ENDINGS.split(" "), true)
  .add("tel:", {
    validate: (text, start) =>
      AFTER_TEL.exec(text.slice(start))?.[0].length ?? 0,
  })

/** Tells "plan.example/q1" from "README.md", "ASP.NET" and "Thanks.It helped". */
function isMeantAsAddress(raw: string): boolean {
  if (/^www\./i.test(raw)) return true
  const [host = "", path] = raw.split(/[/?#]/)
  return !/[A-Z][^.]*$/.test(host) && (!!path || !FILE_OR_WORD.test(host))
}

function toLink({ schema, raw, index, lastIndex: end }: Match): Link | [] {
  // A mail address is matched only so that no part of it passes for a site.
  if (schema === "mailto:") return []
  // Android matches schemes by case, and keyboards capitalise.
  if (schema)
    return { start: index, end, url: schema + raw.slice(schema.length) }

  const address = raw.replace(CJK_BEFORE_HOST, "")
  if (!isMeantAsAddress(address)) return []
  return { start: end - address.length, end, url: `https://${address}` }
}

/** The web addresses and phone numbers in a text, with or without their scheme, in order. */
export function findLinks(text: string): Link[] {
  const matches = linkify.match(text) ?? []
  const numbers = findPhoneNumbers(text).filter(({ start, end }) =>
    matches.every(match => match.lastIndex <= start || end <= match.index)
  )
  return [...matches.flatMap(toLink), ...numbers].sort(
    (a, b) => a.start - b.start
  )
}
