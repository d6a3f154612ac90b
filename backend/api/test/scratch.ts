import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { onTestFinished } from "vitest"
import { createEmptyDatabase, createTestDatabase } from "./database"

/** A folder that goes when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), "skilled-people-"))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** A migrated database that goes when the test ends. */
export async function scratchDatabase() {
  const { db, drop } = await createTestDatabase()
  onTestFinished(drop)
  return db
}

/** Settings that name a database never used before, of the kind under test. */
export async function scratchLocation() {
  const dataDir = path.join(scratchFolder(), "data")
  if (!process.env.TEST_DATABASE_URL) return { dataDir, databaseUrl: undefined }

  const { url, drop } = await createEmptyDatabase(process.env.TEST_DATABASE_URL)
  onTestFinished(drop)
  return { dataDir, databaseUrl: url }
}
