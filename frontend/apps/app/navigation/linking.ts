import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from "@react-navigation/native"
import { createURL, getLinkingURL } from "expo-linking"
import { APP_SCHEME } from "@/lib/links/appScheme"
import { setPendingPath } from "@/lib/links/pendingPath"
import type { Routes } from "./routes"
import {
  STACK_SCREENS,
  TAB_SCREENS,
  type AuthStage,
  type ScreenEntry,
} from "./screens"

export const FIRST_SCREEN = {
  signedOut: "SignIn",
  setup: "ProfileSetup",
  member: "Tabs",
} as const

const WEB_BASE = "/app"

const ENTRY_SCREENS = Object.entries(STACK_SCREENS)
  .filter(([, { stage }]) => stage !== "member")
  .map(([name]) => name)

function pathsOf(entries: Record<string, ScreenEntry>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(entries).map(([name, { path }]) => [name, path])
  )
}

const screens: PathConfigMap<Routes> = {
  ...pathsOf(STACK_SCREENS),
  Tabs: { screens: pathsOf(TAB_SCREENS) },
}

type LinkState = ReturnType<typeof getStateFromPath<Routes>>

/**
 * The linked screen, over the stage's first so that Back leads somewhere.
 * Null if it has to wait for sign-in and profile setup.
 */
export function stateFromPath(
  path: string,
  stage: AuthStage
): LinkState | null {
  const state = getStateFromPath<Routes>(path, {
    screens,
    initialRouteName: FIRST_SCREEN[stage],
  })
  const target = state && findFocusedRoute(state)
  if (!target) return undefined
  // A browser would put this in its address bar as it is, without the base.
  delete target.path
  return ENTRY_SCREENS.includes(target.name) || stage === "member"
    ? state
    : null
}

/** `spent` means that the current link was opened by an earlier session. */
export function linkingFor(
  stage: AuthStage,
  spent: boolean
): LinkingOptions<Routes> {
  return {
    // The default gives up after 150 ms, and misses a link that came while the app was starting.
    getInitialURL: () => (spent ? null : getLinkingURL()),
    prefixes: [APP_SCHEME, createURL("")],
    config: { screens },
    getPathFromState: (state, config) =>
      WEB_BASE + getPathFromState(state, config),

    getStateFromPath(fullPath): LinkState {
      const path = fullPath.replace(new RegExp(`^(${WEB_BASE})?/?`), "")
      const state = stateFromPath(path, stage)
      if (state !== null) return state
      if (path !== "" && !spent) setPendingPath(path)
      return undefined
    },
  }
}
