import { expect } from "@playwright/test"
import { test } from "./people"

test("a long list keeps its place under another screen, and lets go of its far pages at the top", async ({
  server,
  newAccount,
  phoneFor,
}) => {
  const lena = await phoneFor(await newAccount("Lena Brandt"))
  server.sql(
    `insert into queries (author_id, title, status, created_at)
     select '${lena.id}', 'Question ' || n || '?', 'closed', now() - n * interval '1 day' from generate_series(1, 90) n`
  )
  async function scrollTo(title, step) {
    await lena.page.mouse.move(200, 400)
    await expect(async () => {
      await lena.page.mouse.wheel(0, step)
      await expect(lena.text(title)).toBeInViewport({ timeout: 100 })
    }).toPass({ intervals: [0] })
  }

  await lena.open("queries")
  await scrollTo("Question 90?", 1000)
  await lena.tap(/Question 90/)
  await lena.see("No offers yet.")
  let pagesToCome = 5
  const refreshed = lena.page.waitForEvent(
    "requestfinished",
    request =>
      new URL(request.url()).pathname === "/queries" && --pagesToCome === 0
  )
  await lena.tap("Back")
  await refreshed
  await expect(lena.text("Question 90?")).toBeInViewport()

  await scrollTo("Question 1?", -1000)
  // It shows only if the last page was dropped, and is fetched again.
  server.sql(
    `update queries set title = 'The oldest?' where title = 'Question 90?'`
  )
  await scrollTo("The oldest?", 1000)
})
