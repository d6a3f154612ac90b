import { AccessibilityInfo } from "react-native"

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text)
}

/** A phone's screen reader does not speak an alert merely because it appeared. */
export function announceAlert(text: string): void {
  announce(text)
}
