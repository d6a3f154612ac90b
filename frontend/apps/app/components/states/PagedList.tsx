import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useRef, useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { useOnline } from "@/lib/api/connection"
import type { List } from "@/lib/cache/read"
import { LoadingState } from "./LoadingState"
import { useAfterPaint } from "./useAfterPaint"

export type ListProps<Item> = {
  list: List<Item>
  keyOf(item: NoInfer<Item>): string
  row(item: NoInfer<Item>): ReactElement
  empty: ReactNode
}

type PagedListProps<Item> = ListProps<Item> & {
  header?: ReactElement
  /** Where rows differ, each is reused only for an item of its own type. */
  typeOf?(item: NoInfer<Item>): string
}

export function idOf({ id }: { id: string }): string {
  return id
}

/** A list that fills its screen, and loads more as it is scrolled. */
export function PagedList<Item>({
  list,
  keyOf,
  row,
  empty,
  header,
  typeOf,
}: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false)
  const online = useOnline()
  const { items, error, hasMore } = list
  const isScreenShown = useAfterPaint(true, false)
  const scroller = useRef<FlashListRef<Item>>(null)
  useScrollToTop(scroller)

  function pull(): void {
    setPulled(true)
    void list.refresh().then(() => setPulled(false))
  }

  const unfinished = !items || (online && (hasMore || error !== null))
  return (
    <FlashList
      ref={scroller}
      data={isScreenShown ? items : undefined}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) => (
        <View className="border-b border-line">{row(item)}</View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        unfinished ? (
          <LoadingState error={error} retry={list.refresh} rows={items && 1} />
        ) : (
          <>{items.length === 0 && empty}</>
        )
      }
      onStartReached={list.dropLaterPages}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      onRefresh={pull}
      refreshing={pulled && online}
      keyboardShouldPersistTaps="handled"
      // Left on, it would keep new items out of sight above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  )
}
