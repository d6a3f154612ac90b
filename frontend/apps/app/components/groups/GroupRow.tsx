import { useNavigation } from "@react-navigation/native"
import { GROUP_KINDS, type Group } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Caption, AppText } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { Icon } from "@/components/base/Icon"
import { call } from "@/lib/api/client"
import { useWrite } from "@/lib/api/write"
import { askToConfirm } from "@/lib/feedback/confirm"
import { isolateBidi, joinFacts, t } from "@/lib/i18n"
import { groupIcon } from "./groupIcons"
import { InviteCodeForm } from "./InviteCodeForm"

function describe(group: Group): string {
  const { email_domain: domain, has_code } = group
  if (group.joined) {
    const kind = GROUP_KINDS.find(known => known === group.kind)
    return joinFacts(
      kind && t(`groupKind.${kind}`),
      t("groups.members", { count: group.member_count })
    )
  }
  if (group.obstacle === "removed") return t("groups.removed")
  if (!domain) return t(has_code ? "groups.needsCode" : "groups.closed")
  if (group.can_join) return t("groups.onDomain", { domain })
  if (group.obstacle === "mailbox_taken") return t("groups.taken", { domain })
  return t(has_code ? "groups.needsEither" : "groups.needsAddress", { domain })
}

type GroupRowProps = { group: Group }

export function GroupRow({ group }: GroupRowProps): ReactElement {
  const navigation = useNavigation()
  const [enteringCode, setEnteringCode] = useState(false)
  const { id, name, joined, can_join, has_code, email_domain: domain } = group
  const toggle = useWrite(() =>
    joined
      ? call("POST /groups/:id/leave", { params: { id } })
      : call("POST /groups/:id/join", { params: { id }, body: {} })
  )
  const locked = !joined && !can_join
  const mayUnlock = locked && group.obstacle !== "removed"

  function askToLeave(): void {
    askToConfirm({
      title: t("groups.leaveTitle", { name }),
      body: t("groups.leaveBody"),
      yes: t("groups.leaveYes"),
      no: t("groups.stay"),
      onYes: () => toggle.run(),
    })
  }

  return (
    <View className="gap-3 border-b border-line p-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="size-10 items-center justify-center rounded-full bg-quiet">
          <Icon icon={groupIcon(group.kind)} />
        </View>
        <View className="grow basis-[7rem]">
          <AppText variant="strong">{isolateBidi(name)}</AppText>
          <Caption>{describe(group)}</Caption>
        </View>
        {!locked && (
          <Button
            writes
            variant={joined ? "outline" : "filled"}
            label={t(joined ? "groups.leave" : "groups.join")}
            spokenLabel={t(joined ? "groups.leaveNamed" : "groups.joinNamed", {
              name,
            })}
            busy={toggle.busy}
            onPress={joined ? askToLeave : toggle.run}
          />
        )}
      </View>
      {mayUnlock && enteringCode && <InviteCodeForm group={group} />}
      {mayUnlock && (has_code || domain !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {has_code && !enteringCode && (
            <Button
              className="grow"
              label={t("groups.enterCode")}
              spokenLabel={t("groups.enterCodeNamed", { name })}
              onPress={() => setEnteringCode(true)}
            />
          )}
          {domain !== null && (
            <Button
              className="grow"
              label={t("address.title")}
              spokenLabel={t("groups.addAddressNamed", { name })}
              onPress={() => navigation.navigate("AddAddress", { domain })}
            />
          )}
        </View>
      )}
      <ErrorMessage message={toggle.error?.message} />
    </View>
  )
}
