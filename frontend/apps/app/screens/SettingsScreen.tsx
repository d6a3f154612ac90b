import { useNavigation } from "@react-navigation/native"
import { useQuery } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { Linking, ScrollView, View } from "react-native"
import { Caption, Heading, AppText } from "@/components/base/AppText"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import {
  BellIcon,
  KeyRoundIcon,
  LogOutIcon,
  MailIcon,
  TrashIcon,
} from "@/components/base/icons"
import { MenuRow } from "@/components/base/MenuRow"
import { Notice } from "@/components/base/Notice"
import { SwitchRow } from "@/components/base/SwitchRow"
import { Screen } from "@/components/layout/Screen"
import { ZoneSetting } from "@/components/profile/ZoneSetting"
import { call } from "@/lib/api/client"
import { useOnline } from "@/lib/api/connection"
import { useWrite } from "@/lib/api/write"
import { deleteAccount, useServerConfig } from "@/lib/auth/api"
import { askToSignOut } from "@/lib/auth/askToSignOut"
import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import { alertsAllowed } from "@/lib/platform/alerts"
import { useCacheMe, useMe } from "@/lib/users/me"

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation()
  const me = useMe()
  const online = useOnline()
  const isDemo = useServerConfig()?.stand_in
  const alerts = useQuery({
    queryKey: ["device", "alerts"],
    queryFn: alertsAllowed,
    networkMode: "always",
  })
  const remove = useWrite(deleteAccount)
  const setMail = useWrite(
    (on: boolean) => call("PATCH /me", { body: { email_notifications: on } }),
    { onDone: useCacheMe(), tookEffect: on => on === me.email_notifications }
  )

  function askToDelete(): void {
    askToConfirm({
      title: t("settings.deleteTitle"),
      body: t("settings.deleteBody"),
      yes: t("settings.deleteYes"),
      no: t("settings.keepAccount"),
      onYes: () => remove.run(),
    })
  }

  return (
    <Screen title={t("settings.title")}>
      <ScrollView>
        <View className="gap-1 border-b border-line p-4">
          <Heading tone="quiet-ink">{t("settings.notifications")}</Heading>
          <SwitchRow
            label={t("settings.mail")}
            on={me.email_notifications}
            write={setMail}
          />
          <Caption>{t("settings.mailHint")}</Caption>
          {alerts.data === false && (
            <>
              <MenuRow
                icon={BellIcon}
                label={t("settings.allowAlerts")}
                onPress={Linking.openSettings}
              />
              <Caption>{t("settings.alertsOff")}</Caption>
            </>
          )}
        </View>
        <ZoneSetting />
        <View className="gap-1 border-b border-line p-4 pb-2">
          <Heading tone="quiet-ink" className="pb-2">
            {t("settings.account")}
          </Heading>
          <AppText>{t("settings.signedInAs", { email: me.email })}</AppText>
          {me.addresses
            .filter(email => email !== me.email)
            .map(email => (
              <Caption key={email}>
                {t("settings.alsoConfirmed", { email })}
              </Caption>
            ))}
          <View>
            <MenuRow
              icon={MailIcon}
              label={t("address.title")}
              onPress={() => navigation.navigate("AddAddress")}
            />
            <MenuRow
              icon={KeyRoundIcon}
              label={t("passwordTitle.change")}
              onPress={() => navigation.navigate("ChangePassword")}
            />
            <MenuRow
              acts
              icon={LogOutIcon}
              label={t("settings.signOut")}
              onPress={askToSignOut}
            />
          </View>
        </View>
        <View className="gap-2 px-4 py-2">
          <MenuRow
            acts
            danger
            icon={TrashIcon}
            label={t("settings.delete")}
            disabled={!online || remove.busy}
            onPress={askToDelete}
          />
          <ErrorMessage message={remove.error?.message} />
          {isDemo && <Notice title={t("demo.title")} />}
        </View>
      </ScrollView>
    </Screen>
  )
}
