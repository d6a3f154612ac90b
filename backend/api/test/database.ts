import { PGlite } from "@electric-sql/pglite"
import { randomUUID } from "node:crypto"
import { openAsBlob } from "node:fs"
import postgres from "postgres"
import { connectEmbedded } from "../src/db/embedded/connect"
import { createEngine } from "../src/db/embedded/engine"
import { openDatabase, openMemoryDatabase } from "../src/db/open"

/**
 * A fresh, migrated database: in memory, or on the cluster that TEST_DATABASE_URL
 * names. `drop` closes it and removes it.
 */
export async function createTestDatabase() {
  const clusterUrl = process.env.TEST_DATABASE_URL
  if (!clusterUrl) {
    const db = await openInMemory()
    return { db, url: undefined, drop: () => db.close() }
  }

  const empty = await createEmptyDatabase(clusterUrl)
  const db = await openDatabase({ databaseUrl: empty.url, dataDir: "" })
  return { db, url: empty.url, drop: () => db.close().then(empty.drop) }
}

/** Owned by a role of its own that is no superuser, as on a hosted PostgreSQL. */
export async function createEmptyDatabase(clusterUrl, encoding = "UTF8") {
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await administer(clusterUrl, [
    `create role ${name} login password '${name}'`,
    `create database ${name} owner ${name} template template0 encoding '${encoding}'
       ${encoding === "UTF8" ? "" : "locale 'C'"}`,
  ])

  const url = new URL(clusterUrl)
  url.username = url.password = url.pathname = name
  return {
    url: url.href,
    drop: () =>
      administer(clusterUrl, [
        `drop database ${name} with (force)`,
        `drop role ${name}`,
      ]),
  }
}

async function administer(clusterUrl, statements) {
  const sql = postgres(clusterUrl, { max: 1 })
  try {
    for (const statement of statements) await sql.unsafe(statement)
  } finally {
    await sql.end()
  }
}

async function openInMemory() {
  const snapshot = process.env.TEST_DATABASE_SNAPSHOT
  if (!snapshot) return openMemoryDatabase()
  return connectEmbedded(
    createEngine(
      await PGlite.create({ loadDataDir: await openAsBlob(snapshot) })
    )
  )
}
