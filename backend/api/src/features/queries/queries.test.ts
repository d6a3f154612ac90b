import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { atOnce, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { addMember, QUERY, requestTo } from "../../../test/people"

const api = apiForFile()

async function offered() {
  const [author, helper, other] = await atOnce(3, () => addMember(api))
  const query = await author.post("/queries", {
    ...QUERY,
    tags: [" Pricing "],
    mode: "phone",
  })
  const path = `/queries/${query.id}`
  const offer = await helper.post(`${path}/offers`, {
    id: randomUUID(),
    message: "I can help",
  })
  return { author, helper, other, query, path, offer }
}

test("an offer backs one meeting, with no shared group", async () => {
  const { author, helper, path, offer } = await offered()
  const request = requestTo(helper, { offer_id: offer.id })
  const meeting = await author.post("/meetings", request)
  expect(meeting).toMatchObject({ source: "query", status: "requested" })
  expect((await author.get(path)).offers).toMatchObject([
    { meeting_id: meeting.id },
  ])
  await author.post(`/meetings/${meeting.id}/cancel`)
  expect(await author.outcome("POST", "/meetings", request)).toBe(
    "403 wrong_state"
  )
})

test("an offer serves only the query's author, towards the person who offered", async () => {
  const { author, helper, other, path, offer } = await offered()
  await other.post(`${path}/offers`)
  for (const [from, to] of [
    [other, helper],
    [author, other],
    [helper, author],
  ]) {
    expect(
      await from.outcome(
        "POST",
        "/meetings",
        requestTo(to, { offer_id: offer.id })
      )
    ).toBe("403 forbidden")
  }
})

test("everyone sees who offered, and only the two see the message", async () => {
  const { author, helper, other, path } = await offered()
  for (const member of [author, helper])
    expect((await member.get(path)).offers).toMatchObject([
      { message: "I can help" },
    ])
  const seen = await other.get(path)
  expect(seen).toMatchObject({
    tags: ["pricing"],
    mode: "phone",
    body: "",
    offer_count: 1,
    offers: [{ user: { id: helper.id } }],
  })
  expect(Object.keys(seen.offers[0]).sort()).toEqual([
    "created_at",
    "id",
    "user",
  ])
})

test("a person offers once, and a repeat gives the first offer", async () => {
  const { helper, path, offer } = await offered()
  expect(await helper.post(`${path}/offers`, { id: offer.id })).toEqual(offer)
  expect(await helper.outcome("POST", `${path}/offers`, {})).toBe(
    "403 wrong_state"
  )
})

test("a closed query takes no offer and no meeting, and stays in its author's list", async () => {
  const { author, helper, other, query, path, offer } = await offered()
  expect(await atOnce(2, () => author.post(`${path}/close`))).toMatchObject(
    times(2, () => ({ status: "closed" }))
  )
  expect(await other.outcome("POST", `${path}/offers`, {})).toBe(
    "403 wrong_state"
  )
  expect(
    await author.outcome(
      "POST",
      "/meetings",
      requestTo(helper, { offer_id: offer.id })
    )
  ).toBe("403 wrong_state")
  expect((await author.get("/queries")).items).toMatchObject([
    { id: query.id, status: "closed" },
  ])
  expect((await helper.get("/queries")).items).toEqual([])
})
