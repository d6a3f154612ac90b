/** A stretch of a text, and what a tap on it opens. */
export type Link = { start: number; end: number; url: string }

/** Digits with their separators, then any keys to dial after pauses, as in ",,123#". */
const DIGITS =
  /(\(?\+?\d(?:\)?[ \u00a0\u202f./\u2010-\u2013-]?\(?\d)*)((?:,{2,}\*?\d+#)*)/g

// Shapes decide: libphonenumber needs a number's country, which only a "+" gives here.
const INTERNATIONAL = /^\(?\+[1-9](?:\D*\d){7,14}$/
const NATIONAL = /^\(?0\d+[^\d./](?:\D*\d){6,11}$|^0[1-9](?:[./]?\d){8,10}$/
const NORTH_AMERICAN = /^(?:1\D)?\(?[2-9]\d\d\D{1,2}\d{3}\D\d{4}$/
/** Enough for a text that holds nothing else. */
const ANY_NUMBER = /^(?:\D*\d){7,15}$/

const DATE_OR_AMOUNT =
  /^(?:\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:19|20)\d\d)\b|\D000$|^(?:19|20)\d\d\D(?:19|20)\d\d$|^\d\d\.\d\d\D\d\d\.\d\d$/
const CODE_BEFORE = /(?:[\w$€£]|\b(?:id|pin|(?:pass)?code)\W{1,3})$/i
const CODE_AFTER = /^[\w#%]/

/** Phone numbers as people write them, but not dates, amounts or a call's id. */
export function findPhoneNumbers(text: string): Link[] {
  return [...text.matchAll(DIGITS)].flatMap(match => {
    const [whole, number = "", keys = ""] = match
    const [start, end] = [match.index, match.index + whole.length]
    const shapes =
      whole === text ? [ANY_NUMBER] : [INTERNATIONAL, NATIONAL, NORTH_AMERICAN]
    const isPhone =
      shapes.some(shape => shape.test(number)) &&
      (number.includes("+") || !DATE_OR_AMOUNT.test(number)) &&
      !CODE_BEFORE.test(text.slice(0, start)) &&
      !CODE_AFTER.test(text.slice(end))
    if (!isPhone) return []

    // The zero in "+49 (0)30" is dialled only without the country's code.
    const dialled = number.replace(/(?!^)\(0\)|[^+\d]/g, "")
    return { start, end, url: `tel:${dialled}${keys.replaceAll("#", "%23")}` }
  })
}
