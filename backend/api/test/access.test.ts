import { expect, test } from "vitest"
import { apiForFile } from "./api"
import {
  acceptedMeeting,
  addMember,
  addPair,
  letTimePass,
  noteFor,
  QUERY,
} from "./people"
import { addScene, CALLERS, callOf, readOperations, ROUTES } from "./routes"

const api = apiForFile()

test("the table holds every route of the OpenAPI document", async () => {
  expect(Object.keys(ROUTES).sort()).toEqual(
    Object.keys(await readOperations(api)).sort()
  )
})

test.each(Object.keys(ROUTES))(
  "%s answers each caller as the table says",
  async route => {
    const [expected, arrange] = ROUTES[route]
    const scene = await addScene(api)
    const call = callOf(route, await arrange(scene))
    const outcomes = {}
    for (const caller of CALLERS)
      outcomes[caller] = await scene[caller].outcome(...call)
    expect(outcomes).toEqual(
      Object.fromEntries(
        CALLERS.map((caller, index) => [caller, expected[index]])
      )
    )
  }
)

test("what others can read holds no address, code, message or meeting", async () => {
  const { receiver, helper, group } = await addPair(api)
  await api.sql(
    "update groups set invite_code = 'SECRET' where id = $1",
    group.id
  )
  const reader = await addMember(api, { groups: [group] })
  const query = await receiver.post("/queries", QUERY)
  await helper.post(`/queries/${query.id}/offers`, { message: "SECRET" })
  const meeting = await acceptedMeeting(receiver, helper, {
    message: "SECRET",
    place_or_link: "SECRET",
  })
  await letTimePass(api, meeting)
  await receiver.post(`/meetings/${meeting.id}/done`)
  await receiver.post("/notes", noteFor(meeting))

  for (const path of [
    "/feed",
    "/search",
    "/connections",
    "/groups",
    "/intros",
    "/invitations",
    "/contacts",
    "/queries",
    "/meetings?box=incoming",
    "/meetings?box=outgoing",
    `/queries/${query.id}`,
    `/users/${helper.id}`,
    `/users/${helper.id}/notes?box=received`,
    `/users/${receiver.id}/notes?box=sent`,
  ]) {
    expect(JSON.stringify(await reader.get(path)), path).not.toMatch(
      new RegExp(`@|SECRET|argon2|${meeting.id}|${meeting.thread_id}`)
    )
  }
})
