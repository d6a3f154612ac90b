import { dehydrate, QueryClient } from "@tanstack/react-query"
import { cacheOptionsFor, serializeWithinBudget } from "./persist"

function newClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
}

function save(client: QueryClient) {
  const clientState = dehydrate(client, cacheOptionsFor(null).dehydrateOptions)
  return serializeWithinBudget({ timestamp: 0, buster: "", clientState })
}

test("the cache stays under 1 MB, and keeps the top of the feed", () => {
  const client = newClient()
  const page = { items: Array(20).fill("謝".repeat(2000)), next: "more" }
  client.setQueryData(["GET /feed"], {
    pages: Array(30).fill(page),
    pageParams: Array(30).fill(""),
  })
  for (let thread = 0; thread < 30; thread++) {
    client.setQueryData(["GET /threads/:id/messages", thread], {
      pages: [page],
      pageParams: [""],
    })
  }

  const saved = save(client)
  expect(new TextEncoder().encode(saved).length).toBeLessThan(1_000_000)
  const [feed] = JSON.parse(saved).clientState.queries
  expect(feed.queryKey).toEqual(["GET /feed"])
  expect(feed.state.data.pages).toHaveLength(2)
})

test("a failed refresh does not cost the saved data", async () => {
  const client = newClient()
  client.setQueryData(["GET /me"], { name: "Lena" })
  await client.prefetchQuery({
    queryKey: ["GET /me"],
    queryFn: () => Promise.reject(new Error("Unavailable")),
  })

  expect(JSON.parse(save(client)).clientState.queries[0].state).toMatchObject({
    status: "success",
    data: { name: "Lena" },
  })
})
