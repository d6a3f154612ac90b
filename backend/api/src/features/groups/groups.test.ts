import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import {
  atOnce,
  idsOf,
  readAll,
  ruleAgainst,
  tally,
  times,
} from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { tokenIn } from "../../../test/mailbox"
import {
  addAddress,
  addGroup,
  addMember,
  addTrio,
  aliasOf,
  uniqueAddress,
} from "../../../test/people"

const api = apiForFile()

const uniqueDomain = () => `${randomUUID()}.example`
const join = (member, group, invite_code) =>
  member.outcome("POST", `/groups/${group.id}/join`, { invite_code })
const operate = (name, group, email) =>
  api.sql(`select ${name}($1, $2)`, group.id, email)

test.each([
  ["exactly that domain", domain => domain, "200"],
  ["a subdomain", domain => `mail.${domain}`, "403 cannot_join"],
  ["a longer name", domain => `not${domain}`, "403 cannot_join"],
  ["a longer ending", domain => `${domain}.example`, "403 cannot_join"],
])("a domain join from %s", async (_, vary, outcome) => {
  const domain = uniqueDomain()
  const group = await addGroup(api, { domain: ` ${domain.toUpperCase()} ` })
  const member = await addMember(api, { email: uniqueAddress(vary(domain)) })
  expect((await member.get(`/groups?q=${domain}`)).items).toMatchObject([
    { can_join: outcome === "200", joined: false, obstacle: null },
  ])
  expect(await join(member, group)).toBe(outcome)
})

test("a further address joins only once it is confirmed", async () => {
  const group = await addGroup(api, { domain: uniqueDomain() })
  const member = await addMember(api)
  const email = uniqueAddress(group.email_domain)
  await member.post("/me/addresses", { email })
  expect(await join(member, group)).toBe("403 cannot_join")
  await member.post("/me/addresses/confirm", {
    token: tokenIn(await api.mail.next(email)),
  })
  expect(await join(member, group)).toBe("200")
})

test("one mailbox admits one member by domain, and its aliases by code", async () => {
  const group = await addGroup(api, { domain: uniqueDomain(), code: "OPEN" })
  const email = uniqueAddress(group.email_domain)
  const accounts = await atOnce(6, index =>
    addMember(api, { email: aliasOf(email, index) })
  )
  const outcomes = await Promise.all(accounts.map(one => join(one, group)))
  expect(tally(outcomes)).toEqual({ 200: 1, "403 cannot_join": 5 })
  const refused = accounts[outcomes.indexOf("403 cannot_join")]
  expect(
    (await refused.get(`/groups?q=${group.email_domain}`)).items
  ).toMatchObject([{ can_join: false, obstacle: "mailbox_taken" }])
  expect(await join(refused, group, "OPEN")).toBe("200")
})

test("addresses that begin with a plus are different mailboxes", async () => {
  const group = await addGroup(api, { domain: uniqueDomain() })
  for (const number of ["+15550100", "+15550101"]) {
    const email = `${number}@${group.email_domain}`
    expect(await join(await addMember(api, { email }), group)).toBe("200")
  }
})

test.each([
  ["TIDE-7Q4M", "  tide-7q4m ", true],
  ["ÉCOLE-1", "école-1", true],
  ["TIDE-7Q4M", "TIDE-7Q4", false],
  ["TIDE-7Q4M", "%", false],
  ["TIDE-7Q4M", "", false],
  [null, null, false],
  [null, "null", false],
  ["", "", false],
  [" ", "-", false],
])("the code %j typed as %j joins: %s", async (code, typed, joins) => {
  const outcome = await join(
    await addMember(api),
    await addGroup(api, { code }),
    typed
  )
  expect(outcome).toMatch(joins ? /^200$/ : /^403 cannot_join/)
})

test("joining and leaving twice are harmless, and the code never shows", async () => {
  const group = await addGroup(api, { code: "SECRET-9" })
  const member = await addMember(api)
  const joins = await atOnce(2, () =>
    member.post(`/groups/${group.id}/join`, { invite_code: "SECRET-9" })
  )
  expect(joins[1]).toMatchObject({
    joined: true,
    has_code: true,
    member_count: 1,
  })
  expect(idsOf(await readAll(member, "/groups?joined=true"))).toEqual([
    group.id,
  ])
  expect(
    JSON.stringify([
      joins,
      await readAll(member, "/groups"),
      await member.get("/me"),
    ])
  ).not.toContain("SECRET")
  const leaves = await atOnce(2, () => member.post(`/groups/${group.id}/leave`))
  expect(leaves[1]).toMatchObject({ joined: false, member_count: 0 })
})

test("every group is listed once, at any page size", async () => {
  const groups = await Promise.all(
    ["École", "ecole", "Ecole", "Zed", "Åbo"].map(name =>
      addGroup(api, { name: `${name} paged` })
    )
  )
  const member = await addMember(api, { groups: [groups[3]] })
  expect(idsOf(await readAll(member, "/groups?q=paged", 1)).sort()).toEqual(
    idsOf(groups).sort()
  )
})

test("a profile marks the groups that the viewer shares", async () => {
  const { introducer, receiver } = await addTrio(api)
  const profile = await receiver.get(`/users/${introducer.id}`)
  expect(profile.can_request).toBe(true)
  expect(profile.groups.map(group => group.shared).sort()).toEqual([
    false,
    true,
  ])
  expect((await receiver.get("/users/me")).can_request).toBe(false)
})

describe("a member whom the operator removed", () => {
  async function removed() {
    const group = await addGroup(api, { domain: uniqueDomain(), code: "OPEN" })
    const member = await addMember(api, { groups: [group] })
    const work = await addAddress(
      api,
      member,
      uniqueAddress(group.email_domain)
    )
    await operate("remove_member", group, ` ${work.toUpperCase()} `)
    return { group, member, work }
  }

  test("cannot rejoin that group until allowed", async () => {
    const { group, member, work } = await removed()
    expect(
      (await member.get(`/groups?q=${group.email_domain}`)).items
    ).toMatchObject([
      { joined: false, can_join: false, obstacle: "removed", member_count: 0 },
    ])
    expect(await join(member, group)).toBe("403 cannot_join")
    expect(await join(member, group, "OPEN")).toBe("403 cannot_join")
    expect(
      await ruleAgainst(
        api,
        "insert into memberships (user_id, group_id) values ($1, $2)",
        member.id,
        group.id
      )
    ).toBe("not_removed")
    expect(
      await join(member, await addGroup(api, { code: "OPEN" }), "OPEN")
    ).toBe("200")
    await operate("allow_member", group, work)
    expect(await join(member, group)).toBe("200")
  })

  test("is told so by a group with no domain, and nobody else is", async () => {
    const group = await addGroup(api, { name: randomUUID(), code: "OPEN" })
    const member = await addMember(api, { groups: [group] })
    const obstacleFor = async viewer =>
      (await viewer.get(`/groups?q=${group.name}`)).items[0].obstacle
    await operate("remove_member", group, member.email)
    expect(await obstacleFor(member)).toBe("removed")
    expect(await obstacleFor(await addMember(api))).toBeNull()
    await operate("allow_member", group, member.email)
    expect(await obstacleFor(member)).toBeNull()
  })

  test("cannot rejoin under a +suffix, while look-alike addresses join", async () => {
    const { group, member, work } = await removed()
    const joinAs = async email =>
      join(await addMember(api, { email }), group, "OPEN")
    const addedLater = await addAddress(
      api,
      member,
      aliasOf(uniqueAddress(), "a")
    )
    await member.delete("/me")
    expect(await joinAs(aliasOf(work))).toBe("403 cannot_join")
    expect(await joinAs(addedLater.replace("+a", "+b"))).toBe("403 cannot_join")
    for (const other of ["-2@", ".2@", "2@"])
      expect(await joinAs(work.replace("@", other))).toBe("200")
    await operate("allow_member", group, aliasOf(work, "other"))
    expect(await joinAs(aliasOf(work, "back"))).toBe("200")
  })

  test("leaves with every account of that mailbox", async () => {
    const group = await addGroup(api)
    const email = uniqueAddress()
    for (const one of [email, aliasOf(email), uniqueAddress()])
      await addMember(api, { email: one, groups: [group] })
    await operate("remove_member", group, aliasOf(email))
    expect(
      await api.sql("select member_count from groups where id = $1", group.id)
    ).toEqual([{ member_count: 1 }])
  })

  test("leaves with the accounts of their further mailboxes too", async () => {
    const group = await addGroup(api)
    const member = await addMember(api, { groups: [group] })
    const work = await addAddress(api, member)
    await addMember(api, { email: aliasOf(work), groups: [group] })
    const colleague = await addMember(api, { groups: [group] })
    await operate("remove_member", group, member.email)
    expect(
      await api.sql(
        "select user_id from memberships where group_id = $1",
        group.id
      )
    ).toEqual([{ user_id: colleague.id }])
  })

  test("cannot rejoin from a new account with any of the same addresses", async () => {
    const { group, member, work } = await removed()
    const addedLater = await addAddress(api, member)
    await member.delete("/me")
    const accounts = await Promise.all(
      [member.email, work, addedLater].map(email => addMember(api, { email }))
    )
    const joinAll = () =>
      Promise.all(accounts.map(account => join(account, group, "OPEN")))
    expect(await joinAll()).toEqual(times(3, () => "403 cannot_join"))
    await operate("allow_member", group, work)
    expect(await joinAll()).toEqual(times(3, () => "200"))
  })
})
