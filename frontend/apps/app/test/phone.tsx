// Drives the whole app as its user would, against the demo server.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { onlineManager } from "@tanstack/react-query"
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native"
import axios from "axios"
import { getLinkingURL } from "expo-linking"
import { deleteItemAsync } from "expo-secure-store"
import { Alert, Linking, Platform } from "react-native"
import { App } from "@/App"

declare global {
  var demoServer: { origin: string; output(): string; stop(): Promise<void> }
}

// The server answers when it likes, so its updates cannot be wrapped in act().
beforeAll(
  () => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
)

const alert = jest.spyOn(Alert, "alert")

beforeEach(async () => {
  await AsyncStorage.clear()
  await deleteItemAsync("session")
})

/** Starts the app from cold, closing it first if it is open. */
export function launch(link: string | null = null) {
  if (screen.isDetached !== true) screen.unmount()
  onlineManager.setOnline(true)
  jest.mocked(getLinkingURL).mockReturnValue(link)
  render(<App />)
}

/** Taps a link while the app is running. */
export function openLink(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url)
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1]
  return act(async () => listener?.({ url }))
}

type Role = Parameters<typeof screen.findByRole>[0]

export async function tap(name: string | RegExp, role: Role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false })
  await act(async () => fireEvent.press(control))
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function see(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen()
}

export async function answerAlert(text: string) {
  await waitFor(() => expect(alert).toHaveBeenCalled())
  const button = alert.mock.lastCall?.[2]?.find(choice => choice.text === text)
  expect(button).toBeDefined()
  alert.mockClear()
  await act(async () => button?.onPress?.())
}

export async function pickTime(label: string, time: Date) {
  if (Platform.OS === "ios") {
    const picker = await screen.findByLabelText(label)
    return act(async () => fireEvent(picker, "valueChange", {}, time))
  }
  await tap(label)
  for (const mode of ["date", "time"]) {
    const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    expect(dialog?.mode).toBe(mode)
    await act(async () => dialog?.onValueChange?.({} as never, time))
  }
}

export async function signInAs(name: string) {
  await tap(new RegExp(name))
  await screen.findByRole("tab", { name: "Feed" })
}

export async function openSettings() {
  await tap("Profile", "tab")
  await tap("Settings")
}

/** A sample person on another phone, who calls the API directly. */
export async function otherPhone(email: string) {
  const baseURL = demoServer.origin
  const { data: config } = await axios.get("/config", { baseURL })
  const { password } = config.sample_people[0]
  const { data } = await axios.post(
    "/auth/login",
    { email, password },
    { baseURL }
  )
  return axios.create({
    baseURL,
    headers: { Authorization: `Bearer ${data.token}` },
  })
}

const takenLinks = new Set<string>()

/** Waits for a link that no earlier call returned. */
export function mailedLink(kind: string) {
  return waitFor(() => {
    const link = demoServer
      .output()
      .match(new RegExp(`http\\S+/${kind}\\?token=[\\w-]+`, "g"))
      ?.find(link => !takenLinks.has(link))
    if (!link) throw new Error(`No ${kind} link has been mailed.`)
    takenLinks.add(link)
    return link
  })
}
