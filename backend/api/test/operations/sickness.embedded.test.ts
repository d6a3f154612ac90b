import fs from "node:fs"
import path from "node:path"
import { expect, test } from "vitest"
import { requestTo } from "../people"
import { connect } from "../sockets"
import { createInstallation, PATIENCE } from "./installation"
import { addMembers } from "./members"

async function startWithMeeting() {
  const installation = await createInstallation()
  const server = await installation.start()
  const [ana, ben] = await addMembers(installation, 2)
  const meeting = await server.as(ana.token).post("/meetings", requestTo(ben))
  return { installation, server, ana, ben, meeting }
}

async function expectLiveChat({ server, ana, ben, meeting }) {
  const listening = await connect(server, ben, meeting)
  const speaking = await connect(server, ana, meeting)
  speaking.say("Are you still there?")
  await listening.hears({ text: "Are you still there?" })
}

/** Renames everyone, leaves a file to show that it has begun, and never ends. */
async function startEndlessScript({ launch, dataDir }) {
  const console = launch([
    "sql",
    `update users set name = 'Renamed';
     do $$ begin
       execute format('copy (select) to %L', current_setting('data_directory') || '/begun');
       loop end loop;
     end $$`,
  ])
  await expect
    .poll(() => fs.existsSync(path.join(dataDir, "database/begun")), PATIENCE)
    .toBe(true)
  return console
}

test("members get 503 behind an endless script, and Ctrl-C undoes it", async () => {
  const running = await startWithMeeting()
  const { installation, server } = running
  const console = await startEndlessScript(installation)
  expect(await server.as().outcome("GET", "/health")).toBe("503 unavailable")

  await console.stop("SIGINT")

  expect(
    await installation.rows("select from users where name = 'Renamed'")
  ).toEqual([])
  await expectLiveChat(running)
})

test("SIGTERM ends the server during an endless script", async () => {
  const { installation, server } = await startWithMeeting()
  const console = await startEndlessScript(installation)

  expect(await server.stop()).toMatchObject({ code: 0 })
  expect(await console.ended).toMatchObject({ code: 1 })
  expect(
    await installation.rows("select from users where name like 'Member%'")
  ).toHaveLength(2)
})

test("with no room for the next WAL file writes get 503, and work once there is", async () => {
  const running = await startWithMeeting()
  const { installation, server, ana } = running
  const save = () =>
    server
      .as(ana.token)
      .outcome("PUT", "/users/me", { name: "Ana", skills: ["slides"] })
  // A folder in the place of the new file fails it as a full disk does.
  const [{ pid }] = await installation.rows("select pg_backend_pid() as pid")
  const obstacle = path.join(
    installation.dataDir,
    `database/pg_wal/xlogtemp.${pid}`
  )
  fs.mkdirSync(obstacle)
  await installation.run(["sql", "select pg_switch_wal()"])

  expect(await save()).toBe("503 unavailable")
  fs.rmdirSync(obstacle)

  await expect.poll(save, PATIENCE).toBe("200")
  await expectLiveChat(running)
  expect(await server.stop()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/could not create file .+xlogtemp/),
  })
})

test("a script that overflows the stack fails, is undone, and signs nobody out", async () => {
  const { installation, server, ana } = await startWithMeeting()
  const script = `
    update users set name = 'Renamed';
    create function endless() returns integer language plpgsql as $$ begin return endless(); end $$;
    select endless()`

  expect(await installation.run(["sql", script])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("stack"),
  })
  expect((await server.as(ana.token).get("/me")).name).toMatch(/^Member/)
})
