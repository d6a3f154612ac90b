import type { ReactElement } from "react"
import { Caption } from "@/components/base/AppText"
import { useOnline } from "@/lib/api/connection"
import { t } from "@/lib/i18n"

/** Follows a list of skills that may not be all of them. */
export function SkillsToCome(): ReactElement {
  const online = useOnline()
  return (
    <Caption>
      {t(online ? "profile.skillsPending" : "profile.skillsLater")}
    </Caption>
  )
}
