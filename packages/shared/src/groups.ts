import * as z from "zod"
import { lineField } from "./fields"
import { LENGTHS } from "./limits"
import { openEnum } from "./open-enum"
import { pageParamsSchema, pageSchema } from "./pages"
import { idParams, type Routes } from "./route"

export const GROUP_KINDS = ["company", "school"] as const

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: openEnum(GROUP_KINDS),
  email_domain: z.string().nullable(),
  has_code: z.boolean(),
  member_count: z.number(),
  joined: z.boolean(),
  /** One of the viewer's confirmed addresses is on the group's domain. */
  can_join: z.boolean(),
  /** What keeps the viewer out even with an address on the domain. */
  obstacle: openEnum(["removed", "mailbox_taken"]).nullable(),
})
export type Group = z.infer<typeof groupSchema>

const groupParamsSchema = pageParamsSchema.extend({
  q: lineField(LENGTHS.searchText).optional(),
  joined: z.stringbool("Use true or false.").optional(),
})
export type GroupParams = z.output<typeof groupParamsSchema>

const joinGroupSchema = z.object({
  invite_code: lineField(LENGTHS.inviteCode).nullish(),
})

export const GROUP_ROUTES = {
  "GET /groups": {
    summary: "Groups, the member's own first",
    query: groupParamsSchema,
    response: pageSchema(groupSchema),
  },
  "POST /groups/:id/join": {
    summary: "Join by address domain or invite code",
    params: idParams,
    body: joinGroupSchema,
    response: groupSchema,
  },
  "POST /groups/:id/leave": {
    summary: "Leave a group",
    params: idParams,
    response: groupSchema,
  },
} satisfies Routes
