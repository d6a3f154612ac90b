import { expect } from "@playwright/test"

export const PASSWORD = "a long made-up password"

/** Works the app in one browser tab, by what its user sees. */
export function phoneOf(page, url) {
  const text = words => page.getByText(words).filter({ visible: true })
  const control = (name, role = "button") =>
    page.getByRole(role, { name, exact: true }).first()
  const field = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).first()
  const stored = () => page.evaluate(() => JSON.stringify(localStorage))

  return {
    page,
    text,
    control,
    field,
    stored,
    open: path => page.goto(`${url}/app/${path}`),
    tap: (name, role) => control(name, role).click(),
    type: (label, value) => field(label).fill(value),
    see: words => expect(text(words).first()).toBeVisible(),
    /** Waits until the device has saved these words. */
    saved: words => expect.poll(stored).toContain(words),
    /** Opens a link as a mail program does: in a new tab of the same browser. */
    async follow(link) {
      const tab = await page.context().newPage()
      await tab.goto(link)
      return phoneOf(tab, url)
    },
    async signIn(email, password = PASSWORD) {
      await field("E-mail address").fill(email)
      await field("Password").fill(password)
      await control("Sign in").click()
    },
  }
}

/**
 * Puts switches between a phone and the API; call it before the app opens.
 * The app's own files still load, as they do on a phone.
 */
export async function networkOf({ page }) {
  const sockets = new Set()
  let requestsPass = true
  let socketsPass = true

  await page.route(
    url => !url.pathname.startsWith("/app/"),
    route => (requestsPass ? route.fallback() : route.abort())
  )
  await page.routeWebSocket(/\/ws/, socket => {
    if (!socketsPass) return socket.close()
    sockets.add(socket).add(socket.connectToServer())
  })

  async function dropSockets() {
    socketsPass = false
    for (const socket of sockets) await socket.close()
    sockets.clear()
  }

  return {
    dropSockets,
    cut() {
      requestsPass = false
      return dropSockets()
    },
    restore() {
      requestsPass = socketsPass = true
    },
  }
}

/**
 * Lets the write that `act` makes reach the server, and drops the connection before
 * its answer. Gives the way to reconnect.
 */
export async function loseAnswer({ page, see, text }, path, act) {
  const isApi = url => !url.pathname.startsWith("/app/")
  let dropped = false
  async function drop(route) {
    const request = route.request()
    if (dropped) return route.abort()
    if (request.method() === "GET" || !request.url().endsWith(path))
      return route.fallback()
    dropped = true
    expect((await route.fetch()).status()).toBe(200)
    await route.abort()
  }
  await page.route(isApi, drop)
  await act()
  await see("The server did not answer.")

  return async () => {
    await page.unroute(isApi, drop)
    await page.evaluate(() => dispatchEvent(new Event("online")))
    await expect(text(/^Offline/)).toHaveCount(0)
  }
}
