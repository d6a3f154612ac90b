import { PGlite } from "@electric-sql/pglite"
import fs from "node:fs/promises"
import os from "node:os"
import path from "node:path"
import { connectEmbedded } from "../../src/db/embedded/connect"
import { createEngine } from "../../src/db/embedded/engine"
import { migrate } from "../../src/db/migrate"

/** Migrates once and saves the result: loading it is much quicker than initdb. */
export default async function setUp(project) {
  const pglite = await PGlite.create()
  const db = connectEmbedded(createEngine(pglite))
  await db.longTransaction(migrate)
  const archive = await pglite.dumpDataDir("none")
  await db.close()

  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "skilled-people-"))
  const snapshot = path.join(folder, "migrated.tar")
  await fs.writeFile(snapshot, archive.stream())
  project.provide("env", {
    TEST_DATABASE_URL: "",
    TEST_DATABASE_SNAPSHOT: snapshot,
  })
  return () => fs.rm(folder, { recursive: true })
}
