import { expect, test } from "vitest"
import { atOnce } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { addMember, addSession } from "../../../test/people"

const api = apiForFile()

const register = (member, token) =>
  member.post("/devices", { token, platform: "android" })
const ownersOf = async token =>
  (
    await api.sql("select user_id from device_tokens where token = $1", token)
  ).map(row => row.user_id)

test("a token belongs to the last account that registered it", async () => {
  const [first, second] = await atOnce(2, () => addMember(api))
  for (const member of [first, first, second]) await register(member, "shared")
  await first.post("/auth/logout")
  expect(await ownersOf("shared")).toEqual([second.id])
})

test("signing out removes that device's token and no other", async () => {
  const phone = await addMember(api)
  await register(phone, "phone")
  await register(await addSession(api, phone), "tablet")
  await phone.post("/auth/logout")
  expect([await ownersOf("phone"), await ownersOf("tablet")]).toEqual([
    [],
    [phone.id],
  ])
})
