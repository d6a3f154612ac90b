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

export type AuthStage = "signedOut" | "setup" | "member"

export const FIRST_SCREEN = {
  signedOut: "SignIn",
  setup: "ProfileSetup",
  member: "Tabs",
} as const

const WEB_BASE = "/app"

const ENTRY_PATHS = {
  SignIn: "welcome",
  SignUp: "sign-up",
  ForgotPassword: "forgot-password",
  CheckMail: "check-mail",
  SignInLink: "sign-in",
  ConfirmLink: "confirm",
  ProfileSetup: "setup",
}

const screens: PathConfigMap<Routes> = {
  ...ENTRY_PATHS,
  Tabs: {
    screens: {
      Feed: "",
      Search: "search",
      Meetings: "meetings",
      Profile: "profile",
    },
  },
  AddressLink: "address",
  InvitationLink: "invitation",
  User: "users/:id",
  RequestMeeting: "users/:userId/request",
  ThankMember: "users/:userId/thank",
  EditProfile: "profile/edit",
  Groups: "groups",
  AddAddress: "groups/add-address",
  Meeting: "meetings/:id",
  ProposeTimes: "meetings/:id/times",
  ChangePlace: "meetings/:id/place",
  MyNotes: "notes",
  ThankContact: "notes/contact",
  ContactNote: "notes/contact/write",
  MyQueries: "queries",
  NewQuery: "queries/new",
  Query: "queries/:id",
  Introduce: "introduce",
  Settings: "settings",
  ChangePassword: "settings/password",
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
  return target.name in ENTRY_PATHS || stage === "member" ? state : null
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
