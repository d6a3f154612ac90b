import {
  useController,
  type FieldError,
  type FieldValues,
  type Path,
} from "react-hook-form"
import type { FormControl } from "./useSchemaForm"

export type FieldProps<Typed extends FieldValues, Valid> = {
  control: FormControl<Typed, Valid>
  name: Path<Typed>
}

type Field<Value> = {
  value: Value
  error: string | undefined
  onChange(value: Value): void
  /** Lets the form move the focus here when this field is wrong. */
  register(input: unknown): void
}

export function useField<Value, Typed extends FieldValues, Valid>(
  props: FieldProps<Typed, Valid>
): Field<Value> {
  const { field, fieldState } = useController(props)
  // A list has an error for each wrong item.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat()
  return {
    value: field.value,
    error: errors.find(Boolean)?.message,
    onChange: field.onChange,
    register: field.ref,
  }
}
