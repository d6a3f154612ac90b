/** @jest-environment ./test/demoEnvironment.js */
import { screen } from "@testing-library/react-native"
import * as Haptics from "expo-haptics"
import {
  answerAlert,
  launch,
  openSettings,
  otherPhone,
  pickTime,
  see,
  signInAs,
  tap,
  type,
} from "./phone"

jest.mocked(Haptics.notificationAsync).mockResolvedValue()

test("a request is sent, and its helper accepts the second time", async () => {
  const second = new Date()
  second.setDate(second.getDate() + 9)
  second.setHours(15, 45, 0, 0)

  launch()
  await signInAs("Maya Okafor")
  await tap("Search", "tab")
  await type("Name, skill or city", "kovacs")
  await tap(/Daniel Kovács/)
  await tap("Request meeting")
  await tap("Add a time")
  await pickTime("Time 2", second)
  await see(/for Daniel$/)
  await tap("Send request")
  await see("Fill this in.")
  await type("Message", "Could we talk about pricing?")
  await tap("Send request")
  await see("Waiting for Daniel")
  await see("Could we talk about pricing?")

  launch()
  await openSettings()
  await tap("Sign out")
  await signInAs("Daniel Kovács")
  await tap(/^Meetings, \d+ new$/, "tab")
  await tap(/Maya Okafor/)
  await tap("Accept")
  await see("Pick a time first.")
  await tap(/15:45/, "radio")
  await tap("Accept")
  await see("You are meeting Maya")
  await type("Message", "See you then.")
  await tap("Send message")
  await see("See you then.")

  const maya = await otherPhone("maya@northfield.example")
  const { data } = await maya.get("/meetings?box=outgoing")
  expect(data.items[0]).toMatchObject({
    status: "accepted",
    scheduled_at: second.toISOString(),
  })

  await maya.post(`/meetings/${data.items[0].id}/cancel`)
  await see("This meeting was cancelled")
})

test("a meeting is marked done and thanked for, and both earn points", async () => {
  const priya = await otherPhone("priya@harbor.example")
  const lena = await otherPhone("lena@harbor.example")
  const points = async () => [
    (await priya.get("/me")).data.points,
    (await lena.get("/me")).data.points,
  ]
  const [priyaBefore, lenaBefore] = await points()
  const note = "Thank you for an hour with my charts."

  async function openThread() {
    await tap(/^Meetings/, "tab")
    await tap(/^Outgoing/, "tab")
    await tap(/Priya Nair/)
  }

  launch()
  await signInAs("Lena Brandt")
  await openThread()
  await tap("Mark done")
  await see("This is a thank-you, not a review.")
  await type("Your note", `${"a".repeat(19)} `)
  await see("19 / 2000")
  await tap("Send thank-you note")
  await see("Write at least 20 characters.")
  await type("Your note", note)

  launch()
  await openThread()
  await tap("Send thank-you note")
  expect(await screen.findByLabelText("Your note")).toHaveDisplayValue(note)
  for (const skill of [
    "figma",
    "user research",
    "product design",
    "portfolio review",
  ]) {
    await tap(skill, "checkbox")
  }
  await see(/You can endorse up to 3 skills/)
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3)
  await tap("Send thank-you note")
  await see("+10 points for Priya")
  expect(Haptics.notificationAsync).toHaveBeenCalled()
  expect(await points()).toEqual([priyaBefore + 10, lenaBefore + 2])

  await tap("Done")
  await see("You thanked Priya")
  await tap("Back")
  await tap("Feed", "tab")
  await see(note)
})

test("no request goes out without a shared group, until a code joins one", async () => {
  launch()
  await signInAs("Tomás Silva")
  await tap("Search", "tab")
  await tap(/Sofia Rossi/)
  await see("You share no group")
  expect(screen.getByRole("button", { name: "Request meeting" })).toBeDisabled()

  await tap("Browse groups")
  await tap("Enter code for Northfield Alumni")
  await type("Invite code", " owls-1987 ")
  await tap("Join with code")
  await screen.findByRole("button", { name: "Leave Northfield Alumni" })
  await tap("Back")
  await see("You share this group")
  expect(screen.getByRole("button", { name: "Request meeting" })).toBeEnabled()
})

test("a meeting is cancelled from its options, after a question", async () => {
  launch()
  await signInAs("Maya Okafor")
  await tap(/^Meetings/, "tab")
  await tap(/Amir Haddad/)
  await tap("Meeting options")
  await tap("Cancel meeting")
  await answerAlert("Cancel meeting")
  await see("This meeting was cancelled")
})
