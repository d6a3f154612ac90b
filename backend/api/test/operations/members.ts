import { expect } from "vitest"
import { NOTE, requestTo } from "../people"
import { PATIENCE } from "./installation"

/** Signed-in members of one group, made in the console. */
export async function addMembers(installation, count) {
  await installation.sql(`
    insert into groups (name, kind) values ('Harbor Labs', 'company');
    insert into users (email, name)
    select 'member' || n || '@harbor.example', 'Member ' || n from generate_series(1, ${count}) n;
    insert into skills (user_id, tag) select id, 'slides' from users;
    insert into memberships (user_id, group_id) select users.id, groups.id from users, groups;
    insert into sessions (token_hash, user_id) select hash_text(md5(email) || 'x_x_x_x_x_x'), id from users`)
  return installation.rows(
    "select id, email, md5(email) || 'x_x_x_x_x_x' as token from users"
  )
}

/** Signs up as a newcomer does, by the link that the server prints. */
export async function signUp(server, email, password) {
  const printedBefore = server.output.stdout.length
  const findLink = () =>
    server.output.stdout.slice(printedBefore).match(/\?token=([\w-]+)\s/)
  await server.as().post("/auth/signup", { email, password })
  await expect.poll(findLink, PATIENCE).not.toBeNull()

  const linkToken = findLink()[1]
  const session = await server.as().post("/auth/magic/verify", {
    token: linkToken,
    password,
  })
  const { id } = await server.as(session.token).put("/users/me", {
    name: email.split("@")[0],
    headline: "",
    city: "",
    skills: ["slides"],
  })
  return { ...session, id, email, password, linkToken }
}

/** From two newcomers to a thank-you note. */
export async function doCoreJob(installation, server) {
  const [group] = await installation
    .sql(
      "insert into groups (name, kind, email_domain) values ('Harbor Labs', 'company', 'harbor.example')"
    )
    .then(() => installation.rows("select id from groups"))
  const ana = await signUp(server, "ana@harbor.example", "tide pool lantern")
  const ben = await signUp(server, "ben@harbor.example", "rope and anchor 9")
  for (const member of [ana, ben]) {
    await server.as(member.token).post(`/groups/${group.id}/join`, {})
  }

  const request = requestTo(ben)
  const meeting = await server.as(ana.token).post("/meetings", request)
  const path = `/meetings/${meeting.id}`
  await server.as(ben.token).post(`${path}/accept`, {
    time: request.proposed_times[0],
  })
  await installation.sql(
    "update meetings set scheduled_at = now() - interval '1 hour'"
  )
  await server.as(ana.token).post(`${path}/done`)
  await server.as(ana.token).post("/notes", {
    meeting_id: meeting.id,
    text: NOTE,
    skills: ["slides"],
  })
  return { ana, ben, meeting }
}

export async function expectThanked(server, { ana, ben }) {
  expect(await server.as(ana.token).get("/me")).toMatchObject({ points: 2 })
  expect(await server.as(ben.token).get("/me")).toMatchObject({
    points: 10,
    skills: [{ tag: "slides", endorse_count: 1 }],
  })
}
