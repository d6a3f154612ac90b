import { expect, test } from "vitest"
import { addressField, lineField } from "./fields"
import { LENGTHS } from "./limits"
import { noteContentSchema } from "./notes"
import { cleanTag, countCharacters, splitTags } from "./text"

test.each([
  ["a".repeat(19) + " ", 19],
  ["e\u0301".repeat(19), 19],
  ["🙂".repeat(19), 19],
  ["🙂".repeat(20), 20],
  [`${"a".repeat(9)}\r\n${"a".repeat(9)}`, 19],
  [`\n${"a".repeat(20)}\n`, 20],
])("the counter and the note's rule agree on %j", (text, count) => {
  expect(countCharacters(text)).toBe(count)
  expect(noteContentSchema.safeParse({ text }).success).toBe(count >= 20)
})

test.each([
  [" Machine \t Learning ", "machine learning"],
  ["C++", "c++"],
  [".NET", ".net"],
  ["CAFE\u0301", "café"],
  ["\u200bsql", "sql"],
])("the tag %j is %j", (typed, tag) => {
  expect(cleanTag(typed)).toBe(tag)
})

test.each([
  ["Mia\u0085Roth", "Mia Roth"],
  ["Mia\u009bRoth", undefined],
  ["Mia\u0000Roth", undefined],
])("the name %j is %j", (typed, name) => {
  expect(lineField(LENGTHS.name).safeParse(typed).data).toBe(name)
})

test("a pasted list gives its distinct tags", () => {
  expect(splitTags("- SQL\n- C++, c;; sql、設計")).toEqual([
    "sql",
    "c++",
    "c",
    "設計",
  ])
})

test.each([
  [" Mia.Roth@Harbor.Example ", "mia.roth@harbor.example"],
  ["o'brien+help@harbor.example", "o'brien+help@harbor.example"],
  ["mia", undefined],
  ["mia@harbor", undefined],
  ["a@harbor.example, b@harbor.example", undefined],
  ["a@harbor.example\r\nBcc: b@harbor.example", undefined],
  ["Mia <mia@harbor.example>", undefined],
  ['"a@harbor.example"@other.example', undefined],
])("the address %j is %j", (typed, address) => {
  expect(addressField.safeParse(typed).data).toBe(address)
})
