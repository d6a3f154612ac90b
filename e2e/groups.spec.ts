import { expect } from "@playwright/test"
import { test } from "./people"

test("a private address joins by a further address and by a code, and leaves", async ({
  server,
  newAccount,
  phoneFor,
}) => {
  server.sql(`insert into groups (name, kind, email_domain, invite_code) values
    ('Alder Works', 'company', 'alder.example', null),
    ('Aspen Alumni', 'school', null, 'TIDE-7Q4M')`)
  const maya = await newAccount("Maya Okafor", "alder.example")
  const amir = await phoneFor(await newAccount("Amir Haddad"))
  await amir.open("groups")
  await amir.tap("Enter code for Aspen Alumni")
  await amir.type("Invite code", "TIDE-7Q4")
  await amir.tap("Join with code")
  await amir.see("That code does not open this group.")
  await amir.type("Invite code", " tide 7q4m ")
  await amir.tap("Join with code")
  await expect(amir.control("Leave Aspen Alumni")).toBeVisible()

  await amir.tap("Add an address for Alder Works")
  await amir.type("E-mail address", " Amir@Alder.Example ")
  await amir.tap("Send the link")
  const tab = await amir.follow(await server.mailedLink("address"))
  await tab.tap("Continue")
  await tab.tap("Join Alder Works")
  expect(await amir.api("GET", "/me")).toMatchObject({
    addresses: expect.arrayContaining(["amir@alder.example"]),
  })

  await tab.tap("Leave Alder Works")
  await tab.see("can no longer send each other requests")
  expect((await amir.api("GET", `/users/${maya.id}`)).can_request).toBe(true)
  await tab.tap("Leave group")
  await expect(tab.control("Join Alder Works")).toBeVisible()
  expect((await amir.api("GET", `/users/${maya.id}`)).can_request).toBe(false)
})
