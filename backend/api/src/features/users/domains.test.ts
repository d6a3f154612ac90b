import fc from "fast-check"
import { domainToASCII, domainToUnicode } from "node:url"
import { expect, test } from "vitest"
import { PASSWORD } from "../../../test/accounts"
import { apiForFile } from "../../../test/api"
import { tokenIn } from "../../../test/mailbox"
import { addGroup, addMember, pastNoteTo } from "../../../test/people"

const api = apiForFile()

const SPELLINGS = ["bücher.example", "xn--bcher-kva.example"]

async function inUnicode(address) {
  const [{ spelt }] = await api.sql(
    "select unicode_domain($1) as spelt",
    address
  )
  return spelt
}

test("both spellings of a domain are one account, join its groups and claim its notes", async () => {
  const [unicode, punycode] = SPELLINGS.map(domain => `ute@${domain}`)
  await (await addMember(api)).post("/notes", pastNoteTo(unicode))
  await api.as().post("/auth/signup", { email: punycode, password: PASSWORD })
  const { token } = await api.as().post("/auth/magic/verify", {
    token: tokenIn(await api.mail.next(unicode, /Confirm/)),
    password: PASSWORD,
  })
  const ute = api.as(token)

  for (const domain of SPELLINGS) {
    await api
      .as()
      .post("/auth/login", { email: `ute@${domain}`, password: PASSWORD })
    await ute.post(`/groups/${(await addGroup(api, { domain })).id}/join`)
  }
  expect((await ute.get("/invitations")).items).toHaveLength(1)
})

test("punycode is read as Node reads it", async () => {
  const label = fc.string({
    unit: fc.constantFrom(..."az09-éüßжяλ日本語한𠮷"),
    minLength: 1,
    maxLength: 12,
  })
  await fc.assert(
    fc.asyncProperty(
      fc.array(label, { minLength: 1, maxLength: 3 }),
      async labels => {
        const domain = domainToASCII(`${labels.join(".")}.example`)
        expect(await inUnicode(`xn--tda@${domain}`)).toBe(
          `xn--tda@${domainToUnicode(domain)}`
        )
      }
    ),
    { seed: 3492, numRuns: 200 }
  )
})

test.each([
  ["plain letters", "xn--harbor-.example"],
  ["a full-width letter", "xn--arbor-jq33a.example"],
  ["a soft hyphen", "xn--harbor-dja.example"],
  ["a variation selector", "xn--harbor-k648a.example"],
  ["an overflow", "xn--99999999999999a.example"],
  ["half a number", "xn--bcher-kv.example"],
])("punycode for %s is left as it is", async (_, domain) => {
  expect(await inUnicode(domain)).toBe(domain)
})
