import { ROUTES as CONTRACT } from "@skilled-people/shared"
import { expect, test } from "vitest"
import { apiForFile } from "./api"
import { readOperations, ROUTES } from "./routes"

const api = apiForFile()

test("openapi.json is what the server gives; run vitest with --update to renew it", async () => {
  const document = await api.as().get("/openapi/json")
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot(
    "../openapi.json"
  )
})

test("every route of the contract is served", async () => {
  expect(Object.keys(await readOperations(api)).sort()).toEqual(
    Object.keys(CONTRACT)
      .map(name => name.replace(/:(\w+)/, "{$1}"))
      .sort()
  )
})

test("a route is marked as needing a token exactly when it does", async () => {
  for (const [route, { security }] of Object.entries(
    await readOperations(api)
  )) {
    const [[signedOut]] = ROUTES[route]
    expect(Boolean(security), route).toBe(signedOut === "401 unauthenticated")
  }
})

test("the real server does not call itself a stand-in", async () => {
  expect(await api.as().get("/config")).toEqual({
    operator_email: null,
    sends_mail: false,
    stand_in: false,
  })
})
