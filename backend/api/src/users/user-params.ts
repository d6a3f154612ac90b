import { idField } from "@skilled-people/shared"
import * as z from "zod"
import type { Viewer } from "../auth/sessions"

export const userParams = z.object({
  id: z.union([z.literal("me"), idField], "That is not a valid id."),
})

export function userIdIn(params: { id: string }, viewer: Viewer): string {
  return params.id === "me" ? viewer.id : params.id
}
