import { expect } from "@playwright/test"
import { requestTo, test, thank } from "./people"

/** Stands between a phone and its thread's socket. Events and requests still pass. */
async function threadLineOf({ page }) {
  const line = {
    delivers: true,
    answers: true,
    connects: true,
    held: [],
    drop: () => Promise.resolve(),
  }
  await page.routeWebSocket(/thread=/, socket => {
    if (!line.connects) return socket.close()
    const server = socket.connectToServer()
    socket.onMessage(frame => line.delivers && server.send(frame))
    server.onMessage(frame => {
      if (line.answers) socket.send(frame)
      else line.held.push(() => socket.send(frame))
    })
    line.drop = () => socket.close()
  })
  return line
}

/** Stores "line FIRST" to "line LAST", of uneven heights. */
function writeLines(server, { thread_id }, sender, first, last = first) {
  server.sql(
    `insert into messages (thread_id, sender_id, text, sent_at)
     select '${thread_id}', '${sender.id}', repeat('and so on ', n % 4 * 6) || 'line ' || n || '.', now() - interval '2 minutes'
     from generate_series(${first}, ${last}) n`
  )
}

async function send(phone, text) {
  await phone.type("Message", text)
  await phone.tap("Send message")
}

const badgeOf = member =>
  expect.poll(async () => (await member.api("GET", "/me")).badge)

/** What was written after the request, oldest first. */
const repliesIn = (member, { id }) =>
  expect.poll(async () => {
    const { items } = await member.api("GET", `/threads/${id}/messages`)
    return items
      .map(message => message.text)
      .reverse()
      .slice(1)
  })

test("a message whose answer is lost arrives once, and what was typed since is kept", async ({
  pair: { lena, requested },
}) => {
  const meeting = await requested()
  const line = await threadLineOf(lena)
  const warning = lena.text("may not have arrived")
  await lena.open(`meetings/${meeting.id}`)

  async function sendAndLoseAnswer(text) {
    line.answers = false
    await send(lena, text)
    if (line.delivers) await repliesIn(lena, meeting).toContain(text)
    line.connects = false
    await line.drop()
    await expect(warning.first()).toBeVisible()
    await expect(lena.field("Message")).toHaveValue(text)
  }
  function restore() {
    line.delivers = line.answers = line.connects = true
  }

  await sendAndLoseAnswer("See you at 5.")
  await lena.type("Message", "See you at 5. Bring the plan.")
  restore()
  await lena.tap("Send message")
  await expect(lena.field("Message")).toHaveValue("")

  await sendAndLoseAnswer("Or at 6")
  await lena.type("Message", "Or at 6:30")
  restore()
  await lena.see("Your earlier message arrived")
  await expect(lena.field("Message")).toHaveValue("Or at 6:30")
  await lena.tap("Send message")
  await expect(lena.field("Message")).toHaveValue("")

  await sendAndLoseAnswer("Thanks!")
  restore()
  await expect(lena.field("Message")).toHaveValue("")
  await expect(lena.page.getByRole("main").getByRole("alert")).toHaveCount(0)

  line.delivers = false
  await sendAndLoseAnswer("Bye.")
  restore()
  await send(lena, "Bye. Until then.")
  await repliesIn(lena, meeting).toEqual([
    "See you at 5.",
    "Bring the plan.",
    "Or at 6",
    "Or at 6:30",
    "Thanks!",
    "Bye. Until then.",
  ])
})

test("going Back at once empties the box of a message that arrives, and tells of one that may not", async ({
  pair: { lena, requested },
}) => {
  await requested()
  const line = await threadLineOf(lena)
  await lena.open("meetings?segment=outgoing")
  await lena.tap(/^Maya Okafor/)
  line.answers = false
  await send(lena, "On my way.")
  await lena.tap("Back")
  await expect.poll(() => line.held).toHaveLength(1)
  line.held[0]()
  await expect.poll(lena.stored).not.toContain("drafts/")
  await lena.tap(/^Maya Okafor/)
  await lena.see("On my way.")
  await expect(lena.field("Message")).toHaveValue("")

  line.delivers = false
  await send(lena, "Ten minutes late.")
  await lena.tap("Back")
  await line.drop()
  await lena.see("Your message to Maya may not have arrived")
  await lena.tap(/^Maya Okafor/)
  await expect(lena.field("Message")).toHaveValue("Ten minutes late.")
})

test("under a long request, a reply and its answer come into view", async ({
  server,
  pair: { lena, maya },
}) => {
  const meeting = await lena.api("POST", "/meetings", {
    ...requestTo(maya),
    proposed_times: [1, 2, 3].map(n => new Date(Date.now() + n * 86_400_000)),
    message: "I have my first offer now. ".repeat(20),
  })
  await maya.open(`meetings/${meeting.id}`)
  await send(maya, "Gladly.")
  await expect(maya.control("From you", "group")).toBeInViewport({ ratio: 1 })
  writeLines(server, meeting, lena, 1)
  await expect(maya.text(/^and.* line 1\./)).toBeInViewport({ ratio: 1 })
  await badgeOf(maya).toBe(0)
})

test("a long thread opens at its newest message, holds its place, and reads only what was seen", async ({
  server,
  pair: { lena, maya, requested },
}) => {
  const meeting = await requested()
  const thread = maya.control("Messages", "region")
  const line = n => thread.getByText(`line ${n}.`)
  async function scrollBackTo(message) {
    await thread.hover()
    await expect(async () => {
      await maya.page.mouse.wheel(0, -3000)
      await expect(message).toBeAttached({ timeout: 100 })
    }).toPass({ intervals: [0] })
    await message.scrollIntoViewIfNeeded()
  }

  writeLines(server, meeting, lena, 1, 120)
  await maya.open("meetings")
  await maya.tap(/^Lena Brandt/)
  await expect(line(120)).toBeInViewport({ ratio: 1 })
  await badgeOf(maya).toBe(0)

  await scrollBackTo(thread.getByText("half an hour"))
  await line(60).scrollIntoViewIfNeeded()
  const place = await line(60).boundingBox()
  const told = maya.page.waitForResponse(/\/read\?/)
  writeLines(server, meeting, lena, 121)
  await expect(maya.control("New messages")).toBeVisible()
  expect(await line(60).boundingBox()).toEqual(place)
  await told
  await badgeOf(maya).toBe(1)
  await maya.tap("New messages")
  await expect(line(121)).toBeInViewport({ ratio: 1 })
  await expect(maya.control("New messages")).toBeHidden()
  await badgeOf(maya).toBe(0)

  await line(60).scrollIntoViewIfNeeded()
  await send(maya, "line 122.")
  await expect(line(122)).toBeInViewport({ ratio: 1 })
  await maya.tap("Back")
  await maya.tap(/^Lena Brandt/)
  await expect(line(122)).toBeInViewport({ ratio: 1 })

  await maya.saved("line 122.")
  await maya.page.goto("about:blank")
  writeLines(server, meeting, lena, 123, 130)
  await maya.open(`meetings/${meeting.id}`)
  await expect(line(130)).toBeInViewport({ ratio: 1 })
  await badgeOf(maya).toBe(0)
})

test("a message that has not reached the open thread stays unread", async ({
  server,
  pair: { lena, maya, requested },
}) => {
  const meeting = await requested()
  const line = await threadLineOf(lena)
  line.connects = false
  await lena.open(`meetings/${meeting.id}`)
  await lena.see("Reconnecting")
  await lena.saved("half an hour")
  const told = lena.page.waitForResponse(/\/read\?/)
  writeLines(server, meeting, maya, 4)
  await told
  await badgeOf(lena).toBe(1)

  line.connects = true
  await lena.see("line 4.")
  await badgeOf(lena).toBe(0)
})

test("an alert names an introduction and a former member, and covers neither the banner nor the box", async ({
  pair: { domain, lena, maya, requested },
  newAccount,
}) => {
  const daniel = await newAccount("Daniel Kovács", domain)
  const { id } = await requested()
  const shown = words => maya.page.getByRole("main").getByText(words)
  await maya.open(`meetings/${id}`)
  await expect(maya.control("Send message")).toBeEnabled()
  await maya.type("Message", "One\ntwo\nthree\nfour")
  await lena.api("POST", "/intros", {
    receiver_id: daniel.id,
    helper_id: maya.id,
    message: "You two should talk.",
  })

  const toast = await shown("You were introduced to Daniel").boundingBox()
  const accept = await maya.control("Accept").boundingBox()
  const box = await maya.field("Message").boundingBox()
  expect(toast.y).toBeGreaterThan(accept.y + accept.height)
  expect(toast.y + toast.height).toBeLessThan(box.y)

  await daniel.api("DELETE", "/me")
  await expect(shown(/^Your meeting with a former member/)).toBeVisible()
})

test("an alert leaves New messages in view", async ({
  server,
  pair: { lena, maya, requested },
}) => {
  const meeting = await requested()
  writeLines(server, meeting, lena, 1, 20)
  await maya.open(`meetings/${meeting.id}`)
  await badgeOf(maya).toBe(0)
  await maya.control("Messages", "region").hover()
  await maya.page.mouse.wheel(0, -3000)
  await expect(maya.text("line 20.")).not.toBeInViewport()
  writeLines(server, meeting, lena, 21)
  const button = await maya.control("New messages").boundingBox()
  await thank(lena, maya)
  const toast = await maya.page
    .getByRole("main")
    .getByText("thanked you")
    .boundingBox()
  expect(toast.y + toast.height).toBeLessThan(button.y)
})

test("a cancelled meeting suggests a new request only where one is possible", async ({
  pair: { lena, maya, requested },
}) => {
  const { id } = await requested()
  await lena.api("POST", `/meetings/${id}/cancel`)
  await lena.open(`meetings/${id}`)
  await lena.see("a new request")

  const [group] = (await maya.api("GET", `/users/${maya.id}`)).groups
  await maya.api("POST", `/groups/${group.id}/leave`)
  await lena.open(`meetings/${id}`)
  await lena.see("You can still write here.")
  await expect(lena.text("a new request")).toHaveCount(0)

  await maya.api("DELETE", "/me")
  await lena.open(`meetings/${id}`)
  await lena.see("This person has deleted their account.")
  await expect(lena.text(/a new request|still write/)).toHaveCount(0)
})
