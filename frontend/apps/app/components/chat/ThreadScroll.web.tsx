import {
  Fragment,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from "react"
import { ScrollView } from "react-native"
import type { ThreadScrollProps } from "./threadScrollProps"

/** Few enough to draw between two frames of scrolling. */
const ROWS_AT_ONCE = 12

/**
 * A reversed column, which the browser itself holds at the newest row. An inverted
 * list would turn the arrow keys, text selection and the order of reading upside down.
 */
export function ThreadScroll<Row extends { id: string }>(
  props: ThreadScrollProps<Row>
): ReactElement {
  const { ref, rows, drawRow, onOldestReached, ...scroll } = props
  const column = useRef<ScrollView>(null)
  const top = useRef<HTMLDivElement>(null)
  const [drawn, setDrawn] = useState(ROWS_AT_ONCE)
  useImperativeHandle(ref, () => ({
    showNewest: () => column.current?.scrollTo({ y: 0, animated: false }),
  }))

  const drawOlder = useEffectEvent(() => {
    // Room for one more, so that a new row does not push out the oldest.
    if (drawn <= rows.length) setDrawn(drawn + ROWS_AT_ONCE)
    else onOldestReached()
  })

  // A new observer reports at once, so this goes on until the top is far enough away.
  useEffect(() => {
    const observer = new IntersectionObserver(
      entries => entries.some(entry => entry.isIntersecting) && drawOlder(),
      { root: column.current?.getScrollableNode(), rootMargin: "150% 0px" }
    )
    if (top.current) observer.observe(top.current)
    return () => observer.disconnect()
  }, [drawn, rows.length])

  return (
    <ScrollView
      {...scroll}
      ref={column}
      role="region"
      // So that a keyboard can scroll it.
      tabIndex={0}
      // A class would lose to the ScrollView's own direction.
      style={{ flexDirection: "column-reverse" }}
      contentContainerClassName="grow"
    >
      <div ref={top} />
      {rows
        .slice(0, drawn)
        .map((row, index) => (
          <Fragment key={row.id}>{drawRow(row, index)}</Fragment>
        ))
        .reverse()}
    </ScrollView>
  )
}
