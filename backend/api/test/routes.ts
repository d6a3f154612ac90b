import sharp from "sharp"
import { unsubscribeTokenOf } from "../src/features/notifications/unsubscribe"
import { askForLink, PASSWORD, signInByMail } from "./accounts"
import { times } from "./answers"
import { tokenIn } from "./mailbox"
import {
  addAddress,
  addGroup,
  addMember,
  addTrio,
  inHours,
  introOf,
  letTimePass,
  noteFor,
  pastNoteTo,
  QUERY,
  requestTo,
  uniqueAddress,
} from "./people"

/** The receiver and the helper are two people of a meeting that the introducer brought about. */
export const CALLERS = [
  "signedOut",
  "stranger",
  "introducer",
  "receiver",
  "helper",
]

export async function addScene(api) {
  return {
    api,
    ...(await addTrio(api)),
    stranger: await addMember(api),
    signedOut: api.as(),
  }
}

export async function readOperations(api) {
  const { paths } = await api.as().get("/openapi/json")
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ])
    )
  )
}

export function blankPicture(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
}

/** The arguments of `call` for a route, with its path parameter filled in. */
export function callOf(route, { id, query, body }) {
  const [method, path] = route.split(" ")
  return [
    method,
    path.replace(/\{\w+\}/, id) +
      (query ? `?${new URLSearchParams(query)}` : ""),
    body,
  ]
}

const [OK, OUT, NO] = ["200", "401 unauthenticated", "403 forbidden"]
const NONE = "404 not_found"
const ANYONE = [OK, OK, OK, OK, OK]
const MEMBERS = [OUT, OK, OK, OK, OK]
const THE_TWO = [OUT, NO, NO, OK, OK]
const RECEIVER = [OUT, NO, NO, OK, NO]
const HELPER = [OUT, NO, NO, NO, OK]

async function meeting({ introducer, receiver, helper }) {
  await introducer.post("/intros", introOf(receiver, helper))
  const [first] = (await receiver.get("/meetings?box=outgoing")).items
  return first
}

async function dueMeeting(scene) {
  const { id } = await meeting(scene)
  await scene.helper.post(`/meetings/${id}/accept`, { time: inHours(1) })
  await letTimePass(scene.api, { id })
  return { id }
}

const withBody = (arrange, body) => async scene => ({
  ...(await arrange(scene)),
  body,
})
const ownQuery = async ({ receiver }) => ({
  id: (await receiver.post("/queries", QUERY)).id,
})
const codeGroup = ({ api }) => addGroup(api, { code: "OPEN" })
const nothing = () => ({})

/** For each route, what each of CALLERS gets, and how to arrange a well-formed call. */
export const ROUTES = {
  "GET /health": [ANYONE, nothing],
  "GET /config": [ANYONE, nothing],
  "GET /photos/{key}": [
    ANYONE,
    async ({ helper }) => {
      const me = await helper.put(
        "/me/photo",
        await blankPicture().png().toBuffer()
      )
      return { id: me.photo_url.split("/").at(-1) }
    },
  ],
  "POST /auth/signup": [
    ANYONE,
    () => ({ body: { email: uniqueAddress(), password: PASSWORD } }),
  ],
  "POST /auth/magic-link": [
    ANYONE,
    () => ({ body: { email: uniqueAddress() } }),
  ],
  "POST /auth/magic/inspect": [
    ANYONE,
    async ({ api }) => ({
      body: { token: await askForLink(api, uniqueAddress()) },
    }),
  ],
  "POST /auth/magic/verify": [
    [OK, ...times(4, () => "401 bad_link")],
    async ({ api }) => ({
      body: {
        token: await askForLink(api, uniqueAddress(), PASSWORD),
        password: PASSWORD,
      },
    }),
  ],
  "POST /auth/login": [
    ANYONE,
    async ({ api }) => {
      const email = uniqueAddress()
      await signInByMail(api, email, PASSWORD)
      return { body: { email, password: PASSWORD } }
    },
  ],
  "POST /auth/logout": [MEMBERS, nothing],

  "GET /me": [MEMBERS, nothing],
  "PATCH /me": [MEMBERS, () => ({ body: { time_zone: "Europe/Berlin" } })],
  "DELETE /me": [MEMBERS, nothing],
  "PUT /me/photo": [
    MEMBERS,
    async () => ({ body: await blankPicture().png().toBuffer() }),
  ],
  "DELETE /me/photo": [MEMBERS, nothing],
  "POST /me/addresses": [MEMBERS, () => ({ body: { email: uniqueAddress() } })],
  "POST /me/addresses/confirm": [
    HELPER,
    async ({ api, helper }) => {
      const email = uniqueAddress()
      await helper.post("/me/addresses", { email })
      return { body: { token: tokenIn(await api.mail.next(email)) } }
    },
  ],
  "POST /app/unsubscribe": [
    ANYONE,
    async ({ api }) => ({
      query: { token: await unsubscribeTokenOf(api.db, uniqueAddress()) },
    }),
  ],
  "POST /devices": [
    MEMBERS,
    () => ({ body: { token: "a-device", platform: "ios" } }),
  ],
  "GET /users/{id}": [MEMBERS, ({ helper }) => ({ id: helper.id })],
  "PUT /users/{id}": [
    HELPER,
    ({ helper }) => ({
      id: helper.id,
      body: { name: "Maya", skills: ["sql"] },
    }),
  ],
  "PATCH /users/{id}": [
    HELPER,
    ({ helper }) => ({ id: helper.id, body: { city: "Lyon" } }),
  ],
  "GET /users/{id}/notes": [
    MEMBERS,
    ({ helper }) => ({ id: helper.id, query: { box: "sent" } }),
  ],
  "GET /search": [MEMBERS, nothing],
  "GET /connections": [MEMBERS, nothing],

  "GET /groups": [MEMBERS, nothing],
  "POST /groups/{id}/join": [
    MEMBERS,
    withBody(codeGroup, { invite_code: "OPEN" }),
  ],
  "POST /groups/{id}/leave": [MEMBERS, codeGroup],

  "POST /meetings": [
    [OUT, "403 no_shared_group", "422 invalid helper_id", OK, OK],
    ({ introducer }) => ({ body: requestTo(introducer) }),
  ],
  "GET /meetings": [MEMBERS, () => ({ query: { box: "incoming" } })],
  "GET /meetings/{id}": [THE_TWO, meeting],
  "PATCH /meetings/{id}": [THE_TWO, withBody(meeting, { mode: "phone" })],
  "POST /meetings/{id}/accept": [
    HELPER,
    withBody(meeting, { time: inHours(24) }),
  ],
  "POST /meetings/{id}/decline": [HELPER, meeting],
  "POST /meetings/{id}/cancel": [THE_TWO, meeting],
  "POST /meetings/{id}/done": [THE_TWO, dueMeeting],
  "POST /meetings/{id}/read": [THE_TWO, meeting],
  "GET /threads/{id}/messages": [
    THE_TWO,
    async scene => ({ id: (await meeting(scene)).thread_id }),
  ],

  "POST /notes": [
    RECEIVER,
    async scene => {
      const { id } = await dueMeeting(scene)
      return { body: noteFor(await scene.helper.post(`/meetings/${id}/done`)) }
    },
  ],
  "GET /notes": [MEMBERS, () => ({ query: { box: "sent" } })],
  "GET /notes/check": [
    MEMBERS,
    ({ helper }) => ({ query: { receiver_id: helper.id } }),
  ],
  "POST /notes/{id}/hide": [
    RECEIVER,
    async ({ receiver, helper }) => ({
      id: (await receiver.post("/notes", pastNoteTo(helper))).id,
      body: { hidden: true },
    }),
  ],
  "GET /contacts": [MEMBERS, nothing],
  "GET /invitations": [MEMBERS, nothing],
  "POST /invitations/claim": [
    [OUT, NO, NO, "403 self_thank", OK],
    async ({ api, receiver, helper }) => {
      const note = await receiver.post(
        "/notes",
        pastNoteTo(await addAddress(api, helper))
      )
      return { body: { note_id: note.id } }
    },
  ],

  "GET /feed": [MEMBERS, nothing],
  "POST /queries": [MEMBERS, () => ({ body: QUERY })],
  "GET /queries": [MEMBERS, nothing],
  "GET /queries/{id}": [MEMBERS, ownQuery],
  "POST /queries/{id}/offers": [[OUT, OK, OK, NO, OK], withBody(ownQuery, {})],
  "POST /queries/{id}/close": [RECEIVER, ownQuery],
  "POST /intros": [
    [
      OUT,
      "403 not_connected",
      OK,
      "422 invalid helper_id",
      "422 invalid helper_id",
    ],
    ({ receiver, helper }) => ({ body: introOf(receiver, helper) }),
  ],
  "GET /intros": [MEMBERS, nothing],
  "GET /receipts/{id}": [[OUT, NONE, NONE, OK, NONE], ownQuery],
}
