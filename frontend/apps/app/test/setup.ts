// Stands in for the native modules, which need a phone.
import { configure } from "@testing-library/react-native"
import "react-native-gesture-handler/jestSetup"
import WebSocket from "ws"

configure({ asyncUtilTimeout: 20_000 })

// Hermes has none of these, so the app must not come to rely on them.
for (const name of ["RelativeTimeFormat", "PluralRules", "ListFormat"]) {
  Reflect.deleteProperty(Intl, name)
}
Object.defineProperty(globalThis.crypto, "randomUUID", {
  value: undefined,
  configurable: true,
})

// Unlike a phone's socket, Node's throws an error that nobody listens for.
class PhoneSocket extends WebSocket {
  constructor(url: string, protocols: string[]) {
    super(url, protocols)
    this.on("error", () => {})
  }
}
Object.assign(globalThis, { WebSocket: PhoneSocket })

jest.mock("uniwind", () => ({
  useCSSVariable: (names: string[]) => names.map(() => "#000000"),
}))
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock"
  )
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest")
)
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock")
)
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}))
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
    ),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  }
})
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("react-native-permissions", () => ({
  requestNotifications: jest.fn(async () => ({ status: "granted" })),
  checkNotifications: jest.fn(async () => ({ status: "granted" })),
}))
jest.mock("expo-secure-store", () => {
  const keychain = new Map()
  return {
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: async (key: string, value: string) =>
      keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  }
})
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) =>
    jest.requireActual("node:crypto").randomFillSync(bytes),
}))
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: process.env.TZ, uses24hourClock: true }],
}))
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}))
jest.mock("expo-linking", () => {
  const getLinkingURL = jest.fn()
  return {
    createURL: () => "skilledpeople://",
    getLinkingURL,
    clearInitialURL: () => void getLinkingURL.mockReturnValue(null),
  }
})
jest.mock("expo-haptics")
jest.mock("expo-location")
jest.mock("expo-image-picker")
jest.mock("expo-image-manipulator", () =>
  jest.requireActual("./imageManipulator")
)
