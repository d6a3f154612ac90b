import { expect, test } from "vitest"
import { idsOf } from "./answers"
import { apiForFile } from "./api"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  introOf,
  letTimePass,
  noteFor,
  pastNoteTo,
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

  // Each private list gets a row that is the reader's business, or one that is not.
  const introducer = await addMember(api, { groups: [group] })
  await introducer.post(
    "/intros",
    introOf(receiver, helper, { message: "SECRET" })
  )
  const intro = await reader.post("/intros", introOf(helper, introducer))
  await introducer.post(
    "/notes",
    pastNoteTo(await addAddress(api, helper), { invitee_name: "SECRET" })
  )
  const waiting = await introducer.post(
    "/notes",
    pastNoteTo(await addAddress(api, reader), { invitee_name: "SECRET" })
  )
  expect(idsOf((await reader.get("/intros")).items)).toEqual([intro.id])
  expect(idsOf((await reader.get("/invitations")).items)).toEqual([waiting.id])
  expect((await introducer.get("/contacts")).items).toHaveLength(2)
  const meetings = await api.sql(
    "select id, thread_id from meetings where $1 in (receiver_id, helper_id)",
    helper.id
  )
  expect(meetings).toHaveLength(3)
  const secrets = ["@", "SECRET", "argon2", ...meetings.flatMap(Object.values)]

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
    `/notes/check?receiver_id=${helper.id}`,
    `/users/${helper.id}`,
    `/users/${helper.id}/notes?box=received`,
    `/users/${receiver.id}/notes?box=sent`,
  ]) {
    expect(JSON.stringify(await reader.get(path)), path).not.toMatch(
      new RegExp(secrets.join("|"))
    )
  }
})
