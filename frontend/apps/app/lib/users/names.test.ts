import { initials, shortName } from "./names"

test.each([
  ["Lena Brandt", "Lena", "LB"],
  ["Dr. Priya Nair", "Dr. Priya Nair", "DN"],
  ["ليلى عبد الرحمن", "ليلى", "ل\u200cا"],
  ["𠮷".repeat(80), `${"𠮷".repeat(19)}…`, "𠮷"],
])("%s is %s in a sentence, and %s in an avatar", (name, short, letters) => {
  expect(shortName({ id: "", name, photo_url: null })).toBe(short)
  expect(initials(name)).toBe(letters)
})
