import { useNavigation } from "@react-navigation/native"
import type { Offer, Query } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import { LinkedText } from "@/components/base/LinkedText"
import { PersonLine } from "@/components/people/PersonLine"
import { TextWithNames } from "@/components/people/TextWithNames"
import { t } from "@/lib/i18n"
import { formatAge } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"
import { useMe } from "@/lib/users/me"

type OfferRowProps = { offer: Offer; query: Query }

export function OfferRow({ offer, query }: OfferRowProps): ReactElement {
  const navigation = useNavigation()
  const now = useNow()
  const { user, meeting_id: meetingId } = offer
  const canSchedule =
    useMe().id === query.author.id && query.status === "open" && !meetingId

  return (
    <View className="gap-2.5">
      <PersonLine
        person={user}
        title={<TextWithNames linked text="query.offered" people={{ user }} />}
        detail={formatAge(offer.created_at, now)}
      />
      {offer.message ? <LinkedText text={offer.message} /> : null}
      {meetingId ? (
        <Button
          label={t("query.openMeeting")}
          onPress={() => navigation.navigate("Meeting", { id: meetingId })}
        />
      ) : null}
      {canSchedule && user.kind === "member" && (
        <Button
          label={t("query.schedule")}
          spokenLabel={t("query.scheduleWith", { name: user.name })}
          onPress={() =>
            navigation.navigate("RequestMeeting", {
              userId: user.id,
              offerId: offer.id,
              mode: query.mode ?? "online",
              topic: query.title,
            })
          }
        />
      )}
    </View>
  )
}
