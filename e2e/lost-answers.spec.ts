import { expect } from "@playwright/test"
import { NOTE, PASSWORD, test, thank } from "./people"
import { loseAnswer } from "./phone"

const FIRST = "Could we go over my rowing plan?"
const EDITED = `${FIRST} It is urgent.`
const NOT_SENT = "Your changes since then were not sent"
const NO_ANSWER = "The server did not answer."

function inDays(days) {
  const date = new Date(Date.now() + days * 86_400_000)
  return `${date.toISOString().slice(0, 10)}T09:00`
}

async function listed(member, path, field) {
  const { items, offers } = await member.api("GET", path)
  return (items ?? offers).map(item => item[field])
}

const NOTE_FORM = {
  field: "Your note",
  send: "Send thank-you note",
  path: "/notes",
  stored: ["/notes?box=sent", "text"],
}

/** Each opens a form that creates something, and says how to work it. */
const FORMS = {
  async "a request"({ lena, maya }) {
    await lena.open(`users/${maya.id}/request`)
    await lena.tap("In person", "radio")
    await lena.type("Message", FIRST)
    return {
      field: "Place",
      send: "Send request",
      path: "/meetings",
      stored: ["/meetings?box=outgoing", "place_or_link"],
    }
  },
  async "a meeting's note"({ lena, justHeld }) {
    await lena.open(`meetings/${await justHeld()}`)
    await lena.tap("Mark done")
    return NOTE_FORM
  },
  async "a past meeting's note"({ lena, maya }) {
    await lena.open(`users/${maya.id}/thank`)
    return NOTE_FORM
  },
  async "a contact's note"({ lena }) {
    await lena.open("notes/contact")
    await lena.type("Name", "Ruth Adler")
    await lena.type("E-mail address", `ruth-${lena.email}`)
    await lena.tap("Write the note")
    return { ...NOTE_FORM, invites: true }
  },
  async "a query"({ lena }) {
    await lena.open("queries/new")
    return {
      field: "Title",
      send: "Post query",
      path: "/queries",
      stored: ["/queries", "title"],
    }
  },
  async "an offer"({ lena, maya }) {
    const { id } = await maya.api("POST", "/queries", { title: "Who can row?" })
    await lena.open(`queries/${id}`)
    return {
      field: "Message (optional)",
      send: "Offer help",
      path: "/offers",
      stored: [`/queries/${id}`, "message"],
    }
  },
  async "an introduction"({ lena, maya, domain }, newAccount) {
    await newAccount("Daniel Kovács", domain)
    await lena.open(`introduce?helperId=${maya.id}`)
    await lena.tap(/Daniel Kovács/)
    return {
      field: "Message",
      send: "Send introduction",
      path: "/intros",
      stored: ["/intros", "message"],
    }
  },
}

for (const [name, open] of Object.entries(FORMS)) {
  test(`${name} edited after a lost answer says that the first arrived, and keeps the edit`, async ({
    server,
    pair,
    newAccount,
  }) => {
    const { lena } = pair
    const { field, send, path, stored, invites } = await open(pair, newAccount)
    await lena.type(field, FIRST)
    const reconnect = await loseAnswer(lena, path, () => lena.tap(send))
    // Otherwise the next test that waits for an invitation would get this one.
    if (invites) await server.mailedLink("invitation")
    await lena.type(field, EDITED)
    await reconnect()
    await lena.see(NOT_SENT)
    await expect(lena.text(NO_ANSWER)).toHaveCount(0)

    await lena.page.reload()
    await lena.see(NOT_SENT)
    await expect(lena.field(field)).toHaveValue(EDITED)
    await expect(lena.text("cannot be sent")).toHaveCount(0)
    await lena.tap("Keep it as sent")
    await lena.tap("Discard")
    await expect(lena.field(field)).toHaveCount(0)
    await expect.poll(lena.stored).not.toContain("/drafts/")
    expect(await listed(lena, ...stored)).toEqual([FIRST])
  })
}

test("a request that is reopened, edited and sent again is made once, and can take the edit", async ({
  pair: { lena, maya },
}) => {
  await lena.open(`users/${maya.id}`)
  await lena.tap("Request meeting")
  await lena.type("Message", FIRST)
  const reconnect = await loseAnswer(lena, "/meetings", () =>
    lena.tap("Send request")
  )
  await lena.tap("Back")
  await reconnect()

  // As if the first were still on its way until the second is sent.
  await lena.page.route("**/receipts/*", route =>
    route.fulfill({ status: 404, json: { code: "not_found", message: "No." } })
  )
  await lena.page.route("**/meetings", async route => {
    await lena.page.unroute("**/receipts/*")
    await route.continue()
  })
  await lena.tap("Request meeting")
  await lena.type("Time 1", inDays(5))
  await lena.type("Message", EDITED)
  const [id] = await listed(maya, "/meetings?box=incoming", "id")
  await maya.api("PATCH", `/meetings/${id}`, { place_or_link: "meet.example" })
  await lena.tap("Send request")
  await lena.see("Your request did arrive")

  await lena.tap("Add my changes to it")
  await lena.see("Waiting for Maya")
  await expect(lena.field("Message")).toHaveValue(EDITED)
  expect((await maya.api("GET", "/meetings?box=incoming")).items).toMatchObject(
    [
      {
        proposed_times: [`${inDays(5)}:00.000Z`],
        place_or_link: "meet.example",
      },
    ]
  )
})

test("an introduction whose helper changed after a lost answer goes as a second one only if asked", async ({
  pair,
  newAccount,
}) => {
  const { lena, domain } = pair
  await newAccount("Priya Nair", domain)
  const { send, path } = await FORMS["an introduction"](pair, newAccount)
  await lena.type("Message", FIRST)
  const reconnect = await loseAnswer(lena, path, () => lena.tap(send))
  await lena.page.getByRole("button", { name: "Change" }).last().click()
  await reconnect()
  await lena.tap(/Priya Nair/)
  await lena.see(NOT_SENT)
  await lena.tap("Send as a second one")
  await lena.see("Introduced by you")
  expect(await listed(lena, "/intros", "helper")).toMatchObject([
    { name: "Priya Nair" },
    { name: "Maya Okafor" },
  ])
})

test("an edit replaces a send that never arrived, and an unedited form finishes by itself", async ({
  pair: { lena, maya },
}) => {
  await lena.open("queries/new")
  await lena.page.route("**/queries", route => route.abort(), { times: 1 })
  await lena.type("Title", FIRST)
  await lena.tap("Post query")
  await lena.see(NO_ANSWER)
  await lena.type("Title", `${EDITED} `)
  await lena.type("Skills", "Pricing, Hiring")
  await lena.tap("Post query")
  await expect(lena.control("Feed", "tab")).toBeVisible()
  expect(await listed(lena, "/queries", "title")).toEqual([EDITED])

  await lena.open(`users/${maya.id}/thank`)
  await lena.type("Your note", NOTE)
  const reconnect = await loseAnswer(lena, "/notes", () =>
    lena.tap("Send thank-you note")
  )
  await reconnect()
  await lena.see("+10 points for Maya")
})

test("a button whose answer was lost drops its error once it is seen to have worked", async ({
  pair: { lena, maya, requested },
}) => {
  const { id } = await requested()
  const query = await maya.api("POST", "/queries", { title: "Who can row?" })
  await thank(maya, lena)

  for (const [screen, path, ...taps] of [
    [`meetings/${id}`, "/accept", [/\d:\d/, "radio"], ["Accept"]],
    ["notes?box=sent", "/hide", ["Hide from my profile", "switch"]],
    ["settings", "/me", ["E-mail notifications", "switch"]],
    [`queries/${query.id}`, "/close", ["Close query"], ["Close query"]],
    ["groups", "/leave", ["Leave Harbor Labs"], ["Leave group"]],
  ]) {
    await maya.open(screen)
    const reconnect = await loseAnswer(maya, path, async () => {
      for (const [name, role = "button"] of taps)
        await maya.page.getByRole(role, { name }).last().click()
    })
    await reconnect()
    await expect(maya.text(NO_ANSWER), path).toHaveCount(0)
  }
})

test("a place, a time and a headline that are changed back after a lost answer are saved as shown", async ({
  pair: { lena, requested },
}) => {
  const meeting = `/meetings/${(await requested()).id}`
  await lena.api("PATCH", meeting, { proposed_times: [`${inDays(3)}:00Z`] })

  for (const [screen, path, name, field, typed, save] of [
    [`${meeting}/place`, meeting, "place_or_link", "Link", "a.example", "Save"],
    [
      `${meeting}/times`,
      meeting,
      "proposed_times",
      "Time 1",
      inDays(4),
      "Send new times",
    ],
    ["/profile/edit", "/users/me", "headline", "Headline", "Sailor", "Save"],
  ]) {
    const stored = async () => (await lena.api("GET", path))[name]
    const before = await stored()
    await lena.open(screen.slice(1))
    const shown = await lena.field(field).inputValue()
    await lena.type(field, typed)
    const reconnect = await loseAnswer(lena, path, () => lena.tap(save))
    expect(await stored()).not.toEqual(before)
    await lena.type(field, shown)
    await reconnect()
    await expect(lena.text(NO_ANSWER)).toHaveCount(0)
    await lena.tap(save)
    await expect(lena.field(field)).toHaveCount(0)
    expect(await stored()).toEqual(before)
  }
})

test("a contact's address corrected after a lost answer is not taken for sent", async ({
  server,
  pair,
}) => {
  const { lena } = pair
  const { field, send, path } = await FORMS["a contact's note"](pair)
  await lena.type(field, NOTE)
  const reconnect = await loseAnswer(lena, path, () => lena.tap(send))
  await server.mailedLink("invitation")
  await lena.tap("Back")
  await lena.type("E-mail address", `adler-${lena.email}`)
  await lena.tap("Write the note")
  await reconnect()
  await lena.see(`Your note to ruth-${lena.email} did arrive.`)
  await lena.tap("Send as a second one")
  await server.mailedLink("invitation")
  expect(await listed(lena, "/notes?box=sent", "invitee_email")).toEqual([
    `adler-${lena.email}`,
    `ruth-${lena.email}`,
  ])
})

test("each form from sign-up to a group goes on with an edit made after a lost answer", async ({
  server,
  newPhone,
}) => {
  const phone = await newPhone()
  async function editAfterLoss(button, path, field, first, edited) {
    await phone.type(field, first)
    const reconnect = await loseAnswer(phone, path, () => phone.tap(button))
    await phone.type(field, edited)
    await reconnect()
  }

  await phone.open("")
  await phone.tap("Create an account")
  await phone.type("E-mail address", "ines@lost.example")
  await editAfterLoss("Sign up", "/signup", "Password", "another one", PASSWORD)
  await server.mailedLink("confirm")
  await phone.tap("Sign up")
  await phone.page.goto(await server.mailedLink("confirm"))
  await editAfterLoss(
    "Continue",
    "/verify",
    "Password",
    PASSWORD,
    "a third one"
  )
  await phone.tap("Continue")
  await phone.see("your earlier try probably arrived")
  await phone.tap("Start again")

  await phone.type("E-mail address", "ines@lost.example")
  await editAfterLoss("Sign in", "/login", "Password", PASSWORD, "another one")
  await phone.tap("Sign in")
  await phone.see("That address and password do not match.")
  await phone.signIn("ines@lost.example")

  await phone.type("Name", "Ines Duarte")
  await phone.type("Skills", "knots")
  await editAfterLoss("Save", "/users/me", "City", "Nice", "Lyon")
  await phone.see(NOT_SENT)
  await phone.tap("Save")
  await phone.tap("Profile", "tab")
  await phone.see("Lyon")
  expect(await phone.stored()).not.toContain("/drafts/")

  await phone.open("settings")
  await phone.tap("Add an address")
  await editAfterLoss(
    "Send the link",
    "/addresses",
    "E-mail address",
    "inse@work.example",
    "ines@work.example"
  )
  await server.mailedLink("address")
  await phone.tap("Send the link")
  await phone.page.goto(await server.mailedLink("address"))
  const reconnect = await loseAnswer(phone, "/confirm", () =>
    phone.tap("Continue")
  )
  await reconnect()
  await expect(phone.text(NO_ANSWER)).toHaveCount(0)
  await phone.tap("Continue")
  await phone.see("Address confirmed.")

  server.sql(
    "insert into groups (name, kind, invite_code) values ('Alder School', 'school', 'alder-grove-27')"
  )
  await phone.open("groups")
  await phone.tap("Enter code for Alder School")
  await editAfterLoss(
    "Join with code",
    "/join",
    "Invite code",
    "alder-grove-27",
    "alder"
  )
  await expect(phone.control("Leave Alder School")).toBeVisible()
  await expect(phone.text(NO_ANSWER)).toHaveCount(0)
  server.sql("delete from groups where name = 'Alder School'")

  await phone.open("settings")
  await phone.see("Also confirmed: ines@work.example")
})
