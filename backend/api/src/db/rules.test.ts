import { expect, test } from "vitest"
import { readCatalog } from "../../test/catalog"
import { scratchDatabase } from "../../test/scratch"
import { migrate } from "./migrate"
import { readRules } from "./rules"
import stamp from "./rules-revision.json"

const rules = readRules()

const noGroups = reason => `
  create function no_groups() returns trigger language plpgsql as $$ begin raise '${reason}'; end $$;
  create trigger no_groups before insert on groups for each row execute function no_groups();`

const addGroup = db =>
  db.query("insert into groups (name, kind) values ('A', 'school')", [])

function startWith(db, addition, revision = rules.revision) {
  const changed = { script: rules.script + addition, hash: addition, revision }
  return db.longTransaction(tx => migrate(tx, Infinity, changed))
}

test("changed rules have a new revision; run vitest with --update to give them one", async () => {
  const revision = stamp.revision + Number(stamp.hash !== rules.hash)
  await expect(
    `${JSON.stringify({ revision, hash: rules.hash }, null, 2)}\n`
  ).toMatchFileSnapshot("rules-revision.json")
})

test("a rule that is added, changed or deleted is so in the database", async () => {
  const db = await scratchDatabase()
  const original = await readCatalog(db)

  await startWith(db, noGroups("first"))
  await expect(addGroup(db)).rejects.toThrow("first")
  await startWith(db, noGroups("second"))
  await expect(addGroup(db)).rejects.toThrow("second")
  await db.longTransaction(migrate)
  expect(await readCatalog(db)).toEqual(original)
})

test("unchanged rules are left alone", async () => {
  const db = await scratchDatabase()
  const readIds = () => db.query("select oid from pg_trigger order by oid", [])
  const before = await readIds()
  await db.longTransaction(async tx => {
    await tx.runScript("set transaction read only")
    await migrate(tx)
  })
  expect(await readIds()).toEqual(before)
})

test("rules with a fault, or older than the database's, change nothing", async () => {
  const db = await scratchDatabase()
  await startWith(db, noGroups("newer"), rules.revision + 1)
  const before = await readCatalog(db)

  await expect(db.longTransaction(migrate)).rejects.toThrow("newer release")
  await expect(
    startWith(db, "select 1 / 0", rules.revision + 2)
  ).rejects.toThrow("division")
  expect(await readCatalog(db)).toEqual(before)
})

test("servers that start together apply new rules once", async () => {
  const db = await scratchDatabase()
  await Promise.all([1, 2, 3].map(() => startWith(db, noGroups("once"))))
  expect(await db.query("select from drizzle.rules", [])).toHaveLength(1)
  await expect(addGroup(db)).rejects.toThrow("once")
})

test("an operator's own trigger outlives changes of the rules", async () => {
  const db = await scratchDatabase()
  await db.longTransaction(tx => tx.runScript(noGroups("theirs")))
  await startWith(db, "-- changed")
  await db.longTransaction(migrate)
  await expect(addGroup(db)).rejects.toThrow("theirs")
})

test("migrations leave no trigger, and only functions that tables depend on", async () => {
  const db = await scratchDatabase()
  await db.longTransaction(tx =>
    migrate(tx, Infinity, { ...rules, script: "select", hash: "none" })
  )

  expect((await readCatalog(db)).triggers).toEqual([])
  expect(
    await db.query(
      `select proname from pg_proc where pronamespace = 'public'::regnamespace
       and oid not in (select refobjid from pg_depend)`,
      []
    )
  ).toEqual([])
})
