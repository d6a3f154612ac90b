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
  ["\u2800\u2800", undefined],
  ["\u3164 \uffa0\u115f\u1160", undefined],
  ["\u034f\u180e\u200d\ufe0f\u{e0020}", undefined],
  ["\ufffc\u{1d159}", undefined],
  ["⠁⠙⠁\u2800⠟", "⠁⠙⠁\u2800⠟"],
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
  ["#fundraising #grants #seo", ["fundraising", "grants", "seo"]],
  ["#SEO#grants, ＃設計 #3d", ["seo", "grants", "設計", "3d"]],
  ["#C# #F#", ["c#", "f#"]],
  ["grant writing #seo", ["grant writing", "seo"]],
  ["c#.net, c# tooling, #1 seller", ["c#.net", "c# tooling", "#1 seller"]],
  ["SQL · UI/UX | col·laboració", ["sql", "ui/ux", "col·laboració"]],
  ["1. SQL\n2) 3.5 mm audio\n▪\ufe0f Go", ["sql", "3.5 mm audio", "go"]],
  ["#", []],
])("the list %j is %j", (pasted, tags) => {
  expect(splitTags(pasted)).toEqual(tags)
})

test.each([
  [" Mia.Roth@Harbor.Example ", "mia.roth@harbor.example"],
  ["o'brien+help@harbor.example", "o'brien+help@harbor.example"],
  ["mia", undefined],
  ["mia@harbor", undefined],
  ["a@harbor.example, b@harbor.example", undefined],
  ["a@harbor.example\r\nBcc: b@harbor.example", undefined],
  ["Ada Quill <ada@harbor.example>", "ada@harbor.example"],
  ['"Quill, Ada (Sales)" <Ada@Harbor.Example>; ', "ada@harbor.example"],
  ["ada@harbor.example <ada@harbor.example>", "ada@harbor.example"],
  ["Ada Quill (ada@harbor.example)", "ada@harbor.example"],
  ["Ada Quill [mailto:ada@harbor.example]", "ada@harbor.example"],
  ["mailto:ada@harbor.example?subject=Hello", "ada@harbor.example"],
  ["ada@harbor.example.", "ada@harbor.example"],
  ["ada quill@harbor.example", undefined],
  ["Ada <a@harbor.example>, Bo <b@harbor.example>", undefined],
  ["a@harbor.example <b@other.example>", undefined],
  ['"a@harbor.example"@other.example', undefined],
])("the address %j is %j", (typed, address) => {
  expect(addressField.safeParse(typed).data).toBe(address)
})
