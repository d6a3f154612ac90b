import { QueryObserver, type QueryClient } from "@tanstack/react-query"
import { waitFor } from "@testing-library/react-native"
import { onCallSettled } from "@/lib/api/client"
import { invalidateForEvent, invalidateOnWrites } from "./invalidate"
import { createQueryClient } from "./queryClient"

jest.mock("@/lib/api/client", () => ({ onCallSettled: jest.fn() }))

test.each([
  ["POST /queries", ["GET /feed", "GET /queries"]],
  ["POST /meetings/:id/accept", ["GET /me", "GET /meetings"]],
  ["GET /feed", []],
] as const)("%s makes only %j stale", (name, expected) => {
  const client = createQueryClient()
  for (const read of [
    "GET /me",
    "GET /feed",
    "GET /meetings",
    "GET /queries",
  ] as const) {
    client.setQueryData([read, {}], {})
  }
  invalidateOnWrites(client)
  jest.mocked(onCallSettled).mock.lastCall?.[0](name)

  const stale = client.getQueryCache().findAll({ stale: true })
  expect(stale.map(({ queryKey }) => queryKey[0])).toEqual(expected)
})

function requestMeeting(client: QueryClient) {
  invalidateOnWrites(client)
  jest.mocked(onCallSettled).mock.lastCall?.[0]("POST /meetings")
}

function readThatChanges() {
  return {
    queryKey: ["GET /meetings", {}] as const,
    queryFn: jest.fn().mockResolvedValueOnce("old").mockResolvedValue("new"),
  }
}

test("a first load that a write overtook is made again", async () => {
  const client = createQueryClient()
  const screen = new QueryObserver(client, readThatChanges())
  screen.subscribe(jest.fn())
  requestMeeting(client)
  await waitFor(() => expect(screen.getCurrentResult().data).toBe("new"))
})

test.each([
  ["an event", (client: QueryClient) => invalidateForEvent(client, "meeting")],
  ["a write", requestMeeting],
])(
  "a refresh out of view that %s overtook stays stale",
  async (_, overtake) => {
    const client = createQueryClient()
    const read = readThatChanges()
    client.setQueryData(read.queryKey, "older")
    new QueryObserver(client, { ...read, enabled: false }).subscribe(jest.fn())
    await Promise.all([
      client.prefetchQuery({
        ...read,
        queryFn: () => new Promise(resolve => setTimeout(() => resolve("old"))),
      }),
      overtake(client),
    ])
    expect(client.getQueryState(read.queryKey)?.isInvalidated).toBe(true)
  }
)
