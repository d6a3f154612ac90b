import { test as base, expect } from "@playwright/test"
import { randomUUID } from "node:crypto"
import { PASSWORD, phoneOf } from "./phone"
import { startServer } from "./server"

export { PASSWORD }
export const NOTE = "Thank you for giving up your lunch break."

export function requestTo(helper) {
  return {
    helper_id: helper.id,
    mode: "online",
    proposed_times: [1, 2].map(
      days => new Date(Date.now() + days * 86_400_000)
    ),
    message: "Could you spare half an hour?",
  }
}

export function thank(sender, helper, text = NOTE) {
  return sender.api("POST", "/notes", {
    receiver_id: helper.id,
    met_on: "2026-03-01",
    text,
  })
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer()
      await provide(server)
      await server.stop()
    },
    { scope: "worker", timeout: 120_000 },
  ],

  /** A browser that shares nothing with the others. An uncaught error in it fails the test. */
  newPhone: async ({ browser, server }, provide) => {
    const uncaught = []
    await provide(async options => {
      const context = await browser.newContext(options)
      context.on("weberror", event => uncaught.push(event.error()))
      return phoneOf(await context.newPage(), server.url)
    })
    for (const context of browser.contexts()) await context.close()
    expect(uncaught).toEqual([])
  },

  /** A group that opens to addresses on the returned domain. */
  newGroup: ({ server }, provide) =>
    provide(() => {
      const domain = `${randomUUID()}.example`
      server.sql(
        `insert into groups (name, kind, email_domain) values ('Harbor Labs', 'company', '${domain}')`
      )
      return domain
    }),

  /** A made-up member, set up through the API. */
  newAccount: ({ server, request }, provide) =>
    provide(async (name, domain = "home.example") => {
      const email = `${randomUUID()}@${domain}`
      const headers = {}
      async function api(method, path, data) {
        const answer = await request.fetch(server.url + path, {
          method,
          headers,
          data,
        })
        expect(answer.status(), await answer.text()).toBe(200)
        return answer.json()
      }

      await api("POST", "/auth/signup", { email, password: PASSWORD })
      const link = new URL(await server.mailedLink("confirm"))
      const { token } = await api("POST", "/auth/magic/verify", {
        token: link.searchParams.get("token"),
        password: PASSWORD,
      })
      headers.authorization = `Bearer ${token}`
      const { id } = await api("PUT", "/users/me", {
        name,
        skills: ["negotiation", "hiring", "pricing", "coaching"],
      })
      const [group] = (await api("GET", "/groups")).items
      if (group?.can_join) await api("POST", `/groups/${group.id}/join`)
      return { id, email, token, api, headers }
    }),

  /** A phone that holds the account's session. The app is not open yet. */
  phoneFor: ({ server, newPhone }, provide) =>
    provide(async (account, options) => {
      const session = { token: account.token, shelf: randomUUID() }
      const localStorage = [{ name: "session", value: JSON.stringify(session) }]
      const phone = await newPhone({
        ...options,
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage }],
        },
      })
      return { ...account, ...phone }
    }),

  /** A made-up member with the Feed open. */
  newMember: ({ newAccount, phoneFor }, provide) =>
    provide(async (name, domain) => {
      const member = await phoneFor(await newAccount(name, domain))
      await member.open("")
      await expect(member.control("Search", "tab")).toBeVisible()
      return member
    }),

  /** Two members of one group, whose apps are not open yet, and the steps of a meeting. */
  pair: async ({ server, newGroup, newAccount, phoneFor }, provide) => {
    const domain = newGroup()
    const lena = await phoneFor(await newAccount("Lena Brandt", domain))
    const maya = await phoneFor(await newAccount("Maya Okafor", domain))
    const requested = () => lena.api("POST", "/meetings", requestTo(maya))
    async function justHeld() {
      const { id, proposed_times } = await requested()
      await maya.api("POST", `/meetings/${id}/accept`, {
        time: proposed_times[0],
      })
      server.sql(
        `update meetings set scheduled_at = now() - interval '1 hour' where id = '${id}'`
      )
      return id
    }
    await provide({ domain, lena, maya, requested, justHeld })
  },
})
