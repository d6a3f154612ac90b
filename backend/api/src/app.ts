import { node } from "@elysia/node"
import { openapi } from "@elysia/openapi"
import { errorSchema } from "@skilled-people/shared"
import { type AnyElysia, Elysia } from "elysia"
import * as z from "zod"
import { authRoutes } from "./auth/routes"
import { checkTokenFirst, type Failure } from "./auth/signed-in"
import { chatRoutes } from "./chat/routes"
import { deviceRoutes } from "./devices/routes"
import { feedRoutes } from "./feed/routes"
import { groupRoutes } from "./groups/routes"
import { answerError, explainError } from "./http/answer-error"
import { readJson, readQueryString } from "./http/read-request"
import { introRoutes } from "./intros/routes"
import { meetingListRoutes, meetingRoutes } from "./meetings/routes"
import { noteRoutes } from "./notes/routes"
import { photoRoutes } from "./photos/routes"
import { queryRoutes } from "./queries/routes"
import { searchRoutes } from "./search/routes"
import type { Services } from "./services"
import { systemRoutes } from "./system/routes"
import { profileRoutes, userRoutes } from "./users/routes"

const FEATURES = [
  systemRoutes,
  authRoutes,
  userRoutes,
  profileRoutes,
  deviceRoutes,
  searchRoutes,
  groupRoutes,
  meetingRoutes,
  meetingListRoutes,
  chatRoutes,
  noteRoutes,
  feedRoutes,
  queryRoutes,
  introRoutes,
]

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

/** A hook holds for the routes after it, so the photo upload keeps its raw body. */
export function createApp(services: Services): AnyElysia {
  return (
    new Elysia({ adapter: node() })
      // Given the whole context, Elysia would parse headers and cookies on every route.
      .onError(async ({ error, token }: Failure) => {
        const first = await checkTokenFirst(services.db, { error, token })
        return answerError(explainError(first, services.logger))
      })
      // The JSON alone: the plugin's docs page loads from another host.
      .use(openapi({ provider: null, documentation: DOCUMENTATION }))
      .use(photoRoutes(services))
      .onParse(({ request }) => readJson(request))
      // Never reached, but it gives bodies their media type in the OpenAPI document.
      .guard({ parse: ["json"] })
      .onTransform(context => {
        context.query = readQueryString(context.request)
      })
      .use(FEATURES.map(routes => routes(services)))
  )
}
