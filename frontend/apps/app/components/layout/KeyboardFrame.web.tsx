// The browser makes room for its own keyboard.
export { Fragment as KeyboardFrame } from "react"
