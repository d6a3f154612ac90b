import { useNavigation } from "@react-navigation/native"
import type { Meeting } from "@skilled-people/shared"
import type { ComponentProps, ReactElement } from "react"
import { Button } from "@/components/base/Button"
import type { Write } from "@/lib/api/write"
import { t } from "@/lib/i18n"
import type { ActionRequest } from "@/lib/meetings/api"
import type { stageOf } from "@/lib/meetings/stage"

type NextStepProps = {
  meeting: Meeting
  stage: ReturnType<typeof stageOf>
  write: Write<ActionRequest>
  onThank(): void
}

/** The banner's one button, if the stage has one. */
export function NextStep({
  meeting: { id, mode, note_id, place_or_link },
  stage,
  write,
  onThank,
}: NextStepProps): ReactElement | null {
  const navigation = useNavigation()

  function step(): ComponentProps<typeof Button> | null {
    if (stage === "staleForReceiver") {
      return {
        variant: "filled",
        label: t("thread.proposeTimes"),
        onPress: () => navigation.navigate("ProposeTimes", { id }),
      }
    }
    if (stage === "upcoming" && !place_or_link) {
      return {
        label: t(`addPlace.${mode}`),
        onPress: () => navigation.navigate("ChangePlace", { id }),
      }
    }
    if (stage === "markDone") {
      return {
        variant: "filled",
        label: t("thread.markDone"),
        writes: true,
        busy: write.busy,
        onPress: () => write.run({ action: "done" }),
      }
    }
    if (stage === "thank") {
      return { variant: "filled", label: t("composer.send"), onPress: onThank }
    }
    if (note_id === null) return null
    return {
      label: t("thread.readNote"),
      onPress: () =>
        navigation.navigate("MyNotes", {
          box: stage === "thanked" ? "sent" : "received",
        }),
    }
  }

  const button = step()
  return button && <Button {...button} className="mx-4" />
}
