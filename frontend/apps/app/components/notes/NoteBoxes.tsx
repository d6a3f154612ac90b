import type { ReactElement } from "react"
import { Segments } from "@/components/base/Segments"
import type { NoteBox } from "@/lib/notes/api"
import { t } from "@/lib/text"

type NoteBoxesProps = { box: NoteBox; onChange(box: NoteBox): void }

export function NoteBoxes({ box, onChange }: NoteBoxesProps): ReactElement {
  return (
    <Segments<NoteBox>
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
