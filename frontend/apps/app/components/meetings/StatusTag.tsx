import type { MeetingStatus } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Tag } from "@/components/base/Tag"
import { t } from "@/lib/i18n"

type StatusTagProps = { status: MeetingStatus }

export function StatusTag({ status }: StatusTagProps): ReactElement {
  return (
    <Tag
      label={t(`status.${status}`)}
      surface={status === "accepted" ? "main" : "quiet"}
    />
  )
}
