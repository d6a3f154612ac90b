import { expect, test } from "vitest"
import { PASSWORD } from "../../../test/accounts"
import { apiForFile } from "../../../test/api"
import { uniqueAddress } from "../../../test/people"
import { findBrokenInvariants } from "../../features/invariants"
import { createStandIn } from "."

const api = apiForFile({ createStandIn })

const login = (email, password) =>
  api.as().outcome("POST", "/auth/login", { email, password })

async function addressAfter(token) {
  const session = await api.as().post("/auth/magic/verify", { token })
  return (await api.as(session.token).get("/me")).email
}

test("any magic token signs in the first sample person, or whoever last asked", async () => {
  const { sample_people, stand_in } = await api.as().get("/config")
  expect(stand_in).toBe(true)
  expect(await addressAfter("anything")).toBe(sample_people[0].email)
  const email = uniqueAddress()
  await api.as().post("/auth/magic-link", { email })
  expect(await addressAfter("anything")).toBe(email)
})

test("sample people sign in, and both sign-in errors occur", async () => {
  const { sample_people } = await api.as().get("/config")
  for (const { email, password } of sample_people)
    expect(await login(email, password)).toBe("200")
  expect(await login(sample_people[0].email, PASSWORD)).toBe(
    "401 bad_credentials password"
  )
  const email = uniqueAddress()
  await api.as().post("/auth/signup", { email, password: PASSWORD })
  expect(await login(email, PASSWORD)).toBe("403 unconfirmed")
})

test("its meetings are in every state, one just passed, and the points add up", async () => {
  const meetings = await api.sql(
    "select status, scheduled_at < now() as passed from meetings"
  )
  expect(new Set(meetings.map(meeting => meeting.status))).toEqual(
    new Set(["requested", "accepted", "declined", "cancelled", "done"])
  )
  expect(meetings).toContainEqual({ status: "accepted", passed: true })
  expect(await findBrokenInvariants(api.db)).toEqual([])
})
