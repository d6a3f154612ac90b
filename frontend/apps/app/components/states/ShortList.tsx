import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { t } from "@/lib/text"
import type { ListProps } from "./PagedList"
import { Pending } from "./Pending"

/** A list that is one section of a screen, and grows by a button. */
export function ShortList<Item>({
  list,
  keyOf,
  row,
  empty,
}: ListProps<Item>): ReactElement {
  if (!list.items) {
    return <Pending error={list.error} retry={list.refresh} rows={1} />
  }
  return (
    <View>
      {list.items.map(item => (
        <Fragment key={keyOf(item)}>{row(item)}</Fragment>
      ))}
      {list.items.length === 0 && empty}
      {list.hasMore && (
        <Button
          writes
          variant="plain"
          label={t("state.more")}
          onPress={list.loadMore}
        />
      )}
    </View>
  )
}
