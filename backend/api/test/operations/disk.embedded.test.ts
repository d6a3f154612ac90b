import fs from "node:fs"
import path from "node:path"
import { expect, onTestFinished, test, vi } from "vitest"
import { startOnDisk } from "../../src/db/embedded/files"
import { openDatabase } from "../../src/db/open"
import { scratchFolder, scratchLocation } from "../scratch"
import { PATIENCE } from "./installation"

test("each commit is synced to disk before it is confirmed", async () => {
  // On this thread, where the calls can be counted.
  const db = await startOnDisk(
    path.join(scratchFolder(), "database"),
    expect.unreachable
  )
  onTestFinished(() => db.close())
  await db.exec("create table marks (n int)")
  const fsync = vi.spyOn(fs, "fsyncSync")
  onTestFinished(() => fsync.mockRestore())

  for (let commit = 0; commit < 20; commit++) {
    fsync.mockClear()
    await db.query("insert into marks values ($1)", [commit])
    expect(fsync).toHaveBeenCalled()
  }
})

test("a crash during the very first start leaves nothing in the way", async () => {
  const location = await scratchLocation()
  const draft = path.join(location.dataDir, "database.new")
  fs.mkdirSync(draft, { recursive: true })
  fs.writeFileSync(path.join(draft, "PG_VERSION"), "19")

  const db = await openDatabase(location)
  onTestFinished(db.close)
  expect(await db.query("select from groups", [])).toEqual([])
})

test("tables are vacuumed and a checkpoint is written on a timer", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] })
  onTestFinished(() => vi.useRealTimers())
  const db = await openDatabase(await scratchLocation())
  onTestFinished(db.close)
  await db.query("insert into groups (name, kind) values ('A', 'school')", [])
  const [{ lsn }] = await db.query("select pg_current_wal_lsn() as lsn", [])

  vi.advanceTimersToNextTimer()

  await expect
    .poll(
      () =>
        db.query(
          `select reltuples, redo_lsn >= $1 as is_checkpointed
         from pg_class, pg_control_checkpoint() where relname = 'groups'`,
          [lsn]
        ),
      PATIENCE
    )
    .toEqual([{ reltuples: 1, is_checkpointed: true }])
})
