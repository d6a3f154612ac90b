import type * as z from "zod"
import { ACCOUNT_ROUTES } from "./account"
import { AUTH_ROUTES } from "./auth"
import { CHAT_ROUTES } from "./chat"
import { FEED_ROUTES } from "./feed"
import { GROUP_ROUTES } from "./groups"
import { INTRO_ROUTES } from "./intros"
import { MEETING_ROUTES, REQUEST_ROUTES } from "./meetings"
import { NOTE_ROUTES } from "./notes"
import { NOTIFICATION_ROUTES } from "./notifications"
import { PHOTO_ROUTES } from "./photos"
import { PROFILE_ROUTES } from "./profiles"
import { QUERY_ROUTES } from "./queries"
import { RECEIPT_ROUTES } from "./receipts"
import { SEARCH_ROUTES } from "./search"
import { SYSTEM_ROUTES } from "./system"

export const ROUTES = {
  ...PHOTO_ROUTES,
  ...SYSTEM_ROUTES,
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...PROFILE_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...SEARCH_ROUTES,
  ...GROUP_ROUTES,
  ...REQUEST_ROUTES,
  ...MEETING_ROUTES,
  ...CHAT_ROUTES,
  ...NOTE_ROUTES,
  ...FEED_ROUTES,
  ...QUERY_ROUTES,
  ...INTRO_ROUTES,
  ...RECEIPT_ROUTES,
}

type Contract = typeof ROUTES
type InputPart = "params" | "query" | "body"

/** A method and a path, like "GET /meetings/:id". */
export type RouteName = keyof Contract

/** What a caller sends. */
export type RouteInput<Name extends RouteName> = {
  [Part in keyof Contract[Name] & InputPart]: z.input<Contract[Name][Part]>
}

/** The same once it is checked and cleaned. */
export type ParsedInput<Name extends RouteName> = {
  [Part in keyof Contract[Name] & InputPart]: z.output<Contract[Name][Part]>
}

export type RouteResult<Name extends RouteName> = Contract[Name] extends {
  response: infer Schema
}
  ? z.output<Schema>
  : never
