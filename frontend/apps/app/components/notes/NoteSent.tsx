import { POINTS, type Note } from "@skilled-people/shared"
import { useEffect, type ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { Heading, AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { Icon } from "@/components/base/Icon"
import { HeartIcon } from "@/components/base/icons"
import { TagList } from "@/components/base/Tag"
import { Screen } from "@/components/layout/Screen"
import { t } from "@/lib/i18n"
import { playSuccessHaptic } from "@/lib/notes/celebrate"
import { announce } from "@/lib/platform/announce"

type NoteSentProps = {
  note: Note
  name: string
  /** Typed for a contact, who may turn out to be a member without them. */
  typedSkills: string[]
  onClose(): void
}

export function NoteSent({
  note,
  name,
  typedSkills,
  onClose,
}: NoteSentProps): ReactElement {
  const waits = note.receiver.kind === "invited"
  const dropped = typedSkills.filter(tag => !note.skills.includes(tag))
  const headline = t("sent.headline", { name })

  useEffect(() => {
    playSuccessHaptic()
    announce(headline)
  }, [headline])

  return (
    <Screen title={t("sent.title")}>
      {/* Keeps Done away from where Send was, in case that is tapped twice. */}
      <ScrollView
        className="mb-32"
        contentContainerClassName="grow items-center justify-center gap-4 p-6"
      >
        <View className="size-24 items-center justify-center rounded-full bg-thanks">
          <Icon icon={HeartIcon} tone="thanks-ink" size={44} />
        </View>
        <Heading variant="title" className="text-center">
          {headline}
        </Heading>
        <AppText tone="quiet-ink" className="text-center">
          {waits
            ? t("sent.invited", { name, count: POINTS.received })
            : t("sent.shown")}
        </AppText>
        {!waits && dropped.length > 0 && (
          <AppText className="text-center">
            {t("sent.notEndorsed", { name, skills: dropped.join(", ") })}
          </AppText>
        )}
        <TagList
          surface="thanks"
          tags={[
            ...(waits
              ? []
              : [t("sent.forThem", { name, count: POINTS.received })]),
            t("sent.forYou", { count: POINTS.sent }),
          ]}
        />
        <Button
          variant="filled"
          className="self-stretch"
          label={t("sent.done")}
          onPress={onClose}
        />
      </ScrollView>
    </Screen>
  )
}
