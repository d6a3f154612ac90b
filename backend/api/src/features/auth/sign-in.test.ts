import { describe, expect, test } from "vitest"
import { askForLink, PASSWORD, signInByMail } from "../../../test/accounts"
import { atOnce, tally } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { linkIn, tokenIn } from "../../../test/mailbox"
import {
  addAddress,
  addGroup,
  addMember,
  addSession,
  uniqueAddress,
} from "../../../test/people"
import { readEverything } from "../../../test/sample-data"

const api = apiForFile({ env: { PUBLIC_URL: "http://people.example" } })

const login = (email, password) =>
  api.as().outcome("POST", "/auth/login", { email, password })
const verify = (token, password) =>
  api.as().outcome("POST", "/auth/magic/verify", { token, password })
const WRONG = "401 bad_credentials password"
const BAD_LINK = "401 bad_link"

const ageLinks = (email, minutes) =>
  api.sql(
    "update links set expires_at = expires_at - make_interval(mins => $2) where email = $1",
    email,
    minutes
  )

describe("a sign-up", () => {
  test("takes effect only when its link and its password come together", async () => {
    const email = uniqueAddress()
    const token = await askForLink(api, email, PASSWORD)
    expect(await login(email, PASSWORD)).toBe("403 unconfirmed")
    expect(await login(email, "something else")).toBe(WRONG)
    expect(await verify(token)).toBe(WRONG)
    expect(await verify(token, "something else")).toBe(WRONG)
    expect(await verify(token, PASSWORD)).toBe("200")
    expect(await verify(token, PASSWORD)).toBe(BAD_LINK)
    expect(await login(email, PASSWORD)).toBe("200")
  })

  test("by a stranger gives the stranger nothing", async () => {
    const email = uniqueAddress()
    const strangers = await askForLink(api, email, "the stranger's password")
    expect(await verify(strangers, PASSWORD)).toBe(WRONG)
    await signInByMail(api, email)
    expect(await login(email, "the stranger's password")).toBe(
      "403 unconfirmed"
    )
    await signInByMail(api, email, PASSWORD)
    expect(await login(email, "the stranger's password")).toBe(WRONG)
  })

  test("for a member sets a new password, and only then ends their other sessions", async () => {
    const email = uniqueAddress()
    const phone = await signInByMail(api, email, PASSWORD)
    const password = "a newer made-up password"
    const token = await askForLink(api, email, password)
    const { id } = await phone.get("/me")
    expect(await login(email, PASSWORD)).toBe("200")

    const session = await api
      .as()
      .post("/auth/magic/verify", { token, password })
    expect((await api.as(session.token).get("/me")).id).toBe(id)
    expect(await phone.outcome("GET", "/me")).toBe("401 unauthenticated")
    expect([
      await login(email, PASSWORD),
      await login(email, password),
    ]).toEqual([WRONG, "200"])
  })

  test.each([
    ["7 characters", "🙂".repeat(7), "422 invalid password"],
    ["8 characters", "qzvkxwjp", "200"],
    ["128 characters", "🙂".repeat(128), "200"],
    ["129 characters", "q".repeat(129), "422 invalid password"],
    ["a common word", "Password1", "422 invalid password"],
  ])("with a password of %s", async (_, password, outcome) => {
    expect(
      await api
        .as()
        .outcome("POST", "/auth/signup", { email: uniqueAddress(), password })
    ).toBe(outcome)
  })
})

test("a password keeps its spaces, case and length, but not how an accent was typed", async () => {
  const email = uniqueAddress()
  const password = ` Café ${"q".repeat(100)} `
  await signInByMail(api, email, password)
  for (const near of [
    password.trim(),
    password.toLowerCase(),
    password.slice(0, 72),
  ]) {
    expect(await login(email, near)).toBe(WRONG)
  }
  expect(await login(email, password.normalize("NFD"))).toBe("200")
})

test("known and unknown addresses get the same answers", async () => {
  const known = await addMember(api)
  for (const [route, password] of [
    ["login", "not the password"],
    ["signup", PASSWORD],
    ["magic-link"],
  ]) {
    const [one, other] = await Promise.all(
      [known.email, uniqueAddress()].map(email =>
        api.as().call("POST", `/auth/${route}`, { email, password })
      )
    )
    expect([one.status, one.body]).toEqual([other.status, other.body])
  }
})

test("an address typed with capitals and spaces is the same account, and joins by domain", async () => {
  const group = await addGroup(api, { domain: "harbor.example" })
  const typed = await signInByMail(api, " Mia.Roth@Harbor.Example ", PASSWORD)
  const plain = await signInByMail(api, "mia.roth@harbor.example")
  expect(await plain.get("/me")).toEqual(await typed.get("/me"))
  expect(await typed.get("/me")).toMatchObject({
    email: "mia.roth@harbor.example",
    profile_complete: false,
  })
  expect(await login("MIA.ROTH@harbor.example\n", PASSWORD)).toBe("200")
  expect((await typed.post(`/groups/${group.id}/join`)).joined).toBe(true)
})

test("a domain typed in full-width letters is the same mailbox, so the same account", async () => {
  const member = await addMember(api, { email: "kei@harbor.example" })
  await api.as().post("/auth/magic-link", { email: "kei@ｈａｒｂｏｒ.example" })
  const token = tokenIn(await api.mail.next(member.email))
  const session = await api.as().post("/auth/magic/verify", { token })
  expect((await api.as(session.token).get("/me")).id).toBe(member.id)
})

describe("a link", () => {
  test("survives a mail scanner, then works once", async () => {
    const email = uniqueAddress()
    await api.as().post("/auth/magic-link", { email })
    const link = linkIn(await api.mail.next(email))
    const token = link.searchParams.get("token")
    expect(link.href).toBe(`http://people.example/app/sign-in?token=${token}`)
    await api.as().call("GET", link.pathname + link.search)
    await api.as().call("GET", `/auth/magic/verify${link.search}`)
    expect(tally(await atOnce(5, () => verify(token)))).toEqual({
      200: 1,
      [BAD_LINK]: 4,
    })
  })

  test("names its address until it is spent, and asking does not spend it", async () => {
    const email = uniqueAddress()
    const token = await askForLink(api, email)
    const path = "/auth/magic/inspect"
    expect(await api.as().post(path, { token })).toEqual({ email })
    expect(await verify(token)).toBe("200")
    expect(await api.as().outcome("POST", path, { token })).toBe(BAD_LINK)
  })

  test("that is invented, or a session's token, is refused", async () => {
    expect(await verify("invented")).toBe(BAD_LINK)
    expect(await verify((await addMember(api)).token)).toBe(BAD_LINK)
    expect(
      await api.as(await askForLink(api, uniqueAddress())).outcome("GET", "/me")
    ).toBe("401 unauthenticated")
  })

  test.each([
    [8, undefined, "200"],
    [10, undefined, BAD_LINK],
    [24 * 60 - 2, PASSWORD, "200"],
    [24 * 60, PASSWORD, BAD_LINK],
  ])(
    "after %i minutes, with the password %j, gives %s",
    async (minutes, password, outcome) => {
      const email = uniqueAddress()
      const token = await askForLink(api, email, password)
      await ageLinks(email, minutes)
      expect(await verify(token, password)).toBe(outcome)
    }
  )

  test("asked for twice and opened together makes one account", async () => {
    const email = uniqueAddress()
    const tokens = [await askForLink(api, email), await askForLink(api, email)]
    expect(await Promise.all(tokens.map(token => verify(token)))).toEqual([
      "200",
      "200",
    ])
    expect(
      await api.sql("select id from users where email = $1", email)
    ).toHaveLength(1)
  })
})

test("tokens and passwords are stored only as hashes", async () => {
  const email = uniqueAddress()
  const member = await signInByMail(api, email, PASSWORD)
  const link = await askForLink(api, email, PASSWORD)
  const stored = JSON.stringify(await readEverything(api.db))
  for (const secret of [member.token, link, PASSWORD])
    expect(stored).not.toContain(secret)
  expect(
    await api.sql("select password_hash from users where email = $1", email)
  ).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$/) }])
})

describe("a session", () => {
  test("lapses after 90 idle days, and each use renews it", async () => {
    const member = await addMember(api)
    async function afterIdle(days) {
      await api.sql(
        "update sessions set last_used_at = last_used_at - make_interval(days => $2) where user_id = $1",
        member.id,
        days
      )
      return member.outcome("GET", "/me")
    }
    expect([
      await afterIdle(89),
      await afterIdle(89),
      await afterIdle(91),
    ]).toEqual(["200", "200", "401 unauthenticated"])
  })

  test("ends when its device signs in again, and not when that fails", async () => {
    const email = uniqueAddress()
    const laptop = await signInByMail(api, email, PASSWORD)
    const phone = await signInByMail(api, email)
    await phone.call("POST", "/auth/login", {
      email,
      password: "a wrong guess",
    })
    expect(await phone.outcome("GET", "/me")).toBe("200")

    const { token } = await phone.post("/auth/login", {
      email,
      password: PASSWORD,
    })
    const again = api.as(token)
    await again.post("/auth/magic/verify", {
      token: await askForLink(api, email),
    })
    expect(
      await Promise.all(
        [phone, again, laptop].map(one => one.outcome("GET", "/me"))
      )
    ).toEqual(["401 unauthenticated", "401 unauthenticated", "200"])
  })

  test("ends at sign-out, and leaves the member's others", async () => {
    const phone = await addMember(api)
    const laptop = await addSession(api, phone)
    await phone.post("/auth/logout")
    expect(await phone.outcome("GET", "/me")).toBe("401 unauthenticated")
    expect(await laptop.outcome("GET", "/me")).toBe("200")
  })
})

describe("a further address", () => {
  async function askToAdd(member, email) {
    await member.post("/me/addresses", { email })
    return tokenIn(await api.mail.next(email))
  }
  const confirm = (member, token) =>
    member.outcome("POST", "/me/addresses/confirm", { token })

  test("is confirmed once, by the member who asked, and its link signs nobody in", async () => {
    const [member, other] = await atOnce(2, () => addMember(api))
    const email = uniqueAddress()
    const token = await askToAdd(member, email)
    expect(await verify(token)).toBe(BAD_LINK)
    expect(await confirm(other, token)).toBe("403 forbidden")
    expect(await confirm(member, await askForLink(api, uniqueAddress()))).toBe(
      BAD_LINK
    )
    expect([
      await confirm(member, token),
      await confirm(member, token),
    ]).toEqual(["200", BAD_LINK])
    expect(await member.get("/me")).toMatchObject({
      email: member.email,
      addresses: [member.email, email],
    })
  })

  test("belongs to one account", async () => {
    const [owner, other] = await atOnce(2, () => addMember(api))
    for (const email of [owner.email, await addAddress(api, owner)]) {
      expect(await confirm(other, await askToAdd(other, email))).toBe(
        "403 forbidden"
      )
    }
  })

  test("never signs in, even by a link from before it was added", async () => {
    const email = uniqueAddress()
    const member = await signInByMail(api, uniqueAddress(), PASSWORD)
    const early = await askForLink(api, email)
    await confirm(member, await askToAdd(member, email))
    expect(await verify(early)).toBe(BAD_LINK)
    expect(await login(email, PASSWORD)).toBe(WRONG)
    expect(await askForLink(api, email)).toBeUndefined()
    expect(await askForLink(api, email, PASSWORD)).toBeUndefined()
  })

  test("cannot be told from an unknown address by a stranger who signs up with it", async () => {
    const further = await addAddress(api, await addMember(api))
    const [one, other] = await Promise.all(
      [further, uniqueAddress()].map(async email => {
        const credentials = { email, password: PASSWORD }
        await api.as().post("/auth/signup", credentials)
        return (await api.as().call("POST", "/auth/login", credentials)).body
      })
    )
    expect(one).toEqual(other)
    expect(one.message).toContain("the address that you signed up with")
  })

  test("is at most the fifth, however many links wait", async () => {
    const member = await addMember(api)
    await atOnce(3, () => addAddress(api, member))
    const [fifth, sixth] = await atOnce(2, () =>
      askToAdd(member, uniqueAddress())
    )
    expect([
      await confirm(member, fifth),
      await confirm(member, sixth),
    ]).toEqual(["200", "422 invalid email"])
    expect(
      await member.outcome("POST", "/me/addresses", { email: uniqueAddress() })
    ).toBe("422 invalid email")
  })
})
