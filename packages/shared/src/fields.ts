import * as z from "zod"
import { LENGTHS, type Length } from "./limits"
import { cleanAddress, cleanLine, cleanTag, cleanText, isBlank } from "./text"

// PostgreSQL cannot store NUL or half a surrogate pair; other controls garble mail.
const UNSTORABLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\ud800-\udfff]/u

function boundedText(
  { min, max }: Length,
  clean: (text: string) => string
): z.ZodString {
  return z
    .string("Fill this in.")
    .overwrite(clean)
    .superRefine((text, context) => {
      const count = isBlank(text) && min > 0 ? 0 : Array.from(text).length
      if (UNSTORABLE.test(text)) {
        context.addIssue(
          "This holds an invisible control character. Retype it."
        )
      } else if (count < min) {
        context.addIssue(
          min === 1 ? "Fill this in." : `Write at least ${min} characters.`
        )
      } else if (count > max) {
        context.addIssue(`Use at most ${max} characters.`)
      }
    })
    .meta({ minLength: min, maxLength: max })
}

export function lineField(length: Length): z.ZodString {
  return boundedText(length, cleanLine)
}

export function paragraphField(length: Length): z.ZodString {
  return boundedText(length, cleanText)
}

/** Spaces count in a password, so it is normalised but never trimmed. */
export const passwordField = boundedText(LENGTHS.password, password =>
  password.normalize("NFC")
)

const tagField = boundedText(LENGTHS.tag, cleanTag)

/** Tags that are equal once cleaned count as one. */
export const tagsField = z
  .array(tagField, "Give the skills as a list.")
  .overwrite(tags => [...new Set(tags)])

const ADDRESS_HINT = "Enter one e-mail address, like name@example.org."
// Any script is welcome; only what would split or quote an address in a header is not.
const ADDRESS =
  /^[^\s@<>()[\]\\,;:".]+(?:\.[^\s@<>()[\]\\,;:".]+)*@(?:[a-z0-9\u00a1-\uffff-]+\.)+[a-z0-9\u00a1-\uffff-]{2,}$/
// Mail drops these from a domain, so one mailbox would have endless names. Joiners stay.
const INVISIBLE_IN_DOMAIN =
  /@.*(?![\u200c\u200d])\p{Default_Ignorable_Code_Point}/u

export const addressField = z
  .string(ADDRESS_HINT)
  .overwrite(cleanAddress)
  .refine(
    address =>
      address.length <= 254 &&
      ADDRESS.test(address) &&
      !INVISIBLE_IN_DOMAIN.test(address) &&
      !/\s/.test(address) &&
      !UNSTORABLE.test(address),
    ADDRESS_HINT
  )
  .meta({ format: "idn-email" })

export const idField = z.guid("That is not a valid id.").toLowerCase()

export const instantField = z.iso.datetime({
  offset: true,
  error: "Give a date and time with its offset, like 2027-03-16T09:00:00Z.",
})

const NOT_OUR_LINK = "That is not a link from this app."

export const tokenField = z
  .string("Paste the link from your mail.")
  .trim()
  .min(1, "Paste the link from your mail.")
  .max(512, NOT_OUR_LINK)
  .refine(token => !UNSTORABLE.test(token), NOT_OUR_LINK)
