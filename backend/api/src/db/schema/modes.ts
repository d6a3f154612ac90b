import { MEETING_MODES } from "@skilled-people/shared"
import { pgEnum } from "drizzle-orm/pg-core"

export const meetingMode = pgEnum("meeting_mode", MEETING_MODES)
