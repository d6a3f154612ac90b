import { useNavigation } from "@react-navigation/native"
import type { Intro } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import { LinkedText } from "@/components/base/LinkedText"
import { Tappable } from "@/components/base/Tappable"
import { StatusTag } from "@/components/meetings/StatusTag"
import { PersonLine } from "@/components/people/PersonLine"
import { TextWithNames } from "@/components/people/TextWithNames"
import { t } from "@/lib/i18n"
import { formatDate } from "@/lib/time/format"
import { nameInSentence } from "@/lib/users/names"

type IntroRowProps = { intro: Intro }

export function IntroRow({ intro }: IntroRowProps): ReactElement {
  const navigation = useNavigation()
  const { receiver, helper, introducer, meeting_id: id } = intro
  const date = formatDate(intro.created_at)

  const pair = (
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
          ? t("intro.by", { name: nameInSentence(introducer), date })
          : t("intro.byYou", { date })
      }
    >
      <StatusTag status={intro.status} />
    </PersonLine>
  )
  const message = (
    <LinkedText text={intro.message} tone="quiet-ink" selectable={!id} />
  )

  // The introducer follows the status, and never sees the meeting itself.
  if (!id)
    return (
      <View className="gap-2.5 p-4">
        {pair}
        {message}
      </View>
    )

  const open = (): void => navigation.navigate("Meeting", { id })
  return (
    // A button can hold no links, so keyboards and screen readers use the first line.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      className="gap-2.5 p-4 active:opacity-60"
    >
      <Tappable onPress={open} className="min-h-11 justify-center">
        {pair}
      </Tappable>
      {message}
    </Pressable>
  )
}
