import {
  LENGTHS,
  MAX_ENDORSEMENTS,
  noteContentSchema,
  pastDateField,
  POINTS,
  type Contact,
  type Note,
} from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { Notice } from "@/components/base/Notice"
import { FormScreen } from "@/components/form/FormScreen"
import { PastDateField } from "@/components/form/PastDateField"
import { TagsField } from "@/components/form/TagsField"
import { TextField } from "@/components/form/TextField"
import { Avatar } from "@/components/people/Avatar"
import { SkillsToCome } from "@/components/people/SkillsToCome"
import { call } from "@/lib/api/client"
import { useCreateForm } from "@/lib/forms/useCreateForm"
import { t } from "@/lib/i18n"
import { noteDraftKey } from "@/lib/notes/query"
import { toCalendarDate } from "@/lib/time/calendar"
import { useNow } from "@/lib/time/useNow"
import { shortName, type Someone } from "@/lib/users/names"
import { EndorseField } from "./EndorseField"
import { NoteSent } from "./NoteSent"
import { PastNoteWarning } from "./PastNoteWarning"

type NoteComposerProps = {
  target: { meeting_id: string } | { receiver_id: string } | Contact
  person: Someone
  /** The member's skills. A contact has none yet, so theirs are typed. */
  skills?: string[]
  hasAllSkills?: boolean
  onSent?(): void
  onClose(): void
}

export function NoteComposer({
  target,
  person,
  skills,
  hasAllSkills = true,
  onSent,
  onClose,
}: NoteComposerProps): ReactElement {
  const [sent, setSent] = useState<Note>()
  // A name corrected after the note arrived is not the one that it carries.
  const name = shortName(
    sent?.invitee_name
      ? { id: "", name: sent.invitee_name, photo_url: null }
      : person
  )
  const today = toCalendarDate(new Date(useNow()))
  const needsDate = !("meeting_id" in target)
  const [whom = ""] =
    "invitee_email" in target ? [target.invitee_email] : Object.values(target)
  const draft = noteDraftKey(whom)

  const form = useCreateForm({
    schema: noteContentSchema.extend({ met_on: pastDateField(today) }),
    defaults: { text: "", skills: [], met_on: today },
    draft,
    target,
    send: ({ met_on, ...content }, id) =>
      call("POST /notes", {
        body: { id, ...content, ...target, ...(needsDate && { met_on }) },
      }),
    fromReceipt: ({ note }) =>
      note && {
        made: note,
        stored: note,
        title: t("arrived.note", {
          whom: note.invitee_email ?? shortName(note.receiver),
        }),
      },
    distinctBy: ["invitee_email"],
    onSent,
    onDone: setSent,
  })
  const { control } = form

  if (sent) {
    return (
      <NoteSent
        note={sent}
        name={name}
        typedSkills={skills ? [] : (form.fields.getValues("skills") ?? [])}
        onClose={onClose}
      />
    )
  }

  return (
    <FormScreen
      title={t("composer.title", { name })}
      picture={<Avatar person={person} />}
      form={form}
      submitLabel={t("composer.send")}
      footnote={t(skills ? "composer.points" : "composer.contactPoints", {
        name,
        ...POINTS,
      })}
    >
      {needsDate && !form.arrived && (
        <PastNoteWarning target={target} draft={draft} />
      )}
      <Notice
        thanks
        title={t("composer.notReview")}
        body={t("composer.notReviewBody", { name })}
      />
      <TextField
        control={control}
        name="text"
        label={t("composer.note")}
        paragraph={LENGTHS.note}
        hint={t("composer.hint", { min: LENGTHS.note.min })}
        className="max-h-72 min-h-40"
      />
      {needsDate && (
        <PastDateField
          control={control}
          name="met_on"
          label={t("composer.metOn")}
          hint={t("composer.metOnHint")}
        />
      )}
      {skills ? (
        <EndorseField control={control} name="skills" skills={skills} />
      ) : (
        <TagsField
          control={control}
          name="skills"
          label={t("composer.endorse")}
          max={MAX_ENDORSEMENTS}
        />
      )}
      {!hasAllSkills && <SkillsToCome />}
    </FormScreen>
  )
}
