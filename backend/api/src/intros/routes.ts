import {
  introInputSchema,
  introSchema,
  pageParamsSchema,
  pageSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { authorId } from "../auth/sessions"
import { signedIn } from "../auth/signed-in"
import type { Services } from "../services"
import { introduce, listIntros } from "./intros"

export function introRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Introductions")
    .post(
      "/intros",
      ({ viewer, body }) => introduce(db, authorId(viewer), body),
      {
        body: introInputSchema,
        response: introSchema,
        detail: { summary: "Introduce two connections" },
      }
    )
    .get("/intros", ({ viewer, query }) => listIntros(db, viewer.id, query), {
      query: pageParamsSchema,
      response: pageSchema(introSchema),
      detail: { summary: "Introductions that involve the member" },
    })
}
