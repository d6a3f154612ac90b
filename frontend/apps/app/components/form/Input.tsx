import { clsx } from "clsx"
import type { ReactElement, Ref } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { usePalette } from "@/lib/palette"

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>
  invalid?: boolean
}

export function Input({
  invalid,
  className,
  ...props
}: InputProps): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={usePalette()["quiet-ink"]}
      textAlignVertical={props.multiline ? "top" : "center"}
      className={clsx(
        "min-w-0 rounded-md border px-3.5 py-3 font-regular text-body text-ink",
        props.multiline && "web:field-sizing-content web:resize-none",
        props.readOnly ? "bg-quiet" : "bg-page",
        invalid ? "border-danger" : "border-line",
        className ?? "min-h-12"
      )}
      {...props}
    />
  )
}
