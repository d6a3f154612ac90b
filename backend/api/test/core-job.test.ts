import { expect, test } from "vitest"
import { PASSWORD, signInByMail } from "./accounts"
import { apiForFile } from "./api"
import { addGroup, letTimePass, NOTE, requestTo } from "./people"

const api = apiForFile()

async function newcomer(email, name, skills) {
  const member = await signInByMail(api, email, PASSWORD)
  const { id } = await member.put("/users/me", { name, skills })
  return { ...member, id }
}

test("two newcomers go from request to thank-you note, and score 10 and 2", async () => {
  const group = await addGroup(api, {
    domain: "harbor.example",
    code: "TIDE-7Q4M",
  })
  const lena = await newcomer("lena@harbor.example", "Lena Brandt", ["sql"])
  const maya = await newcomer("maya@home.example", "Maya Okafor", [
    "negotiation",
    "hiring",
  ])
  await lena.post(`/groups/${group.id}/join`)
  await maya.post(`/groups/${group.id}/join`, { invite_code: " tide-7q4m " })

  const { items } = await lena.get("/search?q=nego")
  expect(items).toMatchObject([{ id: maya.id, can_request: true }])

  const meeting = await lena.post("/meetings", requestTo(maya))
  expect(meeting).toMatchObject({
    status: "requested",
    shared_group: "Harbor Labs",
  })
  expect((await maya.get("/me")).badge).toBe(1)
  await api.mail.next("maya@home.example", /Lena Brandt asks for your help/)

  const time = meeting.proposed_times[1]
  expect(
    await maya.post(`/meetings/${meeting.id}/accept`, { time })
  ).toMatchObject({
    status: "accepted",
    scheduled_at: time,
  })
  await letTimePass(api, meeting)
  expect((await lena.post(`/meetings/${meeting.id}/done`)).actions).toEqual([
    "thank",
  ])

  const note = await lena.post("/notes", {
    meeting_id: meeting.id,
    text: NOTE,
    skills: ["hiring"],
  })
  expect((await lena.get("/me")).points).toBe(2)
  expect(await maya.get("/me")).toMatchObject({
    points: 10,
    skills: [
      { tag: "hiring", endorse_count: 1 },
      { tag: "negotiation", endorse_count: 0 },
    ],
  })
  expect((await maya.get("/feed")).items).toMatchObject([
    { type: "note", note: { id: note.id } },
  ])
  await api.mail.next("maya@home.example", /Lena Brandt thanked you/)
})
