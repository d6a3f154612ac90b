import { useNavigation } from "@react-navigation/native"
import type { Intro } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "@/components/base/AppText"
import { Tappable } from "@/components/base/Tappable"
import { StatusTag } from "@/components/meetings/StatusTag"
import { PersonLine } from "@/components/people/PersonLine"
import { TextWithNames } from "@/components/people/TextWithNames"
import { t } from "@/lib/i18n"
import { formatDate } from "@/lib/time/format"
import { fullName } from "@/lib/users/names"

type IntroRowProps = { intro: Intro }

export function IntroRow({ intro }: IntroRowProps): ReactElement {
  const navigation = useNavigation()
  const { receiver, helper, introducer, meeting_id: id } = intro
  const date = formatDate(intro.created_at)

  const content = (
    <View className="gap-2.5 p-4">
      <PersonLine
        person={receiver}
        title={
          <TextWithNames
            linked={!id}
            text="intro.pair"
            people={{ receiver, helper }}
          />
        }
        detail={
          id
            ? t("intro.by", { name: fullName(introducer), date })
            : t("intro.byYou", { date })
        }
      >
        <StatusTag status={intro.status} />
      </PersonLine>
      <AppText tone="quiet-ink">{intro.message}</AppText>
    </View>
  )

  // The introducer follows the status, and never sees the meeting itself.
  if (!id) return content
  return (
    <Tappable onPress={() => navigation.navigate("Meeting", { id })}>
      {content}
    </Tappable>
  )
}
