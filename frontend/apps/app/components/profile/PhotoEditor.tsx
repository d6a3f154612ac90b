import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { useScrollToError } from "@/components/layout/ErrorScrollArea"
import { Avatar } from "@/components/people/Avatar"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"
import { pickPhoto } from "@/lib/platform/photo"
import { useMe } from "@/lib/users/me"

export function PhotoEditor<Typed extends FieldValues, Valid>(
  field: FieldProps<Typed, Valid>
): ReactElement {
  const me = useMe()
  const { value, error, onChange } = useField<string | null, Typed, Valid>(
    field
  )
  const pick = useMutation({
    mutationFn: pickPhoto,
    onSuccess: picked => picked && onChange(picked),
  })
  const area = useScrollToError(error)

  return (
    <View ref={area} className="gap-2">
      <View className="flex-row items-center gap-4">
        <Avatar large person={{ ...me, photo_url: value }} />
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Button
            label={t(
              value ? "profileForm.changePhoto" : "profileForm.addPhoto"
            )}
            busy={pick.isPending}
            onPress={() => pick.mutate()}
          />
          {value !== null && (
            <Button
              variant="plain"
              label={t("profileForm.removePhoto")}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </View>
      <ErrorMessage message={pick.error?.message ?? error} />
    </View>
  )
}
