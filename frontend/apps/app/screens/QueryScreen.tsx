import type { StaticScreenProps } from "@react-navigation/native"
import type { QueryDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Heading, AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { OfferForm } from "@/components/queries/OfferForm"
import { OfferRow } from "@/components/queries/OfferRow"
import { QuerySummary } from "@/components/queries/QuerySummary"
import { DetailLoader } from "@/components/states/DetailLoader"
import { LoadingState } from "@/components/states/LoadingState"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import { useHelpQuery } from "@/lib/queries/query"
import { useMe } from "@/lib/users/me"

type Params = { id: string }

type OffersProps = { query: QueryDetail }

function Offers({ query }: OffersProps): ReactElement {
  const me = useMe()
  const open = query.status === "open"
  const own = query.author.id === me.id
  const close = useWrite(
    () => call("POST /queries/:id/close", { params: { id: query.id } }),
    { tookEffect: () => !open }
  )

  function askToClose(): void {
    askToConfirm({
      title: t("query.closeTitle"),
      body: t("query.closeBody"),
      yes: t("query.close"),
      no: t("query.keepOpen"),
      onYes: () => close.run(),
    })
  }

  return (
    <View className="gap-4 p-4">
      {!own && <OfferForm query={query} />}
      <Heading>{t("query.offers")}</Heading>
      {query.offers.map(offer => (
        <OfferRow key={offer.id} offer={offer} query={query} />
      ))}
      {query.offers.length === 0 && (
        <AppText tone="quiet-ink">{t("query.noOffers")}</AppText>
      )}
      {open && own && (
        <Button
          writes
          variant="danger"
          label={t("query.close")}
          busy={close.busy}
          onPress={askToClose}
        />
      )}
      <ErrorMessage message={close.error?.message} />
    </View>
  )
}

export function QueryScreen({
  route,
}: StaticScreenProps<Params>): ReactElement {
  const detail = useHelpQuery(route.params.id)
  return (
    <DetailLoader detail={detail} title={t("query.title")}>
      {query => (
        <Screen title={t("query.title")}>
          <KeyboardScroll>
            <View className="gap-2.5 border-b border-line p-4">
              <QuerySummary full query={query} />
            </View>
            {detail.isPlaceholderData ? (
              <LoadingState
                rows={1}
                error={detail.error}
                retry={detail.refetch}
              />
            ) : (
              <Offers query={query} />
            )}
          </KeyboardScroll>
        </Screen>
      )}
    </DetailLoader>
  )
}
