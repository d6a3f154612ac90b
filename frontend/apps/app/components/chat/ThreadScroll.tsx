import { useImperativeHandle, useRef, type ReactElement } from "react"
import { FlatList } from "react-native"
import { NEWEST_IN_VIEW, type ThreadScrollProps } from "./threadScrollProps"

export function ThreadScroll<Row extends { id: string }>({
  ref,
  rows,
  drawRow,
  onOldestReached,
  ...scroll
}: ThreadScrollProps<Row>): ReactElement {
  const list = useRef<FlatList<Row>>(null)
  useImperativeHandle(ref, () => ({
    showNewest: () =>
      list.current?.scrollToOffset({ offset: 0, animated: false }),
  }))

  return (
    <FlatList
      {...scroll}
      ref={list}
      inverted
      data={rows}
      renderItem={({ item, index }) => drawRow(item, index)}
      onEndReached={onOldestReached}
      // Upside down, this puts a short thread at the top.
      contentContainerClassName="grow justify-end"
      // Android would otherwise take away the row by which the place is held.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: NEWEST_IN_VIEW,
      }}
    />
  )
}
