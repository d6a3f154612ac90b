import { QUERY_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { authorId } from "../auth/sessions"
import { listOwnQueries, readQuery } from "./view"
import { closeQuery, offerHelp, postQuery } from "./writes"

export const queryRouter: Router<typeof QUERY_ROUTES> = {
  tag: "Queries",
  handlers: {
    "POST /queries": ({ db }, { viewer, body }) =>
      postQuery(db, authorId(viewer), body),
    "GET /queries": ({ db }, { viewer, query }) =>
      listOwnQueries(db, viewer.id, query),
    "GET /queries/:id": ({ db }, { viewer, params }) =>
      readQuery(db, viewer.id, params.id),
    "POST /queries/:id/offers": ({ db }, { viewer, params, body }) =>
      offerHelp(db, authorId(viewer), params.id, body),
    "POST /queries/:id/close": ({ db }, { viewer, params }) =>
      closeQuery(db, viewer.id, params.id),
  },
}
