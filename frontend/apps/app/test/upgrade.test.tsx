/** @jest-environment ./test/demoEnvironment.js */
// The keys and values are written out as the first release stored them.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { randomUUID } from "node:crypto"
import { launch, otherPhone, see, signInAs, tap } from "./phone"

async function storeAsFirstRelease(
  token: string,
  drafts: Record<string, string> = {}
) {
  const id = randomUUID()
  await SecureStore.setItemAsync(
    "session",
    `{"token":"${token}","shelf":"${id}"}`
  )
  await AsyncStorage.multiSet([
    ...Object.entries(drafts).map(([key, draft]): [string, string] => [
      `shelf/${id}/drafts/${key}`,
      draft,
    ]),
    [
      `shelf/${id}/drafts/query`,
      '{"values":{"title":"Who knows sailing?","body":"","tags":[],"mode":null},"editedAt":1799000000000}',
    ],
    [
      `shelf/${id}/cache`,
      '{"buster":"1","timestamp":1799000000000,"clientState":{"mutations":[],"queries":[{"queryKey":["me"],"queryHash":"[\\"me\\"]","state":{"status":"success","fetchStatus":"idle","dataUpdatedAt":1799000000000,"data":{"id":"a","name":"Lena Brandt","headline":"","city":"","photo_url":null,"time_zone":null,"points":0,"skills":[],"groups":[],"can_request":false,"email":"lena@harbor.example","addresses":[],"profile_complete":true,"email_notifications":true,"badge":0,"unread":{"incoming":0,"outgoing":0}}}}]}}',
    ],
  ])
}

test("the first release's session and drafts open", async () => {
  const { defaults } = await otherPhone("lena@harbor.example")
  await storeAsFirstRelease(
    String(defaults.headers.Authorization).replace("Bearer ", "")
  )
  launch("skilledpeople://queries/new")
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
    "Who knows sailing?"
  )
})

test("the first release's request, message and note drafts are sent", async () => {
  const lena = await otherPhone("lena@harbor.example")
  const { data: jun } = await (
    await otherPhone("jun@harbor.example")
  ).get("/me")
  const time = new Date(Date.now() + 86_400_000).toISOString()
  const { data: meeting } = await lena.post("/meetings", {
    helper_id: jun.id,
    mode: "online",
    proposed_times: [time],
    message: "Could you spare a moment?",
  })
  await lena.post(`/meetings/${meeting.id}/cancel`, {})
  await storeAsFirstRelease(
    String(lena.defaults.headers.Authorization).replace("Bearer ", ""),
    {
      [`request ${jun.id}`]: `{"values":{"mode":"phone","proposed_times":["${time}"],"place_or_link":"","message":"Could we try again?"},"editedAt":1799000000000,"sentAs":"${randomUUID()}"}`,
      [`message ${meeting.thread_id}`]: `{"values":{"text":"Sorry, I was ill."},"editedAt":1799000000000,"sentAs":"${randomUUID()}"}`,
      [`note ${jun.id}`]:
        '{"values":{"text":"Thank you for the long walk.","skills":[],"met_on":"2026-03-01"},"editedAt":1799000000000}',
    }
  )

  launch(`skilledpeople://users/${jun.id}/request`)
  await tap("Send request")
  await see("Could we try again?")

  launch(`skilledpeople://meetings/${meeting.id}`)
  await tap("Send message")
  await see("Sorry, I was ill.")

  launch(`skilledpeople://users/${jun.id}/thank`)
  await tap("Send thank-you note")
  await see(/^You thanked/)
  const [note] = (await lena.get("/notes?box=sent")).data.items
  expect(note.text).toBe("Thank you for the long walk.")
})

test("a new session is stored as the first release reads it", async () => {
  launch()
  await signInAs("Lena Brandt")
  expect(await SecureStore.getItemAsync("session")).toMatch(
    /^{"token":"[\w-]+","shelf":"[\w-]+"}$/
  )
})

// Last, since it stops the server.
test("offline, a cache of other shapes is dropped and not shown", async () => {
  await demoServer.stop()
  await storeAsFirstRelease("a-token")
  launch()
  await see("This will load once you are back online.")
  expect(screen.queryByRole("tab", { name: "Feed" })).toBeNull()
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(stored.join()).not.toContain('"buster":"1"')
  expect(stored.join()).toContain("Who knows sailing?")
})
