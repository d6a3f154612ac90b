import { cappedProfileSchema, MAX_SKILLS } from "@skilled-people/shared"
import { useSetAtom } from "jotai"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import * as z from "zod"
import { AppText } from "@/components/base/AppText"
import { FormScreen } from "@/components/form/FormScreen"
import { TagsField } from "@/components/form/TagsField"
import { TextField } from "@/components/form/TextField"
import { useEditForm } from "@/lib/forms/useEditForm"
import { t } from "@/lib/i18n"
import { writeDraft } from "@/lib/session/drafts"
import { meOptions, settingUpAtom, useCacheMe, useMe } from "@/lib/users/me"
import { holdsEdit, saveProfile, toProfileEdit } from "@/lib/users/profileEdit"
import { LocateButton } from "./LocateButton"
import { PhotoEditor } from "./PhotoEditor"

type ProfileFormProps = { title: string; intro?: string; action?: ReactNode }

export function ProfileForm({
  intro,
  ...screen
}: ProfileFormProps): ReactElement {
  const { name, headline, city, ...me } = useMe()
  const cacheMe = useCacheMe()
  const setSettingUp = useSetAtom(settingUpAtom)
  // Setting up cannot be left by going back, only by closing the app.
  const [draft] = useState(me.profile_complete ? undefined : "profile")
  const skills = me.skills.map(skill => skill.tag)
  const form = useEditForm({
    schema: cappedProfileSchema(skills).safeExtend({
      photo: z.string().nullable(),
    }),
    defaults: { photo: me.photo_url, name, headline, city, skills },
    draft,
    source: meOptions,
    toChange: edit => toProfileEdit(edit, me.photo_url),
    send: edit => {
      setSettingUp(draft !== undefined)
      return saveProfile(edit)
    },
    holds: holdsEdit,
    onDone(result): void {
      if (draft) writeDraft(draft, null)
      cacheMe(result)
      setSettingUp(false)
    },
  })
  const { control, fields } = form
  useEffect(() => () => setSettingUp(false), [setSettingUp])

  return (
    <FormScreen {...screen} form={form} submitLabel={t("form.save")}>
      {intro !== undefined && <AppText>{intro}</AppText>}
      <PhotoEditor control={control} name="photo" />
      <TextField
        control={control}
        name="name"
        label={t("profileForm.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="headline"
        label={t("profileForm.headline")}
        placeholder={t("profileForm.headlineExample")}
      />
      <TextField
        control={control}
        name="city"
        label={t("filter.city")}
        autoCapitalize="words"
      />
      <LocateButton
        onCity={found => fields.setValue("city", found, { shouldDirty: true })}
      />
      <TagsField
        key={form.opened.skills.join()}
        control={control}
        name="skills"
        label={t("profile.skills")}
        max={MAX_SKILLS}
      />
    </FormScreen>
  )
}
