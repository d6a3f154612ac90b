export type PickerProps = {
  /** A moment's value is an ISO instant, and a past date's is YYYY-MM-DD. */
  kind: "moment" | "pastDate"
  label: string
  /** Empty while a browser's field is half filled in. */
  value: string
  onChange(value: string): void
}
