import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Button } from "@/components/base/Button"
import {
  CircleQuestionMarkIcon,
  HandshakeIcon,
  HeartIcon,
  MailIcon,
  UsersIcon,
} from "@/components/base/icons"
import { MenuRow } from "@/components/base/MenuRow"
import { t } from "@/lib/i18n"

const MENU = [
  { screen: "Groups", text: "groups.title", icon: UsersIcon },
  { screen: "MyNotes", text: "notes.mine", icon: HeartIcon },
  { screen: "MyQueries", text: "query.mine", icon: CircleQuestionMarkIcon },
  { screen: "ThankContact", text: "contact.title", icon: MailIcon },
  { screen: "Introduce", text: "intro.twoPeople", icon: HandshakeIcon },
] as const

export function OwnActions(): ReactElement {
  const navigation = useNavigation()
  return (
    <View className="gap-1 border-b border-line pb-1">
      <Button
        label={t("profile.edit")}
        onPress={() => navigation.navigate("EditProfile")}
      />
      <View>
        {MENU.map(({ screen, text, icon }) => (
          <MenuRow
            key={screen}
            label={t(text)}
            icon={icon}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </View>
  )
}
