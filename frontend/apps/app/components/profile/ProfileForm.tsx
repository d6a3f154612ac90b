import { cappedProfileSchema, MAX_SKILLS } from "@skilled-people/shared"
import { useState, type ReactElement, type ReactNode } from "react"
import { AppText } from "@/components/base/AppText"
import { FormScreen } from "@/components/form/FormScreen"
import { TagsField } from "@/components/form/TagsField"
import { TextField } from "@/components/form/TextField"
import { call } from "@/lib/api/client"
import { useLeaveGuard } from "@/lib/forms/useLeaveGuard"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { t } from "@/lib/i18n"
import { useCacheMe, useMe } from "@/lib/users/me"
import { LocateButton } from "./LocateButton"
import { PhotoEditor } from "./PhotoEditor"

type ProfileFormProps = { title: string; intro?: string; action?: ReactNode }

export function ProfileForm({
  intro,
  ...screen
}: ProfileFormProps): ReactElement {
  const { name, headline, city, ...me } = useMe()
  const cacheMe = useCacheMe()
  const [saved, setSaved] = useState(false)
  const skills = me.skills.map(skill => skill.tag)
  const form = useSchemaForm({
    schema: cappedProfileSchema(skills),
    defaults: { name, headline, city, skills },
    // Setting up cannot be left by going back, only by closing the app.
    draft: me.profile_complete ? undefined : "profile",
    send: body => call("PUT /users/:id", { params: { id: "me" }, body }),
    onDone(result): void {
      cacheMe(result)
      setSaved(me.profile_complete)
    },
  })
  const { control, fields } = form
  useLeaveGuard(control, saved)

  return (
    <FormScreen {...screen} form={form} submitLabel={t("form.save")}>
      {intro !== undefined && <AppText>{intro}</AppText>}
      <PhotoEditor />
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
        control={control}
        name="skills"
        label={t("profile.skills")}
        max={MAX_SKILLS}
      />
    </FormScreen>
  )
}
