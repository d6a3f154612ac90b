import type { Meeting } from "@skilled-people/shared"
import { useState } from "react"
import { suggestTime } from "@/lib/time/suggest"

export type Choice = {
  /** Null where none were proposed, and the helper names a time. */
  options: string[] | null
  time: string | undefined
  choose(time: string): void
}

/** The time that the helper would accept. A lone option needs no tap. */
export function useTimeChoice(meeting: Meeting, ahead: string[]): Choice {
  const [picked, pick] = useState<string>()
  const [named, name] = useState(() => suggestTime([], meeting.other_time_zone))
  if (meeting.proposed_times.length === 0) {
    return { options: null, time: named, choose: name }
  }
  return {
    options: ahead,
    time: ahead.find(time => time === picked || ahead.length === 1),
    choose: pick,
  }
}
