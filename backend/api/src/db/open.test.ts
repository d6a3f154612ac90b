import { expect, test } from "vitest"
import { scratchLocation } from "../../test/scratch"
import { readSchemaVersion } from "./migrate"
import { connectDatabase, openDatabase } from "./open"

test("a database newer than the program is refused, untouched", async () => {
  const location = await scratchLocation()
  const newer = await openDatabase(location)
  await newer.query(
    "insert into drizzle.__drizzle_migrations (hash) values ('later')",
    []
  )
  const version = await readSchemaVersion(newer)
  await newer.close()

  await expect(openDatabase(location)).rejects.toThrow("newer release")

  const after = await connectDatabase(location)
  expect(await readSchemaVersion(after)).toBe(version)
  await after.close()
})
