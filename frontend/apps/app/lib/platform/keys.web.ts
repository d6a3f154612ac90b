import type { KeyboardEvent } from "react"

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
}

/** Safari ends a composition before its last key, and marks that key only by this code. */
const COMPOSING = 229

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

/** For a group of tabs or radios: the arrow keys choose a neighbour. */
export function arrowKeyProps(): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = STEPS[event.key]
      if (!step || event.altKey || event.metaKey) return
      event.preventDefault()
      const choices = [...event.currentTarget.children] as HTMLElement[]
      const from = choices.indexOf(event.target as HTMLElement)
      const next = choices.at((from + step) % choices.length)
      next?.focus()
      next?.click()
    },
  }
}

/** Enter sends and Shift+Enter adds a line. A touch keyboard has no Shift+Enter, so it is left alone. */
export function enterKeyProps(send: () => void): object {
  return {
    onKeyPress(event: KeyboardEvent): void {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent
      if (key !== "Enter" || shiftKey) return
      if (isComposing || keyCode === COMPOSING) return
      if (matchMedia("(pointer: coarse)").matches) return
      event.preventDefault()
      send()
    },
  }
}
