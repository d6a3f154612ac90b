import type { Person } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Caption } from "@/components/base/AppText"
import { t } from "@/lib/i18n"
import type { stageOf } from "@/lib/meetings/stage"
import { shortName } from "@/lib/users/names"
import { useProfile } from "@/lib/users/query"

type AfterCancellingProps = { helperId: string; name: string }

function AfterCancelling({
  helperId,
  name,
}: AfterCancellingProps): ReactElement {
  const canAsk = useProfile(helperId).data?.can_request
  return (
    <Caption>
      {t(canAsk ? "thread.askAgain" : "stageNext.cancelled", { name })}
    </Caption>
  )
}

type StageHintProps = {
  stage: ReturnType<typeof stageOf>
  other: Person
  helping: boolean
}

/** What can happen next. With a former member, nothing can. */
export function StageHint({
  stage,
  other,
  helping,
}: StageHintProps): ReactElement | null {
  if (other.kind !== "member") return null
  const name = shortName(other)
  if (stage === "cancelled" && !helping) {
    return <AfterCancelling helperId={other.id} name={name} />
  }
  return <Caption>{t(`stageNext.${stage}`, { name })}</Caption>
}
