import { node } from "@elysia/node"
import { openapi } from "@elysia/openapi"
import {
  errorSchema,
  type Route,
  type RouteName,
  ROUTES,
} from "@skilled-people/shared"
import { Elysia } from "elysia"
import * as z from "zod"
import type { Services } from "../services"
import { answerError, type ExplainError } from "./answer-error"
import { readJson, readQueryString, tokenOf } from "./read-request"
import type { AnyRouter, Authenticate, Viewer } from "./router"
import type { FetchHandler } from "./serve-api"
import { createWriteQueue } from "./write-queue"

type Parts = {
  routers: AnyRouter[]
  authenticate: Authenticate
  explain: ExplainError
}
type Caller = { viewer?: Viewer; token?: string }

const DOCUMENTATION = {
  info: {
    title: "Skilled People",
    version: "1",
    description: "Every answer other than 200 has the Error schema.",
  },
  components: {
    schemas: { Error: z.toJSONSchema(errorSchema) as object },
    securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
  },
} as const

/**
 * Serves each handler as the contract describes its route. Every hook names the parts of
 * the context that it needs: given the whole, Elysia would parse headers and cookies too.
 */
export function mountRouters(
  services: Services,
  { routers, authenticate, explain }: Parts
): FetchHandler {
  const queueWrite = createWriteQueue()
  const app = new Elysia({ adapter: node() })
    .onError(async ({ error, token }: { error: unknown } & Caller) => {
      const refusal = explain(error)
      // A `withToken` route has not checked its session yet, and a dead one comes first.
      return answerError(
        token !== undefined && refusal.body.code === "invalid"
          ? await authenticate(services.db, token).then(() => refusal, explain)
          : refusal
      )
    })
    // The JSON alone: the plugin's docs page loads from another host.
    .use(openapi({ provider: null, documentation: DOCUMENTATION }))
    .onTransform(context => {
      context.query = readQueryString(context.request)
    })

  for (const { tag, guardPublic, handlers } of routers) {
    for (const [name, handler] of Object.entries(handlers)) {
      const {
        summary,
        public: isPublic,
        upload,
        ignoresBody,
        ...schemas
      }: Route = ROUTES[name as RouteName]
      const [method = "", path = ""] = name.split(" ")
      const handle = "withToken" in handler ? handler.withToken : handler
      // An upload has a queue of its own.
      const isQueued = method !== "GET" && !upload

      async function identify(request: Request): Promise<Caller> {
        if (isPublic) {
          await guardPublic?.(services, request)
          return {}
        }
        const token = tokenOf(request) ?? ""
        return "withToken" in handler
          ? { token }
          : { viewer: await authenticate(services.db, token) }
      }

      app.use(
        new Elysia()
          .derive(async ({ request }) => await identify(request))
          .route(
            method,
            path,
            async ({ request, params, query, body, viewer, token }) => {
              const call = { request, params, query, body, viewer, token }
              const answer = (): Promise<unknown> =>
                handle(services, call as never)
              return await (isQueued && viewer
                ? queueWrite(viewer.id, answer)
                : answer())
            },
            {
              ...schemas,
              // "json" is never reached, but names the media type in the OpenAPI document.
              parse:
                upload || ignoresBody
                  ? "none"
                  : [({ request }) => readJson(request), "json"],
              detail: {
                tags: [tag],
                security: isPublic ? undefined : [{ bearer: [] }],
                summary,
              },
            }
          )
      )
    }
  }
  return app.fetch
}
