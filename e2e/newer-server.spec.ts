import { expect } from "@playwright/test"
import { NOTE, test, thank } from "./people"

const AWAY = { code: "on_sabbatical", message: "Maya is away until May." }

/** Changes the API's answers at `path` into what a later release might send. */
function rewrite({ page }, path, change) {
  return page.route(
    url => url.pathname === path,
    async route => {
      const answer = await (await route.fetch()).json()
      await route.fulfill({ json: { ...answer, ...change(answer) } })
    }
  )
}

test.afterEach(({ pair: { lena, maya } }) =>
  Promise.all(
    [lena, maya].map(({ page }) => page.unrouteAll({ behavior: "wait" }))
  )
)

test("an unknown error shows its message, and only a proxy's turns the app Offline", async ({
  pair: { lena, maya },
}) => {
  await lena.page.route("**/meetings", route =>
    route.fulfill({ status: 409, json: AWAY })
  )
  await lena.page.route("**/health", route =>
    route.fulfill({ body: "<h1>Log in to the Wi-Fi</h1>" })
  )
  await lena.open(`users/${maya.id}/request`)
  await lena.type("Message", "Could we talk?")
  await lena.tap("Send request")
  await lena.see(AWAY.message)
  await expect(lena.text("Offline")).toHaveCount(0)

  await lena.page.route("**/meetings", route =>
    route.fulfill({ status: 502, json: { message: "Bad gateway" } })
  )
  await lena.tap("Send request")
  await lena.page.waitForResponse("**/health")
  await lena.see("Offline")
})

test("a profile gives the server's reason for a refusal", async ({
  pair: { lena, maya },
}) => {
  await rewrite(lena, `/users/${maya.id}`, ({ groups }) => ({
    can_request: false,
    request_refusal: AWAY,
    groups: [{ ...groups[0], name: "Chess Club", kind: "club" }],
  }))
  await lena.open(`users/${maya.id}`)
  await lena.see(AWAY.message)
  await lena.see("Chess Club")
  await expect(lena.control("Request meeting")).toBeDisabled()
  await expect(lena.text(/You share no group|Browse groups/)).toHaveCount(0)

  await lena.open(`users/${maya.id}/request`)
  await lena.see(AWAY.message)
  await expect(lena.control("Send request")).toBeDisabled()
})

test("unknown feed items, fields, actions, events and frames are passed over", async ({
  pair: { lena, maya, requested },
}) => {
  await thank(lena, maya)
  const { id } = await requested()
  await rewrite(maya, "/feed", ({ items }) => ({
    items: [{ type: "poll", poll: {} }, ...items],
  }))
  await rewrite(maya, `/meetings/${id}`, ({ actions }) => ({
    actions: ["snooze", ...actions],
    agenda: [],
  }))
  await maya.page.routeWebSocket(/\/ws/, socket => {
    socket.connectToServer().onMessage(frame => {
      socket.send(
        JSON.stringify({ type: "event", kind: "poll", meeting_id: id })
      )
      socket.send(JSON.stringify({ type: "typing" }))
      socket.send("ping")
      socket.send(frame)
    })
  })

  await maya.open("")
  await maya.see(NOTE)
  await maya.open(`meetings/${id}`)
  await expect(maya.control("Accept")).toBeEnabled()
  await maya.type("Message", "Gladly.")
  await maya.tap("Send message")
  await expect(maya.field("Message")).toHaveValue("")
  await lena.api("POST", `/meetings/${id}/cancel`)
  await maya.see("This meeting was cancelled")
})
