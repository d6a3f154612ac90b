import { SEARCH_ROUTES } from "@skilled-people/shared"
import type { Router } from "../../http/router"
import { listConnections } from "./connections"
import { searchMembers } from "./search"

export const searchRouter: Router<typeof SEARCH_ROUTES> = {
  tag: "Members",
  handlers: {
    "GET /search": ({ db }, { viewer, query }) =>
      searchMembers(db, viewer.id, query),
    "GET /connections": ({ db }, { viewer, query }) =>
      listConnections(db, viewer.id, query),
  },
}
