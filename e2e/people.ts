import { test as base, expect } from "@playwright/test"
import { randomUUID } from "node:crypto"
import { startServer } from "./server"

export const PASSWORD = "a long made-up password"
export const NOTE = "Thank you for giving up your lunch break."

function phoneOf(page, url) {
  const text = words => page.getByText(words).filter({ visible: true })
  const control = (name, role = "button") =>
    page.getByRole(role, { name, exact: true }).first()
  return {
    page,
    text,
    control,
    open: path => page.goto(`${url}/app/${path}`),
    tap: (name, role) => control(name, role).click(),
    type: (label, value) =>
      page
        .getByLabel(label, { exact: true })
        .filter({ visible: true })
        .first()
        .fill(value),
    see: words => expect(text(words).first()).toBeVisible(),
  }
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

  /** Opens the app in a browser that shares nothing with the others. */
  newPhone: async ({ browser, server }, provide) => {
    await provide(async () =>
      phoneOf(await (await browser.newContext()).newPage(), server.url)
    )
    for (const context of browser.contexts()) await context.close()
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

  /** A made-up member, set up through the API and signed in through the screen. */
  newMember: ({ server, newPhone, request }, provide) =>
    provide(async (name, domain = "home.example") => {
      const account = { email: `${randomUUID()}@${domain}`, password: PASSWORD }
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

      await api("POST", "/auth/signup", account)
      const token = new URL(
        await server.mailedLink("confirm")
      ).searchParams.get("token")
      const session = await api("POST", "/auth/magic/verify", {
        token,
        password: PASSWORD,
      })
      headers.authorization = `Bearer ${session.token}`
      const { id } = await api("PUT", "/users/me", {
        name,
        skills: ["negotiation", "hiring", "pricing", "coaching"],
      })
      const [group] = (await api("GET", "/groups")).items
      if (group?.can_join) await api("POST", `/groups/${group.id}/join`)

      const phone = await newPhone()
      await phone.open("")
      await phone.type("E-mail address", account.email)
      await phone.type("Password", PASSWORD)
      await phone.tap("Sign in")
      await expect(phone.control("Search", "tab")).toBeVisible()
      return { ...phone, id, api, headers }
    }),

  /** Two members of one group, and the steps of a meeting between them. */
  pair: async ({ server, newGroup, newMember }, provide) => {
    const domain = newGroup()
    const lena = await newMember("Lena Brandt", domain)
    const maya = await newMember("Maya Okafor", domain)
    const requested = () =>
      lena.api("POST", "/meetings", {
        helper_id: maya.id,
        mode: "online",
        proposed_times: [1, 2].map(
          days => new Date(Date.now() + days * 86_400_000)
        ),
        message: "Could you spare half an hour?",
      })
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
