import { initials, shortName } from "./names"

test.each([
  ["Lena Brandt", "Lena", "LB"],
  ["Dr. Priya Nair", "Dr. Priya Nair", "PN"],
  ["Prof Ade Okoro", "Prof Ade Okoro", "AO"],
  ["Professor Dr.-Ing. Adebayo Okoro", "Adebayo", "AO"],
  ["MRS Okoro", "MRS Okoro", "O"],
  ["Md Rafiq Islam", "Md Rafiq Islam", "RI"],
  ["J Okoro", "J Okoro", "JO"],
  ["J.R. Okoro Jr.", "J.R. Okoro Jr.", "JO"],
  ["Okoro, Ade", "Okoro, Ade", "OA"],
  ["Ade Okoro, PhD", "Ade", "AO"],
  ["🌻 Ade✨ Okoro | Hiring", "Ade", "AO"],
  ['(Dr) "Ade" Okoro (she/her)', "Ade", "AO"],
  ["Anne-Marie O’Neill", "Anne-Marie", "AO"],
  ["प्रिया नायर", "प्रिया", "पन"],
  ["Prof", "Prof", "P"],
  ["🌻", "🌻", ""],
  ["ليلى عبد الرحمن", "ليلى", "ل\u200cا"],
  ["𠮷".repeat(80), `${"𠮷".repeat(19)}…`, "𠮷"],
])("%s is %s in a sentence, and %s in an avatar", (name, short, letters) => {
  expect(shortName({ id: "", name, photo_url: null })).toBe(short)
  expect(initials(name)).toBe(letters)
})
