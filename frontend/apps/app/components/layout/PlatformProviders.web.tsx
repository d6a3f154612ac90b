// The web needs none of the gesture, keyboard or sheet libraries.
export { Fragment as PlatformProviders } from "react"
