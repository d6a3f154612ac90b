import { expect, test } from "vitest"
import { apiForFile } from "../../test/api"
import { acceptedMeeting, addPair } from "../../test/people"

const api = apiForFile()

test("changes to a meeting are limited, since each sends mail", async () => {
  const { receiver, helper } = await addPair(api)
  const path = `/meetings/${(await acceptedMeeting(receiver, helper)).id}`
  for (let room = 1; room <= 10; room++) {
    await receiver.patch(path, { place_or_link: `Room ${room}` })
  }
  const change = { place_or_link: "The roof" }
  expect(await receiver.outcome("PATCH", path, change)).toBe("429 rate_limited")
  expect(await helper.patch(path, change)).toMatchObject(change)
})
