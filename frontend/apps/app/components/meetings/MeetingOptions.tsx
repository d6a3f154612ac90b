import { useNavigation } from "@react-navigation/native"
import type { Meeting, Person } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import { Keyboard } from "react-native"
import { Button } from "@/components/base/Button"
import {
  CalendarIcon,
  EllipsisVerticalIcon,
  MapPinIcon,
  UserIcon,
  XIcon,
} from "@/components/base/icons"
import { MenuRow, type MenuItem } from "@/components/base/MenuRow"
import { Sheet } from "@/components/layout/Sheet"
import { useOnline } from "@/lib/api/connection"
import { askToConfirm } from "@/lib/feedback/confirm"
import { t } from "@/lib/i18n"
import { isLive } from "@/lib/meetings/stage"
import { shortName } from "@/lib/users/names"

type MeetingOptionsProps = { meeting: Meeting; other: Person; onCancel(): void }

export function MeetingOptions({
  meeting,
  other,
  onCancel,
}: MeetingOptionsProps): ReactElement | null {
  const navigation = useNavigation()
  const online = useOnline()
  const [open, setOpen] = useState(false)
  const { id, actions } = meeting
  if (other.kind !== "member") return null

  const items: (MenuItem | false)[] = [
    {
      label: t("thread.viewProfile"),
      icon: UserIcon,
      onPress: () => navigation.navigate("User", { id: other.id }),
    },
    actions.includes("propose") && {
      label: t("thread.proposeTimes"),
      icon: CalendarIcon,
      onPress: () => navigation.navigate("ProposeTimes", { id }),
    },
    isLive(meeting) && {
      label: t("thread.changePlace"),
      icon: MapPinIcon,
      onPress: () => navigation.navigate("ChangePlace", { id }),
    },
    actions.includes("cancel") && {
      label: t("thread.cancel"),
      icon: XIcon,
      acts: true,
      danger: true,
      disabled: !online,
      onPress: () =>
        askToConfirm({
          title: t("thread.cancelTitle"),
          body: t("thread.cancelBody", { name: shortName(other) }),
          yes: t("thread.cancel"),
          no: t("thread.keep"),
          onYes: onCancel,
        }),
    },
  ]

  return (
    <>
      <Button
        iconOnly
        variant="plain"
        icon={EllipsisVerticalIcon}
        label={t("thread.options")}
        onPress={() => {
          Keyboard.dismiss()
          setOpen(true)
        }}
      />
      {open && (
        <Sheet label={t("thread.options")} onClose={() => setOpen(false)}>
          {items.map(
            item =>
              item && (
                <MenuRow
                  key={item.label}
                  {...item}
                  onPress={() => {
                    setOpen(false)
                    item.onPress()
                  }}
                />
              )
          )}
        </Sheet>
      )}
    </>
  )
}
