import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { apiForFile } from "../../../test/api"
import {
  addTrio,
  introOf,
  pastNoteTo,
  QUERY,
  requestTo,
} from "../../../test/people"

const api = apiForFile()

test("a receipt gives what an id made, once it has, and only to its sender", async () => {
  const { introducer: sender, receiver, helper } = await addTrio(api)
  const query = await helper.post("/queries", QUERY)
  const request = requestTo(helper)

  for (const [kind, path, body, more] of [
    ["meeting", "/meetings", request, { message: request.message }],
    ["note", "/notes", pastNoteTo(helper)],
    ["query", "/queries", QUERY],
    ["offer", `/queries/${query.id}/offers`, { message: "Gladly." }],
    ["intro", "/intros", introOf(receiver, helper)],
  ]) {
    const id = randomUUID()
    const receipt = `/receipts/${id}`
    expect(await sender.outcome("GET", receipt)).toBe("404 not_found")
    const made = await sender.post(path, { ...body, id })
    expect(await sender.get(receipt)).toEqual({ [kind]: made, ...more })
    expect(await helper.outcome("GET", receipt)).toBe("404 not_found")
  }
})
