import {
  ROUTES,
  type Page,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteResult,
} from "@skilled-people/shared"
import { onlineManager } from "@tanstack/react-query"
import { create, isAxiosError, type AxiosRequestConfig } from "axios"
import * as z from "zod"
import { t } from "@/lib/i18n"
import { API_ORIGIN } from "@/lib/platform/apiOrigin"
import { endSession } from "@/lib/session/lifecycle"
import { currentSession } from "@/lib/session/state"
import { ApiError, errorFromBody } from "./errors"
import { lenient } from "./lenient"
import type { ItemOf, ListRoute, ReadRoute } from "./routes"

type Upload = { file: ArrayBuffer }

type CallOptions = {
  /** In place of the current session's. */
  token?: string
  timeout?: number
}

type CallInput<Name extends RouteName> = RouteInput<Name> &
  ((typeof ROUTES)[Name] extends { upload: true } ? Upload : unknown)

/** The second argument may be left out where the route takes nothing. */
type CallArguments<Name extends RouteName> = keyof CallInput<Name> extends never
  ? [options?: CallOptions]
  : [input: CallInput<Name> & CallOptions]

type AnyInput = CallOptions &
  Partial<Upload> & {
    params?: Record<string, string>
    query?: unknown
    body?: unknown
  }

const http = create({
  baseURL: API_ORIGIN,
  timeout: 10_000,
  // Sessions travel as bearer tokens, and looking for a cookie delays every request.
  withXSRFToken: false,
  // A Wi-Fi login page answers 200 with HTML, which must not pass for data.
  responseType: "json",
  transitional: { silentJSONParsing: false },
})

const listeners = new Set<(name: RouteName) => void>()

/** Tells of each call as it ends, failed or not. Returns how to stop listening. */
export function onCallSettled(listener: (name: RouteName) => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

function toRequest(
  name: RouteName,
  { params, query, body, file, token, timeout }: AnyInput
): AxiosRequestConfig {
  const [method, path = ""] = name.split(" ")
  return {
    method,
    // Ids come from links too, so they are escaped.
    url: path.replace(/:(\w+)/g, (_, param: string) =>
      encodeURIComponent(params?.[param] ?? "")
    ),
    params: query,
    data: file ?? body ?? (method === "POST" ? {} : undefined),
    timeout,
    headers: {
      Authorization: token && `Bearer ${token}`,
      ...(file && { "Content-Type": "application/octet-stream" }),
    },
  }
}

async function send(name: RouteName, input: AnyInput): Promise<unknown> {
  const token = input.token ?? currentSession()?.token
  try {
    return (await http.request(toRequest(name, { ...input, token }))).data
  } catch (cause) {
    const error = errorFromBody(isAxiosError(cause) && cause.response?.data)
    if (error.code === "unreachable") onlineManager.setOnline(false)
    if (error.code === "unauthenticated" && token) void endSession(token, true)
    throw error
  } finally {
    listeners.forEach(listener => listener(name))
  }
}

/** The one way to the API. The compiler checks the input, and the route's schema the answer. */
export function call<Name extends RouteName>(
  name: Name,
  ...input: CallArguments<Name>
): Promise<RouteResult<Name>>
// For the cache, to which a route is a type parameter that the compiler cannot look into.
export function call<Name extends ListRoute>(
  name: Name,
  input: RouteInput<Name>
): Promise<Page<ItemOf<Name>>>
export function call<Name extends ReadRoute>(
  name: Name,
  input: RouteInput<Name>
): Promise<RouteResult<Name>>
export async function call(
  name: RouteName,
  input: AnyInput = {}
): Promise<unknown> {
  const { response = z.never() }: Route = ROUTES[name]
  const answer = lenient(response).safeParse(await send(name, input))
  if (!answer.success) throw new ApiError("unreadable", t("state.unreadable"))
  onlineManager.setOnline(true)
  return answer.data
}
