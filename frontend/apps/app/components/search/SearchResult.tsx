import { useNavigation } from "@react-navigation/native"
import type { Profile } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Caption } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { HeartIcon, UsersIcon } from "@/components/base/icons"
import { Tag, TagList } from "@/components/base/Tag"
import { Tappable } from "@/components/base/Tappable"
import { PersonLine } from "@/components/people/PersonLine"
import { joinFacts, t } from "@/lib/i18n"
import { sharedGroupName } from "@/lib/users/query"

type SearchResultProps = { profile: Profile }

export function SearchResult({ profile }: SearchResultProps): ReactElement {
  const navigation = useNavigation()
  const group = sharedGroupName(profile)
  return (
    <Tappable
      onPress={() => navigation.navigate("User", { id: profile.id })}
      className="gap-2.5 p-4"
    >
      <PersonLine
        brief
        person={profile}
        detail={joinFacts(profile.headline, profile.city)}
      >
        <View
          role="img"
          aria-label={t("profile.points", { count: profile.points })}
        >
          <Tag
            surface="thanks"
            icon={HeartIcon}
            label={profile.points.toLocaleString()}
          />
        </View>
      </PersonLine>
      <TagList tags={profile.skills.map(skill => skill.tag)} />
      <View className="flex-row items-center gap-1.5">
        {group !== undefined && (
          <Icon icon={UsersIcon} tone="quiet-ink" size={14} />
        )}
        <Caption className="shrink">
          {group ?? t("search.noSharedGroup")}
        </Caption>
      </View>
    </Tappable>
  )
}
