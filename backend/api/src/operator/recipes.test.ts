import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { readPoints, SAMPLE_SQL } from "../../test/sample-data"
import { scratchDatabase } from "../../test/scratch"
import { findBrokenInvariants } from "../features/invariants"
import { runSql } from "./sql-console"

const page = readFileSync(
  new URL("../../../../docs/operator.md", import.meta.url),
  "utf8"
)
const recipes = [
  ...page.matchAll(/^### (.+)\n(?:(?!###).*\n)*?```sql\n([^`]+)/gm),
]

test("the operator's recipes do what the page says, as printed", async () => {
  const db = await scratchDatabase()
  await runSql(db, SAMPLE_SQL)
  const rows = text => db.query(text, [])
  const northfield = async () =>
    (await rows("select * from groups where name like 'North%'"))[0]
  const joinBen = () =>
    rows(`insert into memberships (user_id, group_id)
          select users.id, groups.id from users, groups
          where email like 'ben@%' and groups.name = 'Harbor Labs' returning 1`)

  const codes = []
  async function expectNewCode(output) {
    const { invite_code } = await northfield()
    expect(invite_code).toMatch(/^[0-9A-F-]{13}$/)
    expect(output).toContain(invite_code)
    expect(page + codes).not.toContain(invite_code)
    codes.push(invite_code)
  }

  const checks = {
    "Create a group": expectNewCode,
    "Change its join rule": async () =>
      expect(await northfield()).toMatchObject({ email_domain: null }),
    "Rotate its code": expectNewCode,
    "Remove a member from a group": () =>
      expect(joinBen()).rejects.toThrow("removed"),
    "Readmit a member": async () => expect(await joinBen()).toHaveLength(1),
    "Find a note or a query": output =>
      expect(output).toMatch(/5f0c7a52.*rehearsal[^]*9a4d2e61.*visa/),
    "Remove a note": async () =>
      expect(await readPoints(db)).toMatchObject({ ana: 4, ben: 2 }),
    "Remove a query": async () => {
      expect(await rows("select from offers")).toHaveLength(0)
      expect(
        await rows("select from meetings where source = 'query'")
      ).toHaveLength(1)
    },
    "Delete an account": async () =>
      expect(await readPoints(db)).not.toHaveProperty("ben"),
    "See whether mail is leaving": output =>
      expect(output).toMatch(/^link +\| 1 /m),
  }

  expect(recipes).toHaveLength(page.match(/```sql/g).length)
  expect(recipes.map(([, title]) => title)).toEqual(Object.keys(checks))
  for (const [, title, script] of recipes) {
    await checks[title](await runSql(db, script))
  }
  expect(await findBrokenInvariants(db)).toEqual([])
})
