import type { PropsWithChildren, ReactElement } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"
import { Button } from "@/components/base/Button"
import { CircleAlertIcon } from "@/components/base/icons"
import { Screen } from "@/components/layout/Screen"
import { t } from "@/lib/i18n"
import { EmptyState } from "./EmptyState"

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
