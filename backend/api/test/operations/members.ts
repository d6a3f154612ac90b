import { once } from "node:events"
import { expect, onTestFinished } from "vitest"
import WebSocket from "ws"
import { PATIENCE } from "./installation"

export const NOTE = "Thank you for giving me an hour of your day."

/** Calls `route`, as in "POST /notes". */
export async function call(server, member, route, body) {
  const [method, path] = route.split(" ")
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(member && { authorization: `Bearer ${member.token}` }),
      ...(body && { "content-type": "application/json" }),
    },
    body: body && JSON.stringify(body),
  })
  return { status: response.status, body: await response.json() }
}

export async function succeed(...args) {
  const { status, body } = await call(...args)
  expect(status, JSON.stringify(body)).toBe(200)
  return body
}

export function requestFor(helper, inMs = 86_400_000) {
  return {
    helper_id: helper.id,
    mode: "online",
    proposed_times: [new Date(Date.now() + inMs).toISOString()],
    message: "Could you look over my slides?",
  }
}

export async function openSocket(server, member, threadId) {
  const query = threadId ? `?thread=${threadId}` : ""
  const socket = new WebSocket(`${server.url}/ws${query}`, [
    "bearer",
    member.token,
  ])
  const frames = []
  socket.on("message", data => frames.push(JSON.parse(data)))
  const closed = new Promise(resolve => socket.on("close", resolve))
  onTestFinished(() => socket.terminate())
  await once(socket, "open")
  return {
    socket,
    frames,
    closed,
    say: text => socket.send(JSON.stringify({ type: "message", text })),
    hears: frame =>
      expect
        .poll(() => frames, PATIENCE)
        .toContainEqual(expect.objectContaining(frame)),
  }
}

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
  await succeed(server, null, "POST /auth/signup", { email, password })
  await expect.poll(findLink, PATIENCE).not.toBeNull()

  const linkToken = findLink()[1]
  const session = await succeed(server, null, "POST /auth/magic/verify", {
    token: linkToken,
    password,
  })
  const { id } = await succeed(server, session, "PUT /users/me", {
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
    await succeed(server, member, `POST /groups/${group.id}/join`, {})
  }

  const request = requestFor(ben)
  const meeting = await succeed(server, ana, "POST /meetings", request)
  const path = `/meetings/${meeting.id}`
  await succeed(server, ben, `POST ${path}/accept`, {
    time: request.proposed_times[0],
  })
  await installation.sql(
    "update meetings set scheduled_at = now() - interval '1 hour'"
  )
  await succeed(server, ana, `POST ${path}/done`)
  await succeed(server, ana, "POST /notes", {
    meeting_id: meeting.id,
    text: NOTE,
    skills: ["slides"],
  })
  return { ana, ben, meeting }
}

export async function expectThanked(server, { ana, ben }) {
  expect(await succeed(server, ana, "GET /me")).toMatchObject({ points: 2 })
  expect(await succeed(server, ben, "GET /me")).toMatchObject({
    points: 10,
    skills: [{ tag: "slides", endorse_count: 1 }],
  })
}
