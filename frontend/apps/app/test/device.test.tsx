/** @jest-environment ./test/demoEnvironment.js */
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, waitFor } from "@testing-library/react-native"
import axios from "axios"
import * as ImagePicker from "expo-image-picker"
import * as Location from "expo-location"
import * as SecureStore from "expo-secure-store"
import { Platform } from "react-native"
import {
  checkNotifications,
  requestNotifications,
} from "react-native-permissions"
import sharp from "sharp"
import * as client from "@/lib/api/client"
import {
  answerAlert,
  launch,
  mailedLink,
  openLink,
  openSettings,
  otherPhone,
  see,
  signInAs,
  tap,
  type,
} from "./phone"

async function stored() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return entries.join()
}

async function editProfileAs(name: string) {
  launch()
  await signInAs(name)
  await tap("Profile", "tab")
  await tap("Edit profile")
}

test("a token store that throws gives the sign-in screen", async () => {
  launch()
  await signInAs("Lena Brandt")
  await jest.mocked(SecureStore.getItemAsync).withImplementation(
    () => Promise.reject(new Error("Could not decrypt")),
    async () => {
      launch()
      expect(
        await screen.findByRole("button", { name: "Sign in" })
      ).toBeOnTheScreen()
    }
  )
})

test("a link opened while signed out lands after sign-up and profile setup", async () => {
  const tomas = await otherPhone("tomas@kestrel.example")
  const [query] = (await tomas.get("/queries")).data.items

  launch(`skilledpeople://queries/${query.id}`)
  await see("Sign in first")
  await tap("Create an account")
  await type("E-mail address", " Mia.Roth@Harbor.Example ")
  await type("Password", "a made-up password")
  await tap("Sign up")
  await see(/We sent a mail to mia\.roth@harbor\.example/)
  await type(
    "Link from the mail",
    `Confirm here: <${await mailedLink("confirm")}>.`
  )
  await tap("Open link")
  await tap("Continue")
  await type("Name", "Mia Roth")
  await type("Skills", "C++")
  await tap("Save")
  await screen.findByRole("button", { name: "Offer help" })
  await see(query.title)
})

test("a sign-in link opens in the app, also over a session that has ended", async () => {
  const baseURL = demoServer.origin
  launch()
  await signInAs("Lena Brandt")
  const session = await SecureStore.getItemAsync("session")
  screen.unmount()
  const headers = {
    Authorization: `Bearer ${JSON.parse(String(session)).token}`,
  }
  await axios.post("/auth/logout", {}, { baseURL, headers })
  await axios.post(
    "/auth/magic-link",
    { email: "jun@harbor.example" },
    { baseURL }
  )
  await AsyncStorage.clear()

  const { search } = new URL(await mailedLink("sign-in"))
  launch(`skilledpeople://sign-in${search}`)
  await tap("Continue")
  await openSettings()
  await see("Signed in as jun@harbor.example")
})

test("a new password's link opens in the running app, and the drafts stay", async () => {
  launch()
  await signInAs("Tomás Silva")
  await tap("New query")
  await type("Title", "A half-written thought")
  await tap("Back")
  await openSettings()
  await tap("Change password")
  await type("New password", "another made-up password")
  await tap("Send the link")
  const { search } = new URL(await mailedLink("confirm"))
  await openLink(`skilledpeople://confirm${search}`)
  await tap("Continue")
  await screen.findByRole("tab", { name: "Feed" })
  await waitFor(async () => expect(await stored()).toContain("half-written"))

  launch("skilledpeople://queries/new")
  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
    "A half-written thought"
  )
})

test("another account's link asks first, and still works after a no", async () => {
  launch()
  await signInAs("Lena Brandt")
  await axios.post(
    "/auth/magic-link",
    { email: "jun@harbor.example" },
    { baseURL: demoServer.origin }
  )
  const { search } = new URL(await mailedLink("sign-in"))
  for (const [answer, email] of [
    ["Stay signed in", "lena@harbor.example"],
    ["Switch account", "jun@harbor.example"],
  ]) {
    await openLink(`skilledpeople://sign-in${search}`)
    await tap("Continue")
    await answerAlert(answer)
    await openSettings()
    await see(`Signed in as ${email}`)
  }
})

test("a link that arrives while the app is starting is opened", async () => {
  launch()
  await signInAs("Lena Brandt")
  launch()
  await openLink("skilledpeople://settings")
  await see("Signed in as lena@harbor.example")
})

test("the link that opened one session does not open the next", async () => {
  launch("skilledpeople://settings")
  await tap(/Lena Brandt/)
  await tap("Sign out")
  await screen.findByRole("button", { name: "Sign in" })
  expect(screen.queryByText("Sign in first")).toBeNull()
  await signInAs("Maya Okafor")
  expect(screen.queryByText(/^Signed in as/)).toBeNull()
})

test("with location denied, the city is typed by hand", async () => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted: false } as never)
  await editProfileAs("Lena Brandt")
  await tap("Use my location")
  await see(/Type your city instead/)
  await type("City", "Leipzig")
  await tap("Save")
  await see(/· Leipzig/)
})

test("with location allowed, the city is filled in, and leaving asks first", async () => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true } as never)
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: {} } as never)
  jest
    .mocked(Location.reverseGeocodeAsync)
    .mockResolvedValue([{ city: "Oakland" }] as never)
  await editProfileAs("Maya Okafor")
  await tap("Use my location")
  await screen.findByDisplayValue("Oakland")
  await tap("Back")
  await answerAlert("Discard")
  await see(/· San Francisco/)
})

test("with photos denied, the old photo stays and the profile still saves", async () => {
  const jpeg = await sharp({
    create: { width: 8, height: 8, channels: 3, background: "teal" },
  })
    .jpeg()
    .toBuffer()
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({
      assets: [{ uri: jpeg.toString("base64") }],
    } as never)
    .mockRejectedValueOnce(new Error("User rejected permissions"))
  await editProfileAs("Daniel Kovács")
  await tap("Add a photo")
  await tap("Change photo")
  await see(/That could not be opened/)
  expect(screen.getByRole("button", { name: "Remove photo" })).toBeOnTheScreen()
  await type("Headline", "Head of sales")
  await tap("Save")
  await see(/Head of sales/)
})

test.each([
  { status: "granted", email: "sofia@northfield.example", alerts: 1 },
  { status: "blocked", email: "jun@harbor.example", alerts: 0 },
] as const)(
  "with notifications $status, the badge counts a new request",
  async ({ status, email, alerts }) => {
    jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} })
    const { data: maya } = await (
      await otherPhone("maya@northfield.example")
    ).get("/me")
    const asker = await otherPhone(email)
    const call = jest.spyOn(client, "call")
    launch()
    await signInAs("Maya Okafor")
    await see(/thanked/)

    await asker.post("/meetings", {
      helper_id: maya.id,
      mode: "phone",
      proposed_times: [new Date(Date.now() + 86_400_000)],
      message: "Could you spare a moment?",
    })
    await screen.findByRole("tab", { name: `Meetings, ${maya.badge + 1} new` })
    await waitFor(() =>
      expect(
        screen.queryAllByText(/asks for your help$/, {
          includeHiddenElements: true,
        })
      ).toHaveLength(alerts)
    )
    await openSettings()
    await waitFor(() =>
      expect(screen.queryAllByText(/^Alerts are off/)).toHaveLength(1 - alerts)
    )
    const registered = call.mock.calls.filter(
      ([name]) => name === "POST /devices"
    )
    expect(registered.map(([, { body }]) => body)).toEqual(
      Array(alerts).fill({ token: expect.any(String), platform: Platform.OS })
    )
    call.mockRestore()
  }
)

test("a member who refused notifications is not asked again", async () => {
  jest
    .mocked(checkNotifications)
    .mockResolvedValue({ status: "denied", settings: {} })
  jest.mocked(requestNotifications).mockClear()
  launch()
  await signInAs("Lena Brandt")
  await see(/thanked/)
  launch()
  await openSettings()
  await see(/^Alerts are off/)
  expect(requestNotifications).toHaveBeenCalledTimes(1)
})

test("signing out wipes the cache and the drafts", async () => {
  launch()
  await signInAs("Lena Brandt")
  await tap("New query")
  await type("Title", "A private half-thought")
  await tap("Back")
  await waitFor(async () => expect(await stored()).toContain("lena@harbor"))
  expect(await stored()).toContain("half-thought")

  await openSettings()
  await tap("Sign out")
  await answerAlert("Sign out")
  await screen.findByRole("button", { name: "Sign in" })
  // Longer than the cache's delay in saving, so that a late write would show.
  await waitFor(() => new Promise(resolve => setTimeout(resolve, 1500)))
  expect(await stored()).not.toMatch(/lena@harbor|half-thought/)
})

// Last, since it stops the server.
test("with the server gone, a cold start shows the cached feed and disables writes", async () => {
  const note = /Thanks for the coffee/
  launch()
  await signInAs("Lena Brandt")
  await waitFor(async () => expect(await stored()).toMatch(note))
  await waitFor(async () => expect(await stored()).toContain("lena@harbor"))
  await demoServer.stop()

  launch()
  await see("Offline")
  await see("Reconnect to continue.")
  await see(note)
  expect(screen.getByRole("button", { name: "New query" })).toBeDisabled()
})
