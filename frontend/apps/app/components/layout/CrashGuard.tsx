import type { PropsWithChildren, ReactElement } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"
import { Button } from "@/components/base/Button"
import { CircleAlertIcon } from "@/components/base/icons"
import { EmptyState } from "@/components/states/EmptyState"
import { t } from "@/lib/text"
import { Screen } from "./Screen"

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title={t("state.crashedTitle")}>
      <EmptyState icon={CircleAlertIcon} text={t("state.crashed")}>
        <Button label={t("state.retry")} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  )
}

/** Keeps a crash to the one screen that it happened in. */
export function CrashGuard({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
}
