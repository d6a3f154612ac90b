import type { MemberEvent } from "@skilled-people/shared"
import type { ReadRoute, WriteRoute } from "@/lib/api/routes"

/** `connected` means that events may have been missed until now. */
export type EventKind = MemberEvent["kind"] | "connected"

// "GET /me" holds the badge.
const MEETINGS: ReadRoute[] = ["GET /me", "GET /meetings", "GET /meetings/:id"]
/** A meeting's status shows on its introduction, makes a connection, and asks for thanks. */
const STATUSES: ReadRoute[] = [
  ...MEETINGS,
  "GET /intros",
  "GET /connections",
  "GET /notes/check",
]
const PROFILES: ReadRoute[] = ["GET /me", "GET /users/:id", "GET /search"]
const GROUPS: ReadRoute[] = [
  ...PROFILES,
  "GET /groups",
  "GET /feed",
  "GET /connections",
  "GET /meetings/:id",
]
const NOTES: ReadRoute[] = [
  "GET /notes",
  "GET /users/:id/notes",
  "GET /invitations",
]
const QUERIES: ReadRoute[] = ["GET /queries", "GET /queries/:id", "GET /feed"]
/** A note gives points, endorses skills, and closes or creates a meeting. */
const THANKS: ReadRoute[] = [
  ...NOTES,
  ...MEETINGS,
  ...PROFILES,
  "GET /feed",
  "GET /contacts",
  "GET /notes/check",
]
/** Wherever the member's own name and photo show. */
const NAMES: ReadRoute[] = [...PROFILES, ...NOTES, ...QUERIES, "GET /intros"]

/** What each write and each event makes stale. */
export const STALE_AFTER: Record<WriteRoute | EventKind, ReadRoute[]> = {
  // Each session has a cache of its own.
  "POST /auth/signup": [],
  "POST /auth/magic-link": [],
  "POST /auth/magic/inspect": [],
  "POST /auth/magic/verify": [],
  "POST /auth/login": [],
  "POST /auth/logout": [],
  "DELETE /me": [],

  "POST /devices": [],
  "POST /app/unsubscribe": ["GET /me"],
  "PATCH /me": ["GET /me"],
  "POST /me/addresses": [],
  "POST /me/addresses/confirm": ["GET /me", "GET /groups", "GET /invitations"],
  "PUT /users/:id": NAMES,
  "PATCH /users/:id": NAMES,
  "PUT /me/photo": NAMES,
  "DELETE /me/photo": NAMES,

  "POST /groups/:id/join": GROUPS,
  "POST /groups/:id/leave": GROUPS,

  // The profile says why a request was refused, and an offer links to its meeting.
  "POST /meetings": [...MEETINGS, "GET /users/:id", "GET /queries/:id"],
  "PATCH /meetings/:id": MEETINGS,
  "POST /meetings/:id/accept": STATUSES,
  "POST /meetings/:id/decline": STATUSES,
  "POST /meetings/:id/cancel": STATUSES,
  "POST /meetings/:id/done": STATUSES,
  // Not the meeting: fetching it marks it read, so a failure would repeat without end.
  "POST /meetings/:id/read": ["GET /me", "GET /meetings"],
  "POST /intros": ["GET /intros"],

  "POST /notes": THANKS,
  "POST /notes/:id/hide": [...NOTES, "GET /feed"],
  "POST /invitations/claim": THANKS,

  "POST /queries": QUERIES,
  "POST /queries/:id/offers": QUERIES,
  "POST /queries/:id/close": QUERIES,

  // Not the feed or a search, which change with no event too, and would load twice at each start.
  connected: [
    ...STATUSES,
    ...NOTES,
    "GET /users/:id",
    "GET /contacts",
    "GET /queries",
    "GET /queries/:id",
  ],
  request: [...STATUSES, "GET /queries/:id"],
  meeting: STATUSES,
  intro: STATUSES,
  message: MEETINGS,
  read: MEETINGS,
  note: THANKS,
  offer: QUERIES,
}
