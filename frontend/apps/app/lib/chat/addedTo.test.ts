import { addedTo } from "./addedTo"

test.each([
  ["See you at 5.", " See you at 5. ", ""],
  ["See you at 5.", "See you at 5.\nBring the ", "Bring the "],
  ["See you at 5.", "See you at 5.Bring it", "Bring it"],
  ["See you at 5.", "Sorry! See you at 5.", "Sorry! "],
  ["明天见。", "明天见。带上计划", "带上计划"],
  ["See you at 5.", "See you at 5.30", undefined],
  ["See you at 5.", "See you at 6.", undefined],
  ["ok", "okay", undefined],
  ["ok", "Have a look", undefined],
])("after %p arrived, %p adds %p", (sent, typed, added) => {
  expect(addedTo(sent, typed)).toBe(added)
})
