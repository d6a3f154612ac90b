import {
  offerInputSchema,
  offerSchema,
  pageParamsSchema,
  pageSchema,
  queryDetailSchema,
  queryInputSchema,
  querySchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { authorId } from "../auth/sessions"
import { signedIn } from "../auth/signed-in"
import { idParams } from "../http/schemas"
import type { Services } from "../services"
import { listOwnQueries, readQuery } from "./view"
import { closeQuery, offerHelp, postQuery } from "./writes"

export function queryRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Queries")
    .post(
      "/queries",
      ({ viewer, body }) => postQuery(db, authorId(viewer), body),
      {
        body: queryInputSchema,
        response: querySchema,
        detail: { summary: "Ask the feed who can help" },
      }
    )
    .get(
      "/queries",
      ({ viewer, query }) => listOwnQueries(db, viewer.id, query),
      {
        query: pageParamsSchema,
        response: pageSchema(querySchema),
        detail: { summary: "The member's own queries" },
      }
    )
    .get(
      "/queries/:id",
      ({ viewer, params }) => readQuery(db, viewer.id, params.id),
      {
        params: idParams,
        response: queryDetailSchema,
        detail: { summary: "A query and its offers" },
      }
    )
    .post(
      "/queries/:id/offers",
      ({ viewer, params, body }) =>
        offerHelp(db, authorId(viewer), params.id, body),
      {
        params: idParams,
        body: offerInputSchema,
        response: offerSchema,
        detail: { summary: "Offer help" },
      }
    )
    .post(
      "/queries/:id/close",
      ({ viewer, params }) => closeQuery(db, viewer.id, params.id),
      {
        params: idParams,
        response: querySchema,
        detail: { summary: "Close one's own query" },
      }
    )
}
