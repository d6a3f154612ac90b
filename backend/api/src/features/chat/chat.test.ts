import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"
import { atOnce, idsOf, readAll, tally, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import {
  addMember,
  addPair,
  badgeOf,
  pastNoteTo,
  requestTo,
} from "../../../test/people"
import { connect, upgrade } from "../../../test/sockets"

const api = apiForFile()

async function conversation() {
  const { receiver, helper } = await addPair(api)
  const meeting = await receiver.post("/meetings", requestTo(helper))
  const [lena, maya] = await Promise.all(
    [receiver, helper].map(member => connect(api, member, meeting))
  )
  const history = (limit = 50) =>
    readAll(helper, `/threads/${meeting.thread_id}/messages`, limit)
  return { receiver, helper, meeting, lena, maya, history }
}

const textsOf = frames => frames.map(frame => frame.text)

test("a message is stored, reaches both people, and raises the other's badge", async () => {
  const { receiver, helper, lena, maya, history } = await conversation()
  maya.socket.send(
    JSON.stringify({
      type: "message",
      text: " Gladly\r\n<b>🙂</b> ",
      sender_id: receiver.id,
    })
  )
  const [{ type, ...message }] = await lena.received(1)
  expect(type).toBe("message")
  expect(message).toMatchObject({
    sender_id: helper.id,
    text: "Gladly\n<b>🙂</b>",
    sent_at: expect.stringMatching(/Z$/),
  })
  expect(await maya.received(1)).toEqual(lena.frames)
  expect((await history())[0]).toEqual(message)
  expect(await badgeOf(receiver)).toBe(1)
})

test("a meeting's id gives its thread's history too, to its two people", async () => {
  const { helper, meeting, history } = await conversation()
  const path = `/threads/${meeting.id}/messages`
  expect(await history()).toHaveLength(1)
  expect(await readAll(helper, path)).toEqual(await history())
  expect(await (await addMember(api)).outcome("GET", path)).toBe(
    "403 forbidden"
  )
  expect((await connect(api, helper, { thread_id: meeting.id })).status).toBe(
    403
  )
})

test("only the two people may connect, with the token outside the URL", async () => {
  const { receiver, meeting } = await conversation()
  const path = `/ws?thread=${meeting.thread_id}`
  const statusOf = async (...args) => (await upgrade(api, ...args)).status
  expect(await statusOf(path)).toBe(401)
  expect(await statusOf("/ws")).toBe(401)
  expect(await statusOf(path, ["bearer", "invented"])).toBe(401)
  expect(await statusOf(`${path}&token=${receiver.token}`)).toBe(401)
  expect(await statusOf(path, ["bearer", (await addMember(api)).token])).toBe(
    403
  )
  expect(
    await statusOf(path, [], {
      headers: { authorization: `Bearer ${receiver.token}` },
    })
  ).toBe(101)
})

test.each([randomUUID(), "nonsense", "%00"])(
  "a thread that does not exist is refused like a stranger's, case %#",
  async thread_id => {
    expect(
      (await connect(api, await addMember(api), { thread_id })).status
    ).toBe(403)
  }
)

test("a message stays in its own thread", async () => {
  const { receiver, helper, lena, maya } = await conversation()
  const elsewhere = await connect(
    api,
    receiver,
    await receiver.post("/meetings", requestTo(helper))
  )
  elsewhere.say("there")
  await elsewhere.received(1)
  lena.say("here")
  expect(textsOf(await maya.received(1))).toEqual(["here"])
})

test("a refused frame gets an error, and the socket goes on", async () => {
  const { lena, maya } = await conversation()
  const message = text => JSON.stringify({ type: "message", text })
  const refused = [
    ["{", "malformed"],
    [Buffer.from([0xff, 0xfe]), "malformed"],
    ["null", "malformed"],
    ["[]", "malformed"],
    ['{"type":"typing","text":"x"}', "invalid"],
    ['{"type":"message","text":"x","id":"1"}', "invalid"],
    ...[7, " ", "a\0b", "\ud800", "a".repeat(2001)].map(text => [
      message(text),
      "invalid",
    ]),
  ]
  for (const [frame] of refused) lena.socket.send(frame)
  const longest = "🙂".repeat(2000)
  lena.say(longest)
  expect(await lena.received(refused.length + 1)).toMatchObject([
    ...refused.map(([, code]) => ({
      type: "error",
      code,
      message: expect.any(String),
    })),
    { type: "message" },
  ])
  expect(textsOf(await maya.received(1))).toEqual([longest])
})

test("a frame over 16 kB closes that socket alone", async () => {
  const { lena, maya } = await conversation()
  lena.say("a".repeat(16 * 1024))
  expect(await lena.closed).toBe(1009)
  maya.say("Still here")
  expect(textsOf(await maya.received(1))).toEqual(["Still here"])
})

test("a repeated id is stored once and confirmed to its sender again", async () => {
  const { lena, maya, history } = await conversation()
  const id = randomUUID()
  lena.say("once", id)
  await lena.received(1)
  lena.say("once", id)
  expect(idsOf(await lena.received(2))).toEqual([id, id])
  maya.say("not mine", id)
  maya.say("last")
  expect(await maya.received(3)).toMatchObject([
    { id, text: "once" },
    { type: "error", code: "invalid" },
    { text: "last" },
  ])
  expect(await history()).toHaveLength(3)
})

test("both people and the history see one order when both type at once", async () => {
  const { lena, maya, history } = await conversation()
  for (let index = 0; index < 20; index++) {
    lena.say(`lena ${index}`)
    maya.say(`maya ${index}`)
  }
  const seen = textsOf(await lena.received(40))
  expect(textsOf(await maya.received(40))).toEqual(seen)
  expect(seen.filter(text => text.startsWith("lena"))).toEqual(
    times(20, index => `lena ${index}`)
  )
  expect(
    textsOf(await history(7))
      .reverse()
      .slice(1)
  ).toEqual(seen)
})

test("what was said while a socket was down is in the history once, in order", async () => {
  const { helper, meeting, lena, maya, history } = await conversation()
  maya.socket.terminate()
  lena.say("one")
  lena.say("two")
  await lena.received(2)
  const again = await connect(api, helper, meeting)
  lena.say("three")
  expect(textsOf(await again.received(1))).toEqual(["three"])
  expect(textsOf(await history()).slice(0, -1)).toEqual(["three", "two", "one"])
})

test.each(["decline", "cancel"])(
  "the thread stays open after a %s",
  async action => {
    const { helper, meeting, lena, maya } = await conversation()
    await helper.post(`/meetings/${meeting.id}/${action}`)
    maya.say("Sorry")
    expect(textsOf(await lena.received(1))).toEqual(["Sorry"])
  }
)

test("a past meeting's thread takes no message", async () => {
  const [sender, helper] = await atOnce(2, () => addMember(api))
  await sender.post("/notes", pastNoteTo(helper))
  const peer = await connect(
    api,
    sender,
    (await sender.get("/meetings?box=outgoing")).items[0]
  )
  peer.say("A way round the shared-group rule")
  expect(await peer.received(1)).toMatchObject([
    { type: "error", code: "wrong_state" },
  ])
})

test("the 121st message in a minute is refused", async () => {
  const { maya } = await conversation()
  times(121, index => maya.say(`message ${index}`))
  const frames = await maya.received(121)
  expect(tally(frames.map(frame => frame.code ?? frame.type))).toEqual({
    message: 120,
    rate_limited: 1,
  })
})

test("a meeting stays unread while a message follows the last one seen", async () => {
  const { helper, meeting, lena, maya } = await conversation()
  const read = seq => helper.post(`/meetings/${meeting.id}/read?seq=${seq}`)
  lena.say("One more thing")
  const [{ seq }] = await maya.received(1)

  expect((await read(seq - 1)).unread).toBe(true)
  expect((await read(seq)).unread).toBe(false)
})
