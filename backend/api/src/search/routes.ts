import {
  connectionParamsSchema,
  pageSchema,
  personSchema,
  profileSchema,
  searchParamsSchema,
} from "@skilled-people/shared"
import type { AnyElysia } from "elysia"
import { signedIn } from "../auth/signed-in"
import type { Services } from "../services"
import { listConnections } from "./connections"
import { searchMembers } from "./search"

export function searchRoutes({ db }: Services): AnyElysia {
  return signedIn(db, "Members")
    .get(
      "/search",
      ({ viewer, query }) => searchMembers(db, viewer.id, query),
      {
        query: searchParamsSchema,
        response: pageSchema(profileSchema),
        detail: { summary: "Find members, most points first" },
      }
    )
    .get(
      "/connections",
      ({ viewer, query }) => listConnections(db, viewer.id, query),
      {
        query: connectionParamsSchema,
        response: pageSchema(personSchema),
        detail: { summary: "People whom the member may introduce" },
      }
    )
}
