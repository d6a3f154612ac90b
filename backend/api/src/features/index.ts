import type { Refusals } from "../http/refusals"
import type { AnyRouter } from "../http/router"
import { accountRouter } from "./account/routes"
import { authRouter } from "./auth/routes"
import { CHAT_REFUSALS } from "./chat/refusals"
import { chatRouter } from "./chat/routes"
import { feedRouter } from "./feed/routes"
import { GROUP_REFUSALS } from "./groups/refusals"
import { groupRouter } from "./groups/routes"
import { MEETING_REFUSALS } from "./meetings/refusals"
import { introRouter, meetingRouter } from "./meetings/routes"
import { NOTE_REFUSALS } from "./notes/refusals"
import { noteRouter } from "./notes/routes"
import { NOTIFICATION_REFUSALS } from "./notifications/refusals"
import { notificationRouter } from "./notifications/routes"
import { photoRouter } from "./photos/routes"
import { profileRouter } from "./profiles/routes"
import { QUERY_REFUSALS } from "./queries/refusals"
import { queryRouter } from "./queries/routes"
import { receiptRouter } from "./receipts/routes"
import { REQUEST_REFUSALS } from "./requests/refusals"
import { requestRouter } from "./requests/routes"
import { searchRouter } from "./search/routes"
import { systemRouter } from "./system/routes"
import { USER_REFUSALS } from "./users/refusals"

export const ROUTERS: AnyRouter[] = [
  photoRouter,
  systemRouter,
  authRouter,
  accountRouter,
  profileRouter,
  notificationRouter,
  searchRouter,
  groupRouter,
  requestRouter,
  meetingRouter,
  chatRouter,
  noteRouter,
  feedRouter,
  queryRouter,
  introRouter,
  receiptRouter,
]

export const REFUSALS: Refusals = {
  ...CHAT_REFUSALS,
  ...GROUP_REFUSALS,
  ...MEETING_REFUSALS,
  ...NOTE_REFUSALS,
  ...NOTIFICATION_REFUSALS,
  ...QUERY_REFUSALS,
  ...REQUEST_REFUSALS,
  ...USER_REFUSALS,
}
