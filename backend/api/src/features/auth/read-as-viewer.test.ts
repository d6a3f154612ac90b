import { describe, expect, test } from "vitest"
import { apiForFile } from "../../../test/api"
import { addMember, addPair, QUERY, requestTo } from "../../../test/people"

const api = apiForFile()

async function memberWithItems() {
  const { receiver, helper } = await addPair(api)
  await receiver.post("/meetings", requestTo(helper))
  await receiver.post("/queries", QUERY)
  return receiver
}

function idleFor(member, days) {
  return api.sql(
    "update sessions set last_used_at = last_used_at - make_interval(days => $2) where user_id = $1",
    member.id,
    days
  )
}

describe.each(["/feed?limit=1", "/meetings?box=outgoing", "/users/me"])(
  "GET %s",
  path => {
    test("renews an idle session, and refuses a lapsed one", async () => {
      const member = await memberWithItems()
      const answer = await member.get(path)
      expect(JSON.stringify(answer)).toContain(member.id)
      for (const days of [89, 89]) {
        await idleFor(member, days)
        expect(await member.get(path)).toEqual(answer)
      }
      await idleFor(member, 91)
      expect(await member.outcome("GET", path)).toBe("401 unauthenticated")
    })

    test("refuses a token that was signed out, deleted or never given", async () => {
      const [signedOut, deleted] = [
        await memberWithItems(),
        await memberWithItems(),
      ]
      await signedOut.post("/auth/logout")
      await deleted.delete("/me")
      for (const caller of [signedOut, deleted, api.as("made-up")]) {
        expect(await caller.outcome("GET", path)).toBe("401 unauthenticated")
      }
    })
  }
)

test.each(["/feed?cursor=x", "/feed?limit=0", "/meetings", "/users/nobody"])(
  "GET %s refuses a dead token before its bad parameter",
  async path => {
    const member = await addMember(api)
    expect(await member.outcome("GET", path)).toMatch(/^422 invalid/)
    await member.post("/auth/logout")
    expect(await member.outcome("GET", path)).toBe("401 unauthenticated")
  }
)
