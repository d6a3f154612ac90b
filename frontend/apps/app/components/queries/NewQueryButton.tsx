import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { PlusIcon } from "@/components/base/icons"
import { t } from "@/lib/i18n"

export function NewQueryButton(): ReactElement {
  const navigation = useNavigation()
  return (
    <Button
      writes
      iconOnly
      variant="plain"
      icon={PlusIcon}
      label={t("query.new")}
      onPress={() => navigation.navigate("NewQuery")}
    />
  )
}
