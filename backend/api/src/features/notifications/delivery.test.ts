import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest"
import { askForLink } from "../../../test/accounts"
import { atOnce, times } from "../../../test/answers"
import { mailSettled, subjectsTo, tokenIn } from "../../../test/mailbox"
import {
  addMember,
  addPair,
  aliasOf,
  pastNoteTo,
  QUERY,
  requestTo,
  uniqueAddress,
} from "../../../test/people"
import { apiWithSmtp, calendarIn, refusal } from "../../../test/smtp"
import { PATIENCE } from "../../../test/sockets"

const api = apiWithSmtp()

beforeEach(() => {
  api.smtp.afterData = undefined
})

const triesTo = email => api.smtp.tries.filter(tried => tried === email).length
const thank = async person =>
  (await addMember(api)).post("/notes", pastNoteTo(person))

/** Leaves mail to these members unanswered until the test ends. */
function stall(members) {
  const ended = new Promise(resolve => onTestFinished(() => resolve()))
  api.smtp.afterData = to =>
    members.some(({ email }) => email === to) ? ended : undefined
}

describe("a mail server", () => {
  const expectRetries = count =>
    vi.waitFor(async () => {
      expect(
        await api.sql("select id from mail_queue where attempts > 1")
      ).toHaveLength(count)
    }, PATIENCE)

  test("that is down fails no request, and gets each mail once when it is back", async () => {
    const { receiver, helper } = await addPair(api)
    await mailSettled(api)
    api.smtp.down = true
    await receiver.post("/meetings", requestTo(helper))
    await api.as().post("/auth/magic-link", { email: receiver.email })
    await expectRetries(2)
    api.smtp.down = false

    expect(await subjectsTo(api, helper.email)).toHaveLength(1)
    expect(await subjectsTo(api, receiver.email)).toHaveLength(1)
    const token = tokenIn(await api.mail.next(receiver.email))
    expect(
      await api.as().outcome("POST", "/auth/magic/verify", { token })
    ).toBe("200")
  })

  test("that was down gets no calendar entry for a meeting cancelled meanwhile", async () => {
    const { receiver, helper } = await addPair(api)
    const { id, proposed_times } = await receiver.post(
      "/meetings",
      requestTo(helper)
    )
    await mailSettled(api)
    api.smtp.down = true
    await helper.post(`/meetings/${id}/accept`, { time: proposed_times[0] })
    await expectRetries(2)
    await helper.post(`/meetings/${id}/cancel`)
    api.smtp.down = false

    await mailSettled(api)
    const methods = (await api.mail.to(receiver.email)).map(mail =>
      calendarIn(mail).find(line => line.startsWith("METHOD:"))
    )
    expect(methods.at(-1)).toBe("METHOD:CANCEL")
  })

  test("that refuses one mailbox for now and one for good holds up no other", async () => {
    const [later, never, other] = times(3, () => uniqueAddress())
    api.smtp.refusals
      .set(later, refusal(451, "4.7.1 Try later"))
      .set(never, refusal(550, "5.1.1 No such user"))
    for (const email of [later, never, other])
      await api.as().post("/auth/magic-link", { email })
    await api.mail.next(other)
    await expectRetries(1)
    api.smtp.refusals.clear()
    expect(await subjectsTo(api, later)).toHaveLength(1)
    expect(await subjectsTo(api, never)).toEqual([])
  })

  test("that was down gets nothing that has stopped being true", async () => {
    const { receiver, helper } = await addPair(api)
    await mailSettled(api)
    api.smtp.down = true
    const meeting = await receiver.post("/meetings", requestTo(helper))
    const query = await receiver.post("/queries", QUERY)
    await helper.post(`/queries/${query.id}/offers`)
    await api.as().post("/auth/magic-link", { email: receiver.email })
    await receiver.post(`/meetings/${meeting.id}/cancel`)
    await receiver.post(`/queries/${query.id}/close`)
    await expectRetries(2)
    await api.sql("update links set created_at = now() - interval '11 minutes'")
    await expectRetries(1)
    api.smtp.down = false

    expect(await subjectsTo(api, receiver.email)).toEqual([])
    expect(await subjectsTo(api, helper.email)).toEqual([
      expect.stringContaining("cancelled"),
    ])
  })

  test.each([
    [550, "5.1.10 RESOLVER.ADR.RecipientNotFound", 1],
    [550, "5.4.1 Recipient address rejected", 1],
    [550, "No such user here", 1],
    [553, "5.1.8 Sender address rejected", 4],
    [554, "5.7.1 Relay access denied", 4],
    [550, "relay not permitted", 4],
    [550, "SMTP AUTH is required for message submission", 4],
    [550, "5.1.0 <meetings@people.example>: Sender address rejected", 4],
    [550, "<sender@relay.example>: User unknown", 1],
    [550, "5.1.1 User unknown in relay recipient table", 1],
  ])("that answers %i %s is tried %i times", async (code, text, tries) => {
    const email = uniqueAddress()
    api.smtp.refusals.set(email, refusal(code, text))
    await thank(email)
    await vi.waitFor(async () => {
      await api.sql(
        "update mail_queue set send_after = now() where attempts = refusals and note_id is not null"
      )
      expect(
        await api.sql("select from mail_queue where note_id is not null")
      ).toEqual([])
    }, PATIENCE)
    expect(triesTo(email)).toBe(tries)
  })

  test("that stalls on one reader passes the others' mail, on few connections", async () => {
    const [slow, ...others] = await atOnce(13, () => addMember(api))
    stall([slow])
    const connectionsBefore = api.smtp.connections
    await atOnce(8, () => thank(slow))
    await Promise.all(others.map(thank))

    await Promise.all(others.map(({ email }) => api.mail.next(email)))
    expect(triesTo(slow.email)).toBe(1)
    expect(api.smtp.connections - connectionsBefore).toBeLessThanOrEqual(3)
  })

  test("that stalls on every notice still passes a sign-in link", async () => {
    const members = await atOnce(10, () => addMember(api))
    stall(members)
    await Promise.all(members.map(thank))
    expect(await askForLink(api, uniqueAddress())).toBeTruthy()
  })

  test("that stalls on one mailbox's aliases still passes another's sign-in link", async () => {
    const slow = uniqueAddress()
    const aliases = times(4, n => ({ email: aliasOf(slow, n) }))
    stall(aliases)
    for (const alias of aliases) await api.as().post("/auth/magic-link", alias)

    await askForLink(api, uniqueAddress())
    expect(aliases.slice(1).map(({ email }) => triesTo(email))).toEqual([
      0, 0, 0,
    ])
  })

  test("that delivers a mail twice leaves both links working", async () => {
    const [newcomer, invitee] = times(2, () => uniqueAddress())
    api.smtp.afterData = to =>
      triesTo(to) === 1 ? refusal(451, "Timed out") : undefined
    await api.as().post("/auth/magic-link", { email: newcomer })
    await thank(invitee)
    await mailSettled(api)
    const member = await addMember(api, { email: invitee })

    for (const [email, path] of [
      [newcomer, "/auth/magic/inspect"],
      [invitee, "/invitations/claim"],
    ]) {
      const tokens = (await api.mail.to(email)).map(tokenIn)
      expect(new Set(tokens).size).toBe(2)
      for (const token of tokens) await member.post(path, { token })
    }
  })

  test("is greeted by name, and asked for no automatic reply", async () => {
    const email = uniqueAddress()
    await askForLink(api, email)
    const [{ greeting, headers }] = await api.mail.to(email)
    expect(greeting).toBe("people.example")
    expect(headers.get("auto-submitted")).toBe("auto-generated")
    expect(headers.get("x-auto-response-suppress")).toBe("OOF, AutoReply")
  })
})
