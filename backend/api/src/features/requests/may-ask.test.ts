import { expect, test } from "vitest"
import { apiForFile } from "../../../test/api"
import { addMember, addPair, requestTo } from "../../../test/people"

const api = apiForFile()

test("a profile foretells the very answer that a request gets", async () => {
  const { receiver, helper } = await addPair(api)
  const stranger = await addMember(api)

  for (const [asked, code] of [
    [stranger, "no_shared_group"],
    [receiver, "invalid"],
  ]) {
    const { body } = await receiver.call("POST", "/meetings", requestTo(asked))
    expect(body.code).toBe(code)
    expect(await receiver.get(`/users/${asked.id}`)).toMatchObject({
      can_request: false,
      request_refusal: { code, message: body.message },
    })
  }

  expect(await receiver.get(`/users/${helper.id}`)).toMatchObject({
    can_request: true,
    request_refusal: null,
  })
  await receiver.post("/meetings", requestTo(helper))
})
