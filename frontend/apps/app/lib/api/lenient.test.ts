import {
  groupSchema,
  incomingFrameSchema,
  meetingSchema,
  pageSchema,
  profileSchema,
} from "@skilled-people/shared"
import { errorFromBody } from "./errors"
import { lenient } from "./lenient"

const meeting = meetingSchema.pick({ status: true, turn: true, actions: true })
const away = { code: "away", message: "Maya is away." }

test("unknown fields, actions and turns are left out", () => {
  expect(
    lenient(meeting).parse({
      status: "requested",
      turn: "both",
      actions: ["snooze", "cancel"],
      colour: "teal",
    })
  ).toEqual({ status: "requested", turn: null, actions: ["cancel"] })
})

test("a row that cannot be read does not cost its list", () => {
  const known = { status: "done", turn: "you", actions: ["thank"] }
  const items = [{ ...known, status: "lapsed" }, known]
  expect(lenient(pageSchema(meeting)).parse({ items, next: "a" })).toEqual({
    items: [known],
    next: "a",
  })
})

test.each([
  [groupSchema.pick({ kind: true }), { kind: "club" }],
  [meetingSchema.pick({ source: true }), { source: "event" }],
  [profileSchema.pick({ request_refusal: true }), { request_refusal: away }],
  [incomingFrameSchema, { type: "error", ...away }],
])("an open enum keeps a value that is new (%#)", (schema, value) => {
  expect(lenient<object>(schema).parse(value)).toEqual(value)
})

test("an unknown error keeps its message", () => {
  expect(errorFromBody({ ...away, until: "May" })).toMatchObject(away)
})

test.each([
  undefined,
  "<h1>Log in to the Wi-Fi</h1>",
  { message: "Bad gateway" },
  { code: 502, message: "Bad gateway" },
])("%p is not the API's answer", body => {
  expect(errorFromBody(body).code).toBe("unreachable")
})
