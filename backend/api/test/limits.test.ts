import { describe, expect, test } from "vitest"
import { askForLink, PASSWORD, signInByMail } from "./accounts"
import { atOnce, expectLimited, tally, times } from "./answers"
import { apiForFile } from "./api"
import { subjectsTo } from "./mailbox"
import {
  addGroup,
  addMember,
  addPair,
  doneMeeting,
  introOf,
  letLimitsAge,
  noteFor,
  pastNoteTo,
  QUERY,
  requestTo,
  uniqueAddress,
} from "./people"

const api = apiForFile()

const [MINUTE, HOUR, DAY] = [60, 3600, 86_400]

const age = (table, column, member, hours) =>
  api.sql(
    `update ${table} set created_at = created_at - make_interval(hours => $2) where ${column} = $1`,
    member.id,
    hours
  )

describe("a day's", () => {
  test("ten requests include cancelled ones and introductions, but no refusals or past notes", async () => {
    const { receiver, helper, group } = await addPair(api)
    const [other, stranger] = [
      await addMember(api, { groups: [group] }),
      await addMember(api),
    ]
    await receiver.call("POST", "/meetings", requestTo(stranger))
    await receiver.post("/notes", pastNoteTo(stranger))
    await other.post("/intros", introOf(receiver, helper))
    await receiver.post("/intros", introOf(other, helper))
    const meetings = await atOnce(9, () =>
      receiver.post("/meetings", requestTo(helper))
    )
    await receiver.post(`/meetings/${meetings[0].id}/cancel`)

    const request = () => receiver.call("POST", "/meetings", requestTo(helper))
    expectLimited(await request(), DAY)
    expectLimited(
      await receiver.call("POST", "/intros", introOf(helper, other)),
      DAY
    )
    await helper.post("/meetings", requestTo(receiver))
    await age("meetings", "helper_id", helper, 23)
    expectLimited(await request(), HOUR)
    await age("meetings", "helper_id", helper, 1)
    expect((await request()).status).toBe(200)
  })

  test("five queries include closed ones", async () => {
    const author = await addMember(api)
    const [query] = await atOnce(5, () => author.post("/queries", QUERY))
    await author.post(`/queries/${query.id}/close`)
    expectLimited(await author.call("POST", "/queries", QUERY), DAY)
    await author.post("/queries", { ...QUERY, id: query.id })
    await age("queries", "author_id", author, 24)
    await author.post("/queries", QUERY)
  })

  test("twenty offers hold when sent at once", async () => {
    const authors = await atOnce(5, () => addMember(api))
    const queries = await atOnce(22, index =>
      authors[index % 5].post("/queries", QUERY)
    )
    const helper = await addMember(api)
    const offer = index =>
      helper.call("POST", `/queries/${queries[index].id}/offers`)
    expect(
      tally((await atOnce(21, offer)).map(answer => answer.status))
    ).toEqual({ 200: 20, 429: 1 })
    expectLimited(await offer(21), DAY)
  })

  test("five past-meeting and contact notes count together, and stop no meeting's note", async () => {
    const { receiver, helper } = await addPair(api)
    await receiver.post("/notes", pastNoteTo(await addMember(api)))
    await atOnce(4, () => receiver.post("/notes", pastNoteTo(uniqueAddress())))
    for (const target of [helper, uniqueAddress()])
      expectLimited(
        await receiver.call("POST", "/notes", pastNoteTo(target)),
        DAY
      )
    await receiver.post(
      "/notes",
      noteFor(await doneMeeting(api, receiver, helper))
    )
    await letLimitsAge(api, 24 * 60)
    await receiver.post("/notes", pastNoteTo(helper))
  })
})

describe("one past-meeting note in 30 days", () => {
  test("holds for a connection, by id or by address", async () => {
    const { receiver: sender, helper } = await addPair(api)
    await sender.post("/notes", pastNoteTo(helper))
    await letLimitsAge(api, 29 * 24 * 60)
    for (const target of [helper, helper.email])
      expectLimited(
        await sender.call("POST", "/notes", pastNoteTo(target)),
        DAY
      )
    await letLimitsAge(api, 24 * 60)
    await sender.post("/notes", pastNoteTo(helper))
  })

  test("holds for an address, also once its owner has joined", async () => {
    const sender = await addMember(api)
    const email = uniqueAddress()
    const note = await sender.post("/notes", pastNoteTo(email))
    expectLimited(
      await sender.call("POST", "/notes", pastNoteTo(email.toUpperCase())),
      30 * DAY
    )
    // A refusal here would tell the sender whose address it was.
    const owner = await addMember(api, { email })
    await sender.post("/notes", pastNoteTo(owner))
    expect(
      await owner.outcome("POST", "/invitations/claim", { note_id: note.id })
    ).toBe("403 already_thanked")
  })
})

test("ten wrong codes, in any groups, stop even the right one, but no domain join", async () => {
  const groups = await atOnce(3, () => addGroup(api, { code: "OPEN" }))
  const member = await addMember(api)
  const join = (index, invite_code) =>
    member.call("POST", `/groups/${groups[index].id}/join`, { invite_code })
  await join(2, "OPEN")
  expect(
    tally(
      (await atOnce(12, index => join(index % 2, "GUESS"))).map(
        answer => answer.status
      )
    )
  ).toEqual({ 403: 10, 429: 2 })
  expectLimited(await join(0, "OPEN"), 15 * MINUTE)
  await member.post(
    `/groups/${(await addGroup(api, { domain: "people.example" })).id}/join`
  )
})

// These addresses only ever appear in the proxy's header.
const from = network => api.as(undefined, `192.0.2.${network}`)
const statusesOf = answers => tally(answers.map(answer => answer.status))

test("wrong passwords stop at 10 from one IP address and 100 from all", async () => {
  const email = uniqueAddress()
  await signInByMail(api, email, PASSWORD)
  const login = (network, password) =>
    from(network).call("POST", "/auth/login", { email, password })
  expect(statusesOf(await atOnce(30, () => login(0, "a guess")))).toEqual({
    401: 10,
    429: 20,
  })
  expectLimited(await login(0, PASSWORD), 15 * MINUTE)
  expect((await login(1, PASSWORD)).status).toBe(200)
  expect(
    statusesOf(await atOnce(90, index => login(1 + (index % 9), "a guess")))
  ).toEqual({ 401: 90 })
  expectLimited(await login(10, PASSWORD), 15 * MINUTE)
})

test("wrong passwords block no reset, which lifts the block; a link has ten guesses of its own", async () => {
  const email = uniqueAddress()
  const login = password =>
    from(11).call("POST", "/auth/login", { email, password })
  const verify = (token, password) =>
    from(11).call("POST", "/auth/magic/verify", { token, password })
  await signInByMail(api, email, "the forgotten password")
  await atOnce(10, () => login("a guess"))

  const guessedAt = await askForLink(api, email, PASSWORD)
  await atOnce(10, () => verify(guessedAt, "a guess"))
  expectLimited(await verify(guessedAt, PASSWORD), 15 * MINUTE)

  const token = await askForLink(api, email, PASSWORD)
  expectLimited(await login(PASSWORD), 15 * MINUTE)
  expect((await verify(token, PASSWORD)).status).toBe(200)
  expect((await login(PASSWORD)).status).toBe(200)
})

test("mails to an address stop at 5 an hour from one IP address and 20 from all", async () => {
  const email = uniqueAddress()
  const ask = (network, route = "magic-link") =>
    from(network).call("POST", `/auth/${route}`, { email, password: PASSWORD })
  expect(statusesOf(await atOnce(7, () => ask(20)))).toEqual({ 200: 5, 429: 2 })
  expectLimited(await ask(20, "signup"), HOUR)
  expect(statusesOf(await atOnce(15, index => ask(21 + (index % 3))))).toEqual({
    200: 15,
  })
  expectLimited(await ask(24), HOUR)
  expectLimited(
    await (await addMember(api)).call("POST", "/me/addresses", { email }),
    HOUR
  )
  expect(await subjectsTo(api, email)).toHaveLength(20)
})

test("attempts that a limit refused do not count once it lifts", async () => {
  const email = uniqueAddress()
  const ask = network =>
    from(network).call("POST", "/auth/magic-link", { email })
  await atOnce(20, index => ask(30 + (index % 4)))
  await letLimitsAge(api, 50)
  expect(statusesOf(await atOnce(5, () => ask(34)))).toEqual({ 429: 5 })
  await letLimitsAge(api, 11)
  expect((await ask(34)).status).toBe(200)
})

test("calls to /auth stop at 12,000 from one IP address, but signing out never does", async () => {
  const verify = network =>
    from(network).call("POST", "/auth/magic/verify", { token: "invented" })
  await api.sql(
    "select use_limit('auth_calls', array_fill('192.0.2.40'::text, '{11970}'), array[''], now() + '10 minutes')"
  )
  expect(statusesOf(await atOnce(50, () => verify(40)))).toEqual({
    401: 30,
    429: 20,
  })
  expectLimited(await verify(40), 10 * MINUTE)
  expect((await verify(41)).status).toBe(401)
  await api.as((await addMember(api)).token, "192.0.2.40").post("/auth/logout")
})

test("a JSON body stops at 64 kB", async () => {
  const member = await addMember(api)
  const send = bytes => member.outcome("PATCH", "/me", "{}".padEnd(bytes))
  expect([await send(64 * 1024), await send(64 * 1024 + 1)]).toEqual([
    "200",
    "413 too_large",
  ])
})

const profile = fields => () => [
  "PUT",
  "/users/me",
  { name: "Sam", skills: ["sql"], ...fields },
]
const request =
  fields =>
  ({ helper }) => ["POST", "/meetings", requestTo(helper, fields)]
const query = fields => () => ["POST", "/queries", { ...QUERY, ...fields }]
const text = length => "🙂".repeat(length - 1) + "e\u0301 "
const tags = count => times(count, index => `tag ${index}`)

test.each([
  ["name", 80, n => profile({ name: text(n) })],
  ["headline", 120, n => profile({ headline: text(n) })],
  ["city", 80, n => profile({ city: text(n) })],
  ["skills", 40, n => profile({ skills: [text(n)] })],
  ["skills", 20, n => profile({ skills: tags(n) })],
  ["place_or_link", 2000, n => request({ place_or_link: text(n) })],
  ["message", 1000, n => request({ message: text(n) })],
  ["title", 120, n => query({ title: text(n) })],
  ["body", 1000, n => query({ body: text(n) })],
  ["tags", 5, n => query({ tags: tags(n) })],
  [
    "text",
    2000,
    n =>
      ({ helper }) => ["POST", "/notes", pastNoteTo(helper, { text: text(n) })],
  ],
  [
    "skills",
    3,
    n => () => [
      "POST",
      "/notes",
      pastNoteTo(uniqueAddress(), { skills: tags(n) }),
    ],
  ],
  [
    "message",
    1000,
    n =>
      async ({ helper }) => [
        "POST",
        `/queries/${(await helper.post("/queries", QUERY)).id}/offers`,
        { message: text(n) },
      ],
  ],
  [
    "message",
    1000,
    n =>
      async ({ helper, group }) => [
        "POST",
        "/intros",
        introOf(helper, await addMember(api, { groups: [group] }), {
          message: text(n),
        }),
      ],
  ],
])("%s stops at %i, case %#", async (field, max, callWith) => {
  const pair = await addPair(api)
  const send = async size =>
    pair.receiver.outcome(...(await callWith(size)(pair)))
  expect([await send(max + 1), await send(max)]).toEqual([
    `422 invalid ${field}`,
    "200",
  ])
})
