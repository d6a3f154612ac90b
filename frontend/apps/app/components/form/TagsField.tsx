import { splitTags } from "@skilled-people/shared"
import { useId, useState, type ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { Chip } from "@/components/base/Chip"
import { XIcon } from "@/components/base/icons"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"
import { Input } from "./Input"
import { LabelledField } from "./LabelledField"
import { VERBATIM } from "./TextField"

type TagsFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> & {
  label: string
  max: number
}

/** A tag that is still being typed counts too, so that saving never drops it. */
export function TagsField<Typed extends FieldValues, Valid>({
  label,
  max,
  ...field
}: TagsFieldProps<Typed, Valid>): ReactElement {
  const { value, error, onChange, register } = useField<string[], Typed, Valid>(
    field
  )
  const noteId = useId()
  const [added, setAdded] = useState(value)
  const [typing, setTyping] = useState("")

  function update(tags: string[], text: string): void {
    const typed = splitTags(text)
    const all = [...new Set([...tags, ...typed])]
    // A further character would start another tag, so a separator has been typed.
    const separated = splitTags(`${text}_`).length > Math.max(typed.length, 1)
    const pastedList =
      typed.length > 1 && Math.abs(text.length - typing.length) > 1
    const finished = separated || pastedList
    setAdded(finished ? all : tags)
    setTyping(finished ? "" : text.trimStart())
    onChange(all)
  }

  return (
    <LabelledField
      label={label}
      aside={t("form.countOf", { used: value.length, max })}
      hint={t("form.tagsHint")}
      error={error}
      noteId={noteId}
    >
      {added.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {added.map(tag => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t("form.remove", { name: tag })}
              after={XIcon}
              onPress={() =>
                update(
                  added.filter(kept => kept !== tag),
                  typing
                )
              }
            />
          ))}
        </View>
      )}
      <View className="flex-row items-start gap-2">
        <Input
          {...VERBATIM}
          ref={register}
          // A one-line field would flatten a pasted list into one tag.
          multiline
          aria-label={label}
          aria-describedby={noteId}
          invalid={error !== undefined}
          value={typing}
          onChangeText={text => update(added, text)}
          className="min-h-12 flex-1"
        />
        <Button label={t("form.add")} onPress={() => update(value, "")} />
      </View>
    </LabelledField>
  )
}
