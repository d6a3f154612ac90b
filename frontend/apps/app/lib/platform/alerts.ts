import {
  checkNotifications,
  requestNotifications,
} from "react-native-permissions"

export async function askForAlerts(): Promise<void> {
  await requestNotifications(["alert", "badge"])
}

export async function alertsAllowed(): Promise<boolean> {
  const { status } = await checkNotifications()
  return status === "granted" || status === "limited"
}
