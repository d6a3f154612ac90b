// Alerts are drawn inside the page, which needs no permission.
export async function askForAlerts(): Promise<void> {}

export async function alertsAllowed(): Promise<boolean> {
  return true
}
