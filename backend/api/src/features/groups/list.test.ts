import { expect, test } from "vitest"
import { idsOf, readAll, times } from "../../../test/answers"
import { apiForFile } from "../../../test/api"
import { addGroup, addMember, uniqueAddress } from "../../../test/people"

const api = apiForFile()

test("own groups come first, then those of one's domain, then the rest by name", async () => {
  const domain = "harbor.example"
  const own = await addGroup(api, { name: "Zeta", domain })
  const open = await addGroup(api, { name: "Yard", domain })
  const names = [
    "Acme",
    "acme east",
    "Élan",
    ...times(60, n => `Firm ${n + 10}`),
  ]
  const rest = []
  for (const name of names) {
    const barred = name === "Firm 65"
    rest.push(
      await addGroup(api, { name, domain: barred ? domain : "x.example" })
    )
  }
  const member = await addMember(api, {
    email: uniqueAddress(domain),
    groups: [own],
  })
  await api.sql(
    "select remove_member(id, $1) from groups where name = 'Firm 65'",
    member.email
  )

  for (const limit of [1, 7, 50]) {
    expect(idsOf(await readAll(member, "/groups", limit))).toEqual(
      idsOf([own, open, ...rest])
    )
  }
  expect(idsOf(await readAll(member, "/groups?joined=false", 7))).toEqual(
    idsOf([open, ...rest])
  )
  expect(idsOf(await readAll(member, "/groups?q=ELAN"))).toEqual([rest[2].id])
})
