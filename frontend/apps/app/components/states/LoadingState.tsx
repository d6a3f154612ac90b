import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { Icon } from "@/components/base/Icon"
import { CircleAlertIcon } from "@/components/base/icons"
import { useOnline } from "@/lib/api/connection"
import { isRefusal } from "@/lib/api/errors"
import { t } from "@/lib/i18n"
import { EmptyState } from "./EmptyState"

type LoadingStateProps = {
  error: Error | null
  retry(): unknown
  rows?: number
}

/** Stands where data is not there yet: loading, offline or failed. */
export function LoadingState({
  error,
  retry,
  rows = 4,
}: LoadingStateProps): ReactElement {
  if (!useOnline()) return <EmptyState text={t("state.loadsLater")} />

  if (error) {
    return (
      <View className="items-center gap-4 px-6 py-10">
        <Icon icon={CircleAlertIcon} tone="danger" size={24} />
        <ErrorMessage
          message={error.message}
          variant="button"
          tone="ink"
          className="text-center"
        />
        {!isRefusal(error) && (
          <Button label={t("state.retry")} onPress={retry} />
        )}
      </View>
    )
  }

  return (
    <View accessible role="progressbar" aria-label={t("state.loading")}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3 p-4">
          <View className="size-10 rounded-full bg-quiet" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-1/2 rounded-md bg-quiet" />
            <View className="h-3 w-4/5 rounded-md bg-quiet" />
          </View>
        </View>
      ))}
    </View>
  )
}
