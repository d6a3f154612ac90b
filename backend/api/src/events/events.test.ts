import { once } from "node:events"
import { SIGNED_OUT_CLOSE_CODE } from "@skilled-people/shared"
import { expect, onTestFinished, test, vi } from "vitest"
import { PASSWORD, signInByMail } from "../../test/accounts"
import { atOnce, tally, times } from "../../test/answers"
import { startApi, apiForFile } from "../../test/api"
import {
  addMember,
  addPair,
  addSession,
  addTrio,
  doneMeeting,
  introOf,
  noteFor,
  QUERY,
  requestTo,
} from "../../test/people"
import { connect, PATIENCE } from "../../test/sockets"

const api = apiForFile()

test("each step of a meeting reaches its two people as an event with no text, and nobody else", async () => {
  const { receiver, helper, group } = await addPair(api)
  const bystander = await addMember(api, { groups: [group] })
  const peers = await Promise.all(
    [receiver, helper, bystander].map(member => connect(api, member))
  )
  const meeting = await doneMeeting(api, receiver, helper)
  await receiver.post("/notes", noteFor(meeting))

  const steps = ["request", "message", "meeting", "note"].map(kind => ({
    type: "event",
    kind,
    meeting_id: meeting.id,
  }))
  for (const { frames } of peers.slice(0, 2)) {
    await vi.waitFor(
      () => expect(frames).toEqual(expect.arrayContaining(steps)),
      PATIENCE
    )
  }
  const query = await bystander.post("/queries", QUERY)
  await helper.post(`/queries/${query.id}/offers`)
  expect(await peers[2].received(1)).toEqual([
    { type: "event", kind: "offer", query_id: query.id },
  ])
})

test("an introducer hears of the status, but never the meeting's id", async () => {
  const { introducer, receiver, helper } = await addTrio(api)
  const peer = await connect(api, introducer)
  await introducer.post("/intros", introOf(receiver, helper))
  const [{ meeting_id }] = (await helper.get("/intros")).items
  await helper.post(`/meetings/${meeting_id}/decline`)
  expect(await peer.received(2)).toEqual(
    times(2, () => ({ type: "event", kind: "intro" }))
  )
})

test("signing out closes that session's sockets and no others", async () => {
  const { receiver, helper } = await addPair(api)
  const meeting = await receiver.post("/meetings", requestTo(helper))
  const laptop = await connect(api, await addSession(api, receiver), meeting)
  const phone = [
    await connect(api, receiver),
    await connect(api, receiver, meeting),
  ]
  laptop.say("Before")
  for (const peer of phone) await peer.received(1)
  await receiver.post("/auth/logout")
  for (const peer of phone)
    expect(await peer.closed).toBe(SIGNED_OUT_CLOSE_CODE)
  expect((await connect(api, receiver)).status).toBe(401)
  laptop.say("Still here")
  expect((await laptop.received(2))[1].text).toBe("Still here")
})

test.each([
  ["deleting the account", member => member.delete("/me")],
  ["setting a password", member => signInByMail(api, member.email, PASSWORD)],
])("%s closes the sockets of other devices", async (_, act) => {
  const member = await addMember(api)
  const peer = await connect(api, await addSession(api, member))
  await act(member)
  expect(await peer.closed).toBe(SIGNED_OUT_CLOSE_CODE)
})

test("a session that ends while its socket opens is told that it ended", async () => {
  const member = await addMember(api)
  const { query } = api.db
  // The first look-up of the session is the last to find it.
  const spy = vi.spyOn(api.db, "query").mockImplementation(async (...args) => {
    const rows = await query(...args)
    if (rows[0]?.sessionId) {
      spy.mockRestore()
      await api.sql(
        "update sessions set token_hash = id::text where user_id = $1",
        member.id
      )
    }
    return rows
  })
  const peer = await connect(api, member)
  expect(await peer.closed).toBe(SIGNED_OUT_CLOSE_CODE)
})

test("a session holds at most 50 sockets, and another session has its own", async () => {
  const member = await addMember(api)
  const peers = await atOnce(52, () => connect(api, member))
  expect(tally(peers.map(peer => peer.status))).toEqual({ 101: 50, 429: 2 })
  expect((await connect(api, await addSession(api, member))).status).toBe(101)

  peers.find(peer => peer.socket).socket.close()
  await expect
    .poll(async () => (await connect(api, member)).status, PATIENCE)
    .toBe(101)
})

test("a socket that answers no ping is dropped, and one that answers stays", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] })
  const own = await startApi()
  onTestFinished(() => {
    vi.useRealTimers()
    return own.stop()
  })
  const member = await addMember(own)
  const dead = await connect(own, member, undefined, { autoPong: false })
  const live = await connect(own, member)

  for (let beat = 0; beat < 3; beat++) {
    vi.advanceTimersByTime(30_000)
    await once(live.socket, "ping")
    // The answer to our own ping shows that the server has read our pong.
    live.socket.ping()
    await once(live.socket, "pong")
  }
  expect(await dead.closed).toBe(1006)
  expect(live.socket.readyState).toBe(live.socket.OPEN)
})
