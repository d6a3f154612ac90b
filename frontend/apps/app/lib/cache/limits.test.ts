import { onlineManager, QueryObserver } from "@tanstack/react-query"
import { createQueryClient } from "./queryClient"

test("a long list is whole while a screen holds it, and then keeps its top and its age", () => {
  const client = createQueryClient()
  const queryKey = ["GET /feed"] as const
  const close = new QueryObserver(client, {
    queryKey,
    enabled: false,
  }).subscribe(() => {})
  const long = { pages: [1, 2, 3, 4], pageParams: ["", "b", "c", "d"] }
  client.setQueryData(queryKey, long, { updatedAt: 5 })
  expect(client.getQueryData(queryKey)).toEqual(long)

  close()
  expect(client.getQueryState(queryKey)).toMatchObject({
    data: { pages: [1, 2], pageParams: ["", "b"] },
    dataUpdatedAt: 5,
  })
})

test("offline, a list loses no page", () => {
  const client = createQueryClient()
  const long = { pages: [1, 2, 3], pageParams: ["", "b", "c"] }
  onlineManager.setOnline(false)
  client.setQueryData(["GET /feed"], long)
  onlineManager.setOnline(true)
  expect(client.getQueryData(["GET /feed"])).toEqual(long)
})

test("searches push out only older searches that no screen holds", () => {
  const client = createQueryClient()
  client.setQueryData(["GET /meetings"], "meetings", { updatedAt: 1 })
  new QueryObserver(client, {
    queryKey: ["GET /search", 1],
    enabled: false,
  }).subscribe(() => {})
  for (let search = 1; search <= 200; search++) {
    client.setQueryData(["GET /search", search], search, { updatedAt: search })
  }

  const kept = client.getQueriesData({}).map(([, data]) => data)
  expect(kept).toEqual([
    "meetings",
    1,
    ...Array.from({ length: 50 }, (_, index) => 151 + index),
  ])
})
