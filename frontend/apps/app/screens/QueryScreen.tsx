import type { QueryDetail } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { Problem } from "@/components/base/Problem"
import { Heading, Words } from "@/components/base/Words"
import { KeyboardScroll } from "@/components/layout/KeyboardScroll"
import { Screen } from "@/components/layout/Screen"
import { OfferForm } from "@/components/queries/OfferForm"
import { OfferRow } from "@/components/queries/OfferRow"
import { QuerySummary } from "@/components/queries/QuerySummary"
import { Loaded } from "@/components/states/Loaded"
import { Pending } from "@/components/states/Pending"
import { useWrite } from "@/lib/api/write"
import { ask } from "@/lib/feedback/question"
import { closeQuery, useHelpQuery } from "@/lib/queries/api"
import { t } from "@/lib/text"
import { useMe } from "@/lib/users/me"
import { shortName } from "@/lib/users/names"
import type { RouteProps } from "@/navigation/routes"

type OffersProps = { query: QueryDetail }

function Offers({ query }: OffersProps): ReactElement {
  const me = useMe()
  const close = useWrite(() => closeQuery(query.id))
  const open = query.status === "open"
  const own = query.author.id === me.id
  const offered = query.offers.some(offer => offer.user.id === me.id)

  function askToClose(): void {
    ask({
      title: t("query.closeTitle"),
      body: t("query.closeBody"),
      yes: t("query.close"),
      no: t("query.keepOpen"),
      onYes: () => close.run(),
    })
  }

  return (
    <View className="gap-4 p-4">
      {open && !own && !offered && (
        <OfferForm queryId={query.id} authorName={shortName(query.author)} />
      )}
      <Heading>{t("query.offers")}</Heading>
      {query.offers.map(offer => (
        <OfferRow key={offer.id} offer={offer} query={query} />
      ))}
      {query.offers.length === 0 && (
        <Words tone="quiet-ink">{t("query.noOffers")}</Words>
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
      <Problem message={close.error?.message} />
    </View>
  )
}

export function QueryScreen({ route }: RouteProps<"Query">): ReactElement {
  const detail = useHelpQuery(route.params.id)
  return (
    <Loaded detail={detail} title={t("query.title")}>
      {query => (
        <Screen title={t("query.title")}>
          <KeyboardScroll>
            <View className="gap-2.5 border-b border-line p-4">
              <QuerySummary full query={query} />
            </View>
            {detail.isPlaceholderData ? (
              <Pending rows={1} error={detail.error} retry={detail.refetch} />
            ) : (
              <Offers query={query} />
            )}
          </KeyboardScroll>
        </Screen>
      )}
    </Loaded>
  )
}
