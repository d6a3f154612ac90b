import { AxeBuilder } from "@axe-core/playwright"
import { expect } from "@playwright/test"
import { NOTE, PASSWORD, test, thank } from "./people"
import { networkOf } from "./phone"

async function openComposer({ lena, justHeld }) {
  await lena.open(`meetings/${await justHeld()}`)
  await lena.tap("Mark done")
  await lena.see("This is a thank-you, not a review.")
}

test("1. a shared group allows a request", async ({ pair: { lena, maya } }) => {
  await lena.open(`users/${maya.id}`)
  await lena.tap("Request meeting")
  await lena.type("Message", "Could we talk about my first offer?")
  await lena.tap("Send request")
  await lena.see("Waiting for Maya")
  await lena.see("Could we talk about my first offer?")
  expect((await maya.api("GET", "/meetings?box=incoming")).items).toMatchObject(
    [{ status: "requested" }]
  )
})

test("2. no shared group blocks a request", async ({
  server,
  newGroup,
  newAccount,
  newMember,
}) => {
  const lena = await newMember("Lena Brandt", newGroup())
  const tomas = await newAccount("Tomás Silva", newGroup())
  await lena.open(`users/${tomas.id}`)
  await lena.see("You share no group")
  await expect(lena.control("Request meeting")).toBeDisabled()
  expect(() =>
    server.sql(
      `insert into meetings (receiver_id, helper_id) values ('${lena.id}', '${tomas.id}')`
    )
  ).toThrow(/needs a shared group/)
})

test("3. the helper accepts", async ({ pair: { lena, maya, requested } }) => {
  const { id, proposed_times } = await requested()
  await lena.open(`meetings/${id}`)
  await maya.open(`meetings/${id}`)
  await maya.page.getByRole("radio").nth(1).click()
  await maya.tap("Accept")
  await lena.see("You are meeting Maya")
  expect(await lena.api("GET", `/meetings/${id}`)).toMatchObject({
    status: "accepted",
    scheduled_at: proposed_times[1],
  })
})

test("4. a note awards points", async ({ pair }) => {
  const { lena, maya } = pair
  await openComposer(pair)
  await lena.type("Your note", NOTE)
  await lena.tap("hiring", "checkbox")
  await lena.tap("pricing", "checkbox")
  await lena.tap("Send thank-you note")
  await lena.see("+2 points for you")
  await maya.open("")
  await maya.see(NOTE)
  await maya.tap("Profile", "tab")
  await maya.see("10 points")
  expect((await lena.api("GET", "/me")).points).toBe(2)
  const { skills } = await maya.api("GET", "/me")
  expect(
    skills.filter(skill => skill.endorse_count === 1).map(skill => skill.tag)
  ).toEqual(["hiring", "pricing"])
})

test("5. endorsements stop at three", async ({ pair }) => {
  const { lena } = pair
  await openComposer(pair)
  for (const tag of ["negotiation", "hiring", "pricing", "coaching"])
    await lena.tap(tag, "checkbox")
  await lena.see("You can endorse up to 3 skills")
  await expect(lena.page.getByRole("checkbox", { checked: true })).toHaveCount(
    3
  )
  expect(
    (await new AxeBuilder({ page: lena.page }).analyze()).violations
  ).toEqual([])
})

test("6. a note to a non-member is claimed after sign-up", async ({
  server,
  newMember,
  newPhone,
}) => {
  const lena = await newMember("Lena Brandt")
  await lena.open("notes/contact")
  await lena.type("Name", "Ruth Adler")
  await lena.type("E-mail address", "ruth@home.example")
  await lena.tap("Write the note")
  await lena.type("Your note", NOTE)
  await lena.tap("Send thank-you note")
  await lena.see("+2 points for you")
  expect((await lena.api("GET", "/notes?box=sent")).items).toMatchObject([
    { receiver: { id: null } },
  ])

  const ruth = await newPhone()
  await ruth.page.goto(await server.mailedLink("invitation"))
  await ruth.tap("Create an account")
  await ruth.type("E-mail address", "ruth@home.example")
  await ruth.type(/^(New p|P)assword$/, PASSWORD)
  await ruth.tap(/^(Sign up|Send the link)$/)
  await ruth.page.goto(await server.mailedLink("confirm"))
  await ruth.type(/^(New p|P)assword$/, PASSWORD)
  await ruth.tap("Continue")
  await ruth.type("Name", "Ruth Adler")
  await ruth.type("Skills", "pricing,")
  await ruth.tap(/^(Save|Continue)$/)
  await ruth.see("Claim your note")
  await ruth.tap(/^(Continue|Claim note)/)
  await ruth.see("The note is yours")
  await ruth.open("profile")
  await ruth.see("10 points")
})

test("7. a hidden note leaves only its sender's profile", async ({ pair }) => {
  const { lena, maya } = pair
  const text = "Thank you for the walk, long ago."
  await thank(lena, maya, text)
  await lena.open("notes")
  await lena.tap("Sent", "tab")
  await lena.tap("Hide from my profile", "switch")
  await expect
    .poll(
      async () =>
        (await lena.api("GET", "/notes?box=sent")).items[0].hidden_by_sender
    )
    .toBe(true)

  await maya.open(`users/${lena.id}`)
  await maya.tap("Sent", "tab")
  await maya.see("No notes sent yet.")
  for (const path of ["profile", ""]) {
    await maya.open(path)
    await maya.see(text)
  }
})

test("8. messages are private", async ({
  server,
  request,
  pair,
  newMember,
}) => {
  const { id, thread_id } = await pair.requested()
  const daniel = await newMember("Daniel Kovács", pair.domain)
  await daniel.open(`meetings/${id}`)
  await daniel.see("Only its two people can open this meeting.")
  await expect(daniel.text("Could you spare half an hour?")).toHaveCount(0)
  const answer = await request.get(
    `${server.url}/threads/${thread_id}/messages`,
    { headers: daniel.headers }
  )
  expect(answer.status()).toBe(403)
})

test("9. a query leads to a meeting without a shared group", async ({
  newMember,
}) => {
  const tomas = await newMember("Tomás Silva")
  const jun = await newMember("Jun Watanabe")
  await tomas.tap("New query")
  await tomas.type("Title", "Who knows PostgreSQL?")
  await tomas.tap("Post query")
  await tomas.see("Who knows PostgreSQL?")

  await jun.open("")
  await jun.tap(/Tomás Silva is asking/)
  await jun.tap("Offer help")
  await jun.see("offered to help")
  const [query] = (await tomas.api("GET", "/queries")).items
  await tomas.open(`queries/${query.id}`)
  await tomas.tap(/^Schedule meeting/)
  await tomas.tap("Send request")
  await tomas.see("Waiting for Jun")
  expect((await jun.api("GET", "/meetings?box=incoming")).items).toMatchObject([
    { source: "query" },
  ])
})

test("10. an introduction is tracked", async ({
  pair: { domain, maya },
  newMember,
}) => {
  const daniel = await newMember("Daniel Kovács", domain)
  await daniel.open(`users/${maya.id}`)
  await daniel.tap("Introduce")
  await daniel.tap(/Lena Brandt/)
  await daniel.type("Message", "You two should talk.")
  await daniel.tap("Send introduction")

  await maya.open("")
  await maya.tap(/^Meetings, 1 new$/, "tab")
  await maya.tap(/Lena Brandt/)
  await maya.tap("Accept")
  await maya.see("You are meeting Lena")
  await daniel.open("meetings")
  await daniel.tap(/^Introductions/, "tab")
  await daniel.see("Accepted")
})

test("11. the feed opens offline", async ({ pair }) => {
  const { lena, maya } = pair
  const network = await networkOf(lena)
  const text = "Thank you for a note worth keeping."
  await thank(lena, maya, text)
  await lena.open("")
  await lena.see(text)
  await lena.saved(text)
  await lena.saved(lena.email)

  await network.cut()
  await lena.open("")
  await lena.see("Offline")
  await lena.see(text)
  await expect(lena.control("New query")).toBeDisabled()
})

test("12. an empty start points to groups", async ({ newMember }) => {
  const amir = await newMember("Amir Haddad")
  await amir.see("Nothing yet — post a query or join a group.")
  await amir.tap(/groups/i)
  await amir.see("My groups")
})
