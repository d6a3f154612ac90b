/** @jest-environment ./test/demoEnvironment.js */
// The keys and values are written out as the first release stored them.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { randomUUID } from "node:crypto"
import { launch, otherPhone, see, signInAs } from "./phone"

async function storeAsFirstRelease(token: string) {
  const id = randomUUID()
  await SecureStore.setItemAsync(
    "session",
    `{"token":"${token}","shelf":"${id}"}`
  )
  await AsyncStorage.multiSet([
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
