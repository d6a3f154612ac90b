import { pageSchema, ROUTES } from "@skilled-people/shared"
import * as z from "zod"
import { lenient } from "@/lib/api/lenient"
import { cacheVersion } from "./version"

test("any change to a shape, however deep, changes the version", () => {
  const versions = [
    { a: z.string() },
    { b: z.string() },
    { a: z.number() },
    { a: z.string().nullable() },
    { a: z.enum(["x"]) },
    { a: z.enum(["x", "y"]) },
  ].map(shape =>
    cacheVersion({
      "GET /things": {
        summary: "",
        response: pageSchema(z.union([z.object(shape)])),
      },
    })
  )
  expect(new Set(versions).size).toBe(versions.length)
})

test("using the schemas does not change it", () => {
  const before = cacheVersion(ROUTES)
  for (const route of Object.values(ROUTES)) {
    if (!("response" in route)) continue
    route.response.safeParse({ items: [{}] })
    lenient<unknown>(route.response).safeParse({ items: [{}] })
  }
  expect(cacheVersion(ROUTES)).toBe(before)
})
