import { onCallSettled } from "@/lib/api/client"
import { invalidateOnWrites } from "./invalidate"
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
