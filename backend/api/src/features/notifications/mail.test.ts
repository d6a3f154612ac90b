import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { askForLink, PASSWORD } from "../../../test/accounts"
import { atOnce, times } from "../../../test/answers"
import { linkIn, mailSettled, subjectsTo, tokenIn } from "../../../test/mailbox"
import {
  acceptedMeeting,
  addAddress,
  addMember,
  addPair,
  addTrio,
  doneMeeting,
  inHours,
  introOf,
  letTimePass,
  noteFor,
  pastNoteTo,
  QUERY,
  requestTo,
  uniqueAddress,
} from "../../../test/people"
import {
  calendarIn,
  MAIL_FROM,
  PUBLIC_URL,
  apiWithSmtp,
} from "../../../test/smtp"

const api = apiWithSmtp()

const linkTo = path => `${PUBLIC_URL}/app/${path}`
const stamp = time => new Date(time).toISOString().replace(/[-:]|\.\d+/g, "")
const bothGet = (pair, subject) =>
  Promise.all(
    [pair.receiver, pair.helper].map(member =>
      api.mail.next(member.email, subject)
    )
  )

describe("a meeting's mail", () => {
  test("tells the helper of a request and new times in their zone, without the message", async () => {
    const { receiver, helper } = await addPair(api)
    await helper.patch("/me", { time_zone: "Asia/Kolkata" })
    const day = inHours(72).slice(0, 10)
    const meeting = await receiver.post(
      "/meetings",
      requestTo(helper, {
        proposed_times: [`${day}T09:00:00Z`],
        message: "A private matter",
      })
    )
    const request = await api.mail.next(helper.email, /Lena Brandt/)
    expect(request.text).toContain("14:30")
    expect(request.text).not.toContain("private matter")
    expect(request.from.value[0].address).toBe(MAIL_FROM)

    await receiver.patch(`/meetings/${meeting.id}`, {
      proposed_times: [`${day}T11:00:00Z`],
    })
    const newTimes = await api.mail.next(helper.email, /new times/)
    expect(newTimes.text).toContain("16:30")
    expect(await subjectsTo(api, receiver.email)).toEqual([])

    await helper.post(`/meetings/${meeting.id}/decline`)
    for (const mail of [
      request,
      newTimes,
      await api.mail.next(receiver.email, /cannot meet/),
    ]) {
      expect(linkIn(mail).href).toBe(linkTo(`meetings/${meeting.id}`))
      expect(calendarIn(mail)).toBeUndefined()
    }
  })

  test("gives both a 30-minute calendar entry, updates it, and withdraws it", async () => {
    const pair = await addPair(api)
    const meeting = await acceptedMeeting(pair.receiver, pair.helper, {
      place_or_link: "Room 4",
    })
    const path = `/meetings/${meeting.id}`
    async function expectEntries(subject, lines) {
      const mails = await bothGet(pair, subject)
      for (const mail of mails) {
        expect(calendarIn(mail)).toEqual(
          expect.arrayContaining([
            `UID:${meeting.id}`,
            `DTSTART:${stamp(meeting.scheduled_at)}`,
            `DTEND:${stamp(Date.parse(meeting.scheduled_at) + 30 * 60_000)}`,
            expect.stringMatching(
              new RegExp(`^ORGANIZER.*mailto:${MAIL_FROM}$`, "i")
            ),
            ...lines,
          ])
        )
      }
      expect(calendarIn(mails[0]).join()).not.toContain(pair.helper.email)
      expect(calendarIn(mails[1]).join()).not.toContain(pair.receiver.email)
    }

    await expectEntries(/accepted/, [
      "METHOD:REQUEST",
      "SEQUENCE:0",
      "LOCATION:Room 4",
    ])
    await pair.helper.patch(path, { place_or_link: "Room 5" })
    await expectEntries(/details/, [
      "METHOD:REQUEST",
      "SEQUENCE:1",
      "LOCATION:Room 5",
    ])
    await pair.receiver.post(`${path}/cancel`)
    await expectEntries(/cancelled/, [
      "METHOD:CANCEL",
      "SEQUENCE:2",
      "STATUS:CANCELLED",
    ])
  })

  test("leads with a pasted invitation's link, and carries the rest whole", async () => {
    const { receiver, helper } = await addPair(api)
    const link = "https://call.example/j/812?pwd=made.up"
    const lines = [
      "Join the call",
      link,
      ...times(70, () => "+1 202 555 0143 US"),
    ]
    await acceptedMeeting(receiver, helper, {
      place_or_link: lines.join("\r\n"),
    })

    const mail = await api.mail.next(receiver.email, /accepted/)
    expect(mail.text).toContain(
      `Online: ${link}\n\n> ${lines.join("\n> ")}\n\n`
    )
    expect(calendarIn(mail)).toEqual(
      expect.arrayContaining([
        `LOCATION:${link}`,
        `DESCRIPTION:${lines.join("\\n")}`,
      ])
    )
  })

  test("words someone who left as part of its sentence", async () => {
    const { receiver, helper } = await addPair(api)
    await acceptedMeeting(receiver, helper)
    await helper.delete("/me")

    const mail = await api.mail.next(receiver.email, /cancelled/)
    expect(mail.subject).toBe("Your meeting with a former member is cancelled")
    expect(calendarIn(mail)).toContain("SUMMARY:A former member and you")
  })

  test("is not sent again for a repeated action", async () => {
    const { receiver, helper } = await addPair(api)
    const request = requestTo(helper, {
      id: randomUUID(),
      place_or_link: "Room 4",
    })
    const path = `/meetings/${request.id}`
    await atOnce(2, () => receiver.post("/meetings", request))
    await receiver.patch(path, { proposed_times: request.proposed_times })
    await mailSettled(api)
    await atOnce(2, () =>
      helper.post(`${path}/accept`, { time: request.proposed_times[0] })
    )
    await helper.patch(path, { place_or_link: "Room 4" })
    expect(await subjectsTo(api, helper.email)).toHaveLength(2)
    expect(await subjectsTo(api, receiver.email)).toHaveLength(1)
  })

  test("tells only the other person of a cancelled request", async () => {
    const { receiver, helper } = await addPair(api)
    const meeting = await receiver.post("/meetings", requestTo(helper))
    await receiver.post(`/meetings/${meeting.id}/cancel`)
    expect(
      calendarIn(await api.mail.next(helper.email, /cancelled/))
    ).toBeUndefined()
    expect(await subjectsTo(api, receiver.email)).toEqual([])
  })
})

describe("the reminder to send thanks", () => {
  const remindersTo = async member =>
    (await subjectsTo(api, member.email)).filter(subject =>
      /thanks/.test(subject)
    )

  test("goes to the person helped a day after the meeting, once", async () => {
    const { receiver, helper } = await addPair(api)
    const meeting = await acceptedMeeting(receiver, helper)
    await letTimePass(api, meeting, 23)
    expect(await remindersTo(receiver)).toEqual([])
    await letTimePass(api, meeting, 25)
    expect(linkIn(await api.mail.next(receiver.email, /thanks/)).href).toBe(
      linkTo(`meetings/${meeting.id}`)
    )
    await helper.post(`/meetings/${meeting.id}/done`)
    await letTimePass(api, meeting, 49)
    expect(await remindersTo(receiver)).toHaveLength(1)
    expect(await remindersTo(helper)).toEqual([])
  })

  test.each([
    [
      "a note",
      acceptedMeeting,
      async ({ receiver }, meeting) => {
        await receiver.post(`/meetings/${meeting.id}/done`)
        await receiver.post("/notes", noteFor(meeting))
      },
    ],
    [
      "a cancellation",
      acceptedMeeting,
      ({ helper }, { id }) => helper.post(`/meetings/${id}/cancel`),
    ],
    [
      "the helper's departure",
      acceptedMeeting,
      ({ helper }) => helper.delete("/me"),
    ],
    [
      "the helper's departure once it is done",
      (...people) => doneMeeting(api, ...people),
      ({ helper }) => helper.delete("/me"),
    ],
  ])("is dropped after %s", async (_, arrange, act) => {
    const pair = await addPair(api)
    const meeting = await arrange(pair.receiver, pair.helper)
    await letTimePass(api, meeting)
    await act(pair, meeting)
    await letTimePass(api, meeting, 25)
    expect(await remindersTo(pair.receiver)).toEqual([])
  })
})

test("an offer, an introduction, a note and an invitation each link to their screen", async () => {
  const trio = await addTrio(api)
  const { introducer, receiver, helper } = trio
  const contact = uniqueAddress()
  const query = await receiver.post("/queries", QUERY)
  await helper.post(`/queries/${query.id}/offers`, {
    message: "A private matter",
  })
  await introducer.post("/intros", introOf(receiver, helper))
  await receiver.post("/notes", pastNoteTo(helper))
  await receiver.post("/notes", pastNoteTo(contact))

  const offer = await api.mail.next(receiver.email, /Maya Okafor offers/)
  expect(linkIn(offer).href).toBe(linkTo(`queries/${query.id}`))
  expect(offer.text).not.toContain("private matter")
  const [{ meeting_id }] = (await helper.get("/intros")).items
  for (const mail of await bothGet(trio, /Eli introduced/))
    expect(linkIn(mail).href).toBe(linkTo(`meetings/${meeting_id}`))
  expect(linkIn(await api.mail.next(helper.email, /thanked/)).href).toBe(
    linkTo("notes")
  )
  const invitation = await api.mail.next(contact, /thanked/)
  expect(linkIn(invitation).href).toBe(
    linkTo(`invitation?token=${tokenIn(invitation)}`)
  )
})

test("with mail turned off, only sign-in and confirmation mail arrives", async () => {
  const { receiver: quiet, helper, group } = await addPair(api)
  const other = await addMember(api, { groups: [group] })
  const further = await addAddress(api, quiet)
  await quiet.patch("/me", { email_notifications: false })
  await letTimePass(api, await acceptedMeeting(quiet, helper), 25)
  await helper.post("/meetings", requestTo(quiet))
  await helper.post(
    `/queries/${(await quiet.post("/queries", QUERY)).id}/offers`
  )
  await helper.post("/intros", introOf(quiet, other))
  await helper.post("/notes", pastNoteTo(quiet))
  await other.post("/notes", pastNoteTo(further))
  expect(await subjectsTo(api, quiet.email)).toEqual([])
  expect(await subjectsTo(api, further)).toEqual([])
  expect(await askForLink(api, quiet.email)).toBeTruthy()
  expect(await askForLink(api, quiet.email, PASSWORD)).toBeTruthy()
})

test("markup and line breaks in a name, place and note stay text", async () => {
  const pair = await addPair(api)
  const { receiver, helper } = pair
  await receiver.put("/users/me", {
    name: '<b>L</b>"; a,b\r\nBcc: x@people.example\u2028METHOD:CANCEL',
    skills: ["sql"],
  })
  const meeting = await acceptedMeeting(receiver, helper, {
    place_or_link: "Room 4; a,b\\n\r\nEND:VEVENT\nBEGIN:VALARM",
  })
  const mail = await api.mail.next(helper.email, /accepted/)
  expect(mail.envelope).toEqual([helper.email])
  expect(mail.headers.has("bcc")).toBe(false)
  expect(mail.html).toBe(false)
  expect(mail.subject).toContain(
    '<b>L</b>"; a,b Bcc: x@people.example METHOD:CANCEL'
  )
  expect(
    calendarIn(mail).filter(line => /^(BEGIN|END|METHOD|Bcc):/.test(line))
  ).toEqual([
    "BEGIN:VCALENDAR",
    "METHOD:REQUEST",
    "BEGIN:VEVENT",
    "END:VEVENT",
    "END:VCALENDAR",
  ])
  expect(calendarIn(mail)).toContain(
    String.raw`LOCATION:Room 4\; a\,b\\n END:VEVENT BEGIN:VALARM`
  )

  await letTimePass(api, meeting)
  await receiver.post(`/meetings/${meeting.id}/done`)
  await receiver.post(
    "/notes",
    noteFor(meeting, {
      text: `<img src=x>\r\n.\r\n\r\nSee your notes:\n${linkTo("forged")}`,
    })
  )
  const thanks = await api.mail.next(helper.email, /thanked/)
  expect(thanks.html).toBe(false)
  expect(thanks.text).toContain("<img src=x>")
  expect(linkIn(thanks).href).toBe(linkTo("notes"))
})
