import { randomInt } from "node:crypto"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, test } from "vitest"
import { NOTE } from "../people"
import { connect } from "../sockets"
import { createInstallation } from "./installation"
import { addMembers } from "./members"

const KILLS = 20
const WRITERS = 4

/** Meetings that are ready for a note: nine a member, under the daily limit. */
async function addDoneMeetings(installation) {
  const members = await addMembers(installation, 200)
  await installation.sql(`
    insert into meetings (receiver_id, helper_id, proposed_times)
    select receiver.id, helper.id, array[now() - interval '1 hour']
    from users receiver,
      lateral (select id from users where id <> receiver.id order by random() limit 9) helper;
    update meetings set status = 'accepted', scheduled_at = proposed_times[1];
    update meetings set status = 'done';
    delete from mail_queue`)
  const meetings = await installation.rows(
    "select id, thread_id, receiver_id from meetings order by random()"
  )
  return meetings.map(meeting => ({
    ...meeting,
    sender: members.find(({ id }) => id === meeting.receiver_id),
  }))
}

async function writeAndConfirm(server, meeting, confirmed) {
  const note = await server.as(meeting.sender.token).call("POST", "/notes", {
    meeting_id: meeting.id,
    text: NOTE,
    skills: ["slides"],
  })
  expect(note.status).toBe(200)
  confirmed.notes.push(note.body.id)

  const chat = await connect(server, meeting.sender, meeting)
  chat.say("And once more, thank you.")
  await Promise.race([once(chat.socket, "message"), chat.closed])
  confirmed.messages.push(...chat.frames.map(frame => frame.id))
  chat.socket.terminate()
}

async function killUnderWrites(server, meetings, confirmed) {
  const killAt = confirmed.notes.length + randomInt(5, 40)
  let killing

  async function write() {
    while (!server.child.killed) {
      await writeAndConfirm(server, meetings.pop(), confirmed).catch(error => {
        if (!server.child.killed) throw error
      })
      if (confirmed.notes.length >= killAt) {
        killing ??= sleep(randomInt(20)).then(() => server.stop("SIGKILL"))
      }
    }
  }

  await Promise.all(Array.from({ length: WRITERS }, write))
  await killing
}

test(
  `nothing confirmed is lost in ${KILLS} kills under writes`,
  { timeout: 900_000 },
  async () => {
    const installation = await createInstallation()
    const meetings = await addDoneMeetings(installation)
    const confirmed = { notes: [], messages: [] }

    for (let kill = 0; kill < KILLS; kill++) {
      await killUnderWrites(await installation.start(), meetings, confirmed)
    }

    await installation.start()
    const [stored] = await installation.rows(`
    select array(select id from notes) as notes, array(select id from messages) as messages,
      (select sum(points) from users) as points, (select sum(endorse_count) from skills) as endorsements`)
    expect(confirmed.messages.length).toBeGreaterThan(KILLS)
    expect(stored).toEqual({
      notes: expect.arrayContaining(confirmed.notes),
      messages: expect.arrayContaining(confirmed.messages),
      points: stored.notes.length * 12,
      endorsements: stored.notes.length,
    })
  }
)
