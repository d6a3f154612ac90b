import type { ReactElement } from "react"
import { SegmentedControl } from "@/components/base/SegmentedControl"
import { t } from "@/lib/i18n"
import type { NoteBox } from "@/lib/notes/query"

type NoteBoxesProps = { box: NoteBox; onChange(box: NoteBox): void }

export function NoteBoxes({ box, onChange }: NoteBoxesProps): ReactElement {
  return (
    <SegmentedControl<NoteBox>
      kind="tab"
      label={t("notes.boxes")}
      segments={[
        { value: "received", label: t("notes.received") },
        { value: "sent", label: t("notes.sent") },
      ]}
      value={box}
      onChange={onChange}
    />
  )
}
