import { execFileSync } from "node:child_process"
import fs from "node:fs"
import path from "node:path"
import { brotliDecompressSync } from "node:zlib"
import { describe, expect, onTestFinished, test } from "vitest"
import { restore } from "../../src/operator/restore"
import { findBrokenInvariants } from "../../src/features/invariants"
import {
  connectDatabase,
  openDatabase,
  openMemoryDatabase,
} from "../../src/db/open"
import { migrate } from "../../src/db/migrate"
import { readCatalog } from "../catalog"
import { readPoints } from "../sample-data"
import { scratchDatabase, scratchFolder, scratchLocation } from "../scratch"

const releases = fs
  .readdirSync(import.meta.dirname, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name)

async function expectSampleToLiveOn(db) {
  expect(await readPoints(db)).toEqual({ ana: 6, ben: 12, chen: 10, dara: 0 })
  expect(await db.query("select from messages", [])).toHaveLength(3)

  await db.query("delete from notes where text like '%rehearsal%'", [])
  expect(await readPoints(db)).toMatchObject({ ana: 4, ben: 2 })
  expect(await findBrokenInvariants(db)).toEqual([])
}

test("a release has been recorded", () => {
  expect(releases).not.toEqual([])
})

describe.each(releases)("the data of release %s", release => {
  const folder = path.join(import.meta.dirname, release)

  test("restores from its backup", async () => {
    const db = await connectDatabase(await scratchLocation())
    onTestFinished(db.close)

    await restore(db, path.join(folder, "backup.gz"))
    expect(await readCatalog(db)).toEqual(
      await readCatalog(await scratchDatabase())
    )
    await expectSampleToLiveOn(db)
  })

  test("opens from its embedded database", async () => {
    const dataDir = scratchFolder()
    const archive = fs.readFileSync(path.join(folder, "embedded.tar.br"))
    execFileSync("tar", ["-x", "--no-same-owner", "-C", dataDir], {
      input: brotliDecompressSync(archive),
    })

    const db = await openDatabase({ dataDir })
    const fresh = await openMemoryDatabase()
    onTestFinished(() => db.close().then(fresh.close))
    expect(await readCatalog(db)).toEqual(await readCatalog(fresh))
    // Their hashes show that no released migration was edited.
    const journal = "select hash from drizzle.__drizzle_migrations order by id"
    expect(await db.query(journal, [])).toEqual(await fresh.query(journal, []))
    await expectSampleToLiveOn(db)
  })
})

test("limits, and addresses in punycode, hold across the upgrade that moves them", async () => {
  const db = await connectDatabase(await scratchLocation())
  onTestFinished(db.close)
  await db.longTransaction(async tx => {
    await migrate(tx, 14)
    await tx.runScript(`
      insert into groups (name, kind, email_domain) values ('Books', 'company', 'xn--bcher-kva.example');
      insert into users (email, name) values ('ute@xn--bcher-kva.example', 'Ute');
      insert into notes (sender_id, invitee_email, text) select id, 'ruth@xn--bcher-kva.example', 'Thanks' from users;
      insert into rate_counters values (hash_text('ute'), 'link_mails', '', array[now(), now()])`)
    await migrate(tx)
  })

  expect(
    await db.query(
      `select clean_address('ute@bücher.example') as account, domain_admits(groups.id, users.id) as admitted,
         (select rule from past_note_limit(users.id, null, 'ruth@bücher.example')),
         limit_wait('link_mails', '{ute}', array[''], 2) > 3000 as is_limited,
         (select email from invitations) as invited
       from users, groups`,
      []
    )
  ).toEqual([
    {
      account: "ute@xn--bcher-kva.example",
      admitted: true,
      rule: "one_past_note_a_month",
      is_limited: true,
      invited: "ruth@bücher.example",
    },
  ])
})
