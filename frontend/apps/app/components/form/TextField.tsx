import { countCharacters, type Length } from "@skilled-people/shared"
import { useId, type ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { t } from "@/lib/i18n"
import { Input, type InputProps } from "./Input"
import { LabelledField } from "./LabelledField"

type TextFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> &
  InputProps & {
    label: string
    hint?: string
    /** Makes it a text area with a counter. */
    paragraph?: Length
  }

/** What a phone's keyboard needs in order to leave the typing alone. */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const

export const ADDRESS_INPUT = { ...VERBATIM, inputMode: "email" } as const

export function TextField<Typed extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  paragraph,
  ...input
}: TextFieldProps<Typed, Valid>): ReactElement {
  const { value, error, onChange, register } = useField<string, Typed, Valid>({
    control,
    name,
  })
  const noteId = useId()
  const counter =
    paragraph &&
    t("form.counter", {
      used: String(countCharacters(value)),
      max: String(paragraph.max),
    })

  return (
    <LabelledField {...{ label, hint, error, noteId }} aside={counter}>
      <Input
        ref={register}
        aria-label={label}
        aria-describedby={(error ?? hint) && noteId}
        invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        multiline={paragraph !== undefined}
        className={paragraph && "max-h-72 min-h-28"}
        {...input}
      />
    </LabelledField>
  )
}
