import type { KeyboardEvent } from "react"

export const IS_PHONE_BROWSER = /Android|iPhone|iPad/.test(navigator.userAgent)

/** react-native-web answers the space bar only on buttons. */
export function spaceBarProps(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " ") return
      event.preventDefault()
      press()
    },
  }
}
