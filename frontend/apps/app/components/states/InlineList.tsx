import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { t } from "@/lib/i18n"
import { LoadingState } from "./LoadingState"
import type { ListProps } from "./PagedList"
import { useAfterPaint } from "./useAfterPaint"

/** Drawn with the screen. The rest follow it by a frame. */
const FIRST_ROWS = 6

/** A list that is one section of a screen, and grows by a button. */
export function InlineList<Item>({
  list,
  keyOf,
  row,
  empty,
}: ListProps<Item>): ReactElement {
  const isScreenShown = useAfterPaint(true, false)
  if (!list.items) {
    return <LoadingState error={list.error} retry={list.refresh} rows={1} />
  }
  const drawn = isScreenShown ? list.items : list.items.slice(0, FIRST_ROWS)
  return (
    <View>
      {drawn.map(item => (
        <Fragment key={keyOf(item)}>{row(item)}</Fragment>
      ))}
      {list.items.length === 0 && empty}
      <ErrorMessage message={list.error?.message} className="p-2 text-center" />
      {list.hasMore && drawn.length === list.items.length && (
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
