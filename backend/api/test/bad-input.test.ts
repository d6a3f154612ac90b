import { randomUUID } from "node:crypto"
import { beforeAll, expect, test } from "vitest"
import { apiForFile } from "./api"
import { addMember } from "./people"
import { addScene, CALLERS, callOf, readOperations, ROUTES } from "./routes"

const api = apiForFile()

const NUL = "a\0b"
const WRONG_TYPES = {
  string: [7, true, {}, ["x"], NUL, "x\ud800", "x".repeat(3000)],
  boolean: ["yes", 7, {}, []],
  array: ["x", 7, {}, [7], [null], [[]], [NUL]],
}
const BAD_PARAMETERS = {
  limit: ["0", "51", "-1", "1.5", "x", "1e99"],
  cursor: ["x", "\0", ...["null", "[]", "{}", "7"].map(encodeCursor)],
}
const BAD_IDS = [
  "nonsense",
  "%00",
  "%ff",
  "%",
  "1'",
  "0".repeat(3000),
  randomUUID(),
]

// Values that a lax check lets through and the database then cannot take.
const EXTREMES = [
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59-23:59",
  "2023-02-30T00:00:00.000Z",
  "0000-01-01",
  NUL,
  "\ud800",
  2 ** 31,
  -(2 ** 53),
  0.5,
  null,
]
const CURSOR_KEY = {
  at: "2024-01-01T00:00:00.000Z",
  id: randomUUID(),
  urgency: 0,
  seq: 1,
  points: 0,
  email: "a",
  name: "a",
  outside: false,
  closed: false,
}

function encodeCursor(json) {
  return Buffer.from(json).toString("base64url")
}

function typeOf({ type, anyOf }) {
  return anyOf ? typeOf(anyOf[0]) : [type].flat()[0]
}

function bodySchemaOf({ requestBody }) {
  return requestBody?.content["application/json"]?.schema
}

/** Changes to a well-formed call, each of which must be refused. */
function* faultsOf(operation, { query, body }) {
  for (const { name, in: place, required } of operation.parameters ?? []) {
    if (place === "path") {
      yield* BAD_IDS.map(id => ({ id }))
    } else {
      const values = BAD_PARAMETERS[name] ?? [NUL, "x".repeat(3000)]
      yield* values.map(value => ({ query: { ...query, [name]: value } }))
      if (required) yield { query: { ...query, [name]: "" } }
    }
  }

  const schema = bodySchemaOf(operation)
  if (!schema) return
  yield* ["{", '{"a":1,}', "\0", "[]", "7", '"x"'].map(body => ({ body }))
  for (const [name, field] of Object.entries(schema.properties)) {
    const values = [...WRONG_TYPES[typeOf(field)]]
    if (field.format) values.push("nonsense")
    if (name in body && schema.required?.includes(name)) values.push(null)
    yield* values.map(value => ({ body: { ...body, [name]: value } }))
  }
}

/** Changes that a route may take or refuse, but must survive. */
function* odditiesOf(operation, { query, body }) {
  if (operation.parameters?.some(({ name }) => name === "cursor")) {
    for (const [name, usual] of Object.entries(CURSOR_KEY)) {
      for (const value of EXTREMES.filter(
        value => typeof value === typeof usual
      )) {
        yield {
          query: {
            ...query,
            cursor: encodeCursor(
              JSON.stringify({ ...CURSOR_KEY, [name]: value })
            ),
          },
        }
      }
    }
  }
  for (const [name, field] of Object.entries(
    bodySchemaOf(operation)?.properties ?? {}
  )) {
    yield* EXTREMES.map(value => ({
      body: { ...body, [name]: typeOf(field) === "array" ? [value] : value },
    }))
  }
}

const operations = {}
beforeAll(async () => {
  Object.assign(operations, await readOperations(api))
})

test.each(Object.keys(ROUTES))(
  "%s refuses bad input with a 4xx, and never fails",
  async route => {
    const [outcomes, arrange] = ROUTES[route]
    const scene = await addScene(api)
    const caller = scene[CALLERS[outcomes.indexOf("200")]]
    const valid = await arrange(scene)

    const wrong = []
    async function attempt(change, isFine) {
      const { status, body } = await caller.call(
        ...callOf(route, { ...valid, ...change })
      )
      const explained = status === 200 || (body.code && body.message)
      if (!isFine(status) || !explained)
        wrong.push(`${status} ${JSON.stringify(change).slice(0, 300)}`)
    }
    const isRefusal = status => status >= 400 && status < 429
    for (const fault of faultsOf(operations[route], valid))
      await attempt(fault, isRefusal)
    // It was the fault that was refused each time, and not the rest of the call.
    await attempt({}, status => status === 200)
    for (const oddity of odditiesOf(operations[route], valid))
      await attempt(oddity, status => status < 500)
    expect(wrong).toEqual([])
  }
)

test("malformed JSON, a bad value and an unknown route each have their code", async () => {
  const member = await addMember(api)
  expect(await member.outcome("POST", "/queries", "{")).toBe("400 malformed")
  expect(await member.outcome("POST", "/queries", { title: "Hi" })).toBe(
    "422 invalid title"
  )
  expect(await member.outcome("GET", "/feed?cursor=x")).toBe(
    "422 invalid cursor"
  )
  expect(await member.outcome("GET", "/nowhere")).toBe("404 not_found")
  expect(await member.outcome("DELETE", "/feed")).toBe("404 not_found")
})
