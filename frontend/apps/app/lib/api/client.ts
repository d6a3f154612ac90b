import { onlineManager } from "@tanstack/react-query"
import { create, isAxiosError, type AxiosRequestConfig } from "axios"
import { API_ORIGIN } from "@/lib/platform/apiOrigin"
import { endSession } from "@/lib/session/lifecycle"
import { currentSession } from "@/lib/session/state"
import { errorFromBody } from "./errors"

const http = create({
  baseURL: API_ORIGIN,
  timeout: 10_000,
  // Sessions travel as bearer tokens, and looking for a cookie delays every request.
  withXSRFToken: false,
  // A Wi-Fi login page answers 200 with HTML, which must not pass for data.
  responseType: "json",
  transitional: { silentJSONParsing: false },
})

export async function send<Result>(
  request: AxiosRequestConfig,
  token = currentSession()?.token
): Promise<Result> {
  try {
    const { data } = await http.request<Result>({
      ...request,
      headers: {
        ...request.headers,
        Authorization: token && `Bearer ${token}`,
      },
    })
    onlineManager.setOnline(true)
    return data
  } catch (cause) {
    const error = errorFromBody(isAxiosError(cause) && cause.response?.data)
    if (error.code === "unreachable") onlineManager.setOnline(false)
    if (error.code === "unauthenticated" && token) void endSession(token, true)
    throw error
  }
}

export function get<Result>(url: string, params?: object): Promise<Result> {
  return send({ url, params })
}

export function post<Result>(url: string, data: object = {}): Promise<Result> {
  return send({ method: "POST", url, data })
}

/** Builds a route. Ids come from links too, so they are escaped. */
export function route(parts: TemplateStringsArray, ...ids: string[]): string {
  return String.raw({ raw: parts }, ...ids.map(encodeURIComponent))
}
