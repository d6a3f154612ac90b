import {
  briefPlace,
  type Meeting,
  type MeetingChange,
  type MeetingDetail,
  type MeetingMode,
} from "@skilled-people/shared"
import { call } from "@/lib/api/client"
import { isConfirmed } from "@/lib/feedback/confirm"
import { changedFields, pickFields } from "@/lib/forms/compare"
import { joinFacts, t } from "@/lib/i18n"

export type MeetingEdit = {
  /** The fields that the member touched. */
  changes: MeetingChange
  /** The mode and place that the member has before them, touched or not. */
  shown: Pick<MeetingChange, "place_or_link"> & { mode: MeetingMode }
}

function agreesToChangeBack(
  { mode, place_or_link }: Meeting,
  to: MeetingMode
): Promise<boolean> {
  return isConfirmed({
    title: t("thread.modeChangedTitle"),
    body: t("thread.modeChangedBody", {
      now: joinFacts(t(`mode.${mode}`), briefPlace(place_or_link ?? "", mode)),
      mode: t(`mode.${to}`),
    }),
    yes: t("thread.changeBack"),
    no: t("form.keepEditing"),
  })
}

/** A place belongs to its mode, so where the modes differ both change or neither does. */
async function changeFor(
  current: Meeting,
  { changes, shown: { mode, place_or_link } }: MeetingEdit
): Promise<MeetingChange> {
  if (mode === current.mode) return changes
  if (changes.mode === undefined) {
    const { place_or_link: typed, ...others } = changes
    if (!typed) return others
    if (!(await agreesToChangeBack(current, mode)))
      throw new Error(t("form.notSaved"))
  }
  return { ...changes, mode, place_or_link: place_or_link || null }
}

/** Reads the meeting first, since the other person may have changed it. */
export async function saveMeeting(
  id: string,
  edit: MeetingEdit
): Promise<MeetingDetail> {
  const params = { id }
  const current = await call("GET /meetings/:id", { params })
  const change = await changeFor(current, edit)
  const changed = changedFields(change, [current])
  if (changed.length === 0) return current
  return call("PATCH /meetings/:id", {
    params,
    body: pickFields(change, changed),
  })
}
