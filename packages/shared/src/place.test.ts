import { expect, test } from "vitest"
import { briefPlace } from "./place"

const CALL = "https://call.example/l/19%3ameeting_x@thread.v2/0?pwd=a.1"
const INVITATION = `Calls Need help?<https://call.example/JoinHelp>
Join the meeting now<${CALL}>
Meeting ID: 202 555 0199
Dial in by phone
+1 202-555-0143,,123456789# United States`
const MAP = `https://maps.example/${"a".repeat(150)}`

test.each([
  [
    "online",
    "Room 4, or https://call.example",
    "Room 4, or https://call.example",
  ],
  ["online", INVITATION, CALL],
  ["phone", INVITATION, "+1 202-555-0143,,123456789#"],
  ["in_person", "🙂".repeat(121), `${"🙂".repeat(120)} …`],
  ["in_person", MAP, MAP],
  ["in_person", `The café, ${MAP} upstairs`, `The café, ${MAP} …`],
] as const)("a place in brief: %s, case %#", (mode, place, brief) => {
  expect(briefPlace(place, mode)).toBe(brief)
})
