import AsyncStorage from "@react-native-async-storage/async-storage"
import {
  deviceSchema,
  memberEventSchema,
  type MemberEvent,
} from "@skilled-people/shared"
import { Platform } from "react-native"
import { call } from "@/lib/api/client"
import { openReconnectingSocket } from "@/lib/api/socket"
import { newId } from "@/lib/newId"
import { alertsAllowed, askForAlerts } from "@/lib/platform/alerts"

/** `connected` means that events may have been missed until now. */
export type PushEvent = MemberEvent | { kind: "connected" }

interface PushService {
  /** Asks for permission and, given it, ties this device to the member. */
  register(): Promise<void>
  /** Returns the function that stops listening. */
  onReceive(handler: (event: PushEvent) => void): () => void
}

const DEVICE_KEY = "device-token"

/** Once for each device: Android would show its prompt again after a refusal. */
async function createDeviceToken(): Promise<string> {
  await askForAlerts()
  const token = newId()
  await AsyncStorage.setItem(DEVICE_KEY, token)
  return token
}

/** Needs no vendor: events come over the API's own socket while the app is open. */
export const localPush: PushService = {
  async register(): Promise<void> {
    const token =
      (await AsyncStorage.getItem(DEVICE_KEY)) ?? (await createDeviceToken())
    if (!(await alertsAllowed())) return
    const body = deviceSchema.parse({ token, platform: Platform.OS })
    await call("POST /devices", { body })
  },

  onReceive(handler): () => void {
    return openReconnectingSocket(
      { frames: memberEventSchema, checkAccess: () => call("GET /me") },
      {
        onOpen: () => handler({ kind: "connected" }),
        onFrame: handler,
      }
    ).close
  },
}
