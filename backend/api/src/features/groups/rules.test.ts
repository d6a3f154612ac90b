import { expect, test } from "vitest"
import { ruleAgainst } from "../../../test/answers"
import { apiForFile } from "../../../test/api"

const api = apiForFile()

test.each([
  [" @Harbor.Example ", "accepted"],
  ["https://harbor.example/", "one_domain"],
  ["harbor.example, quay.example", "one_domain"],
  ["*.harbor.example", "one_domain"],
  ["mia@harbor.example", "one_domain"],
])("a group's domain typed as %j: %s", async (domain, outcome) => {
  expect(
    await ruleAgainst(
      api,
      "insert into groups (name, kind, email_domain) values ('A', 'school', $1)",
      domain
    )
  ).toBe(outcome)
})
