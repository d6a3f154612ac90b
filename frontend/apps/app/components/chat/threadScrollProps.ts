import type { ReactElement, Ref } from "react"
import type { ScrollViewProps } from "react-native"

export type ThreadScrollHandle = { showNewest(): void }

/** Offsets count from the newest row, so a thread opens there and stays there as it grows. */
export type ThreadScrollProps<Row> = Pick<
  ScrollViewProps,
  "aria-label" | "onScroll" | "scrollEventThrottle"
> & {
  ref: Ref<ThreadScrollHandle>
  /** Newest first. */
  rows: Row[]
  drawRow(row: Row, index: number): ReactElement
  onOldestReached(): void
}

/** Up to this offset, the newest message's last line is still in view. */
export const NEWEST_IN_VIEW = 16
