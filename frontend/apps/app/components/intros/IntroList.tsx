import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "@/components/base/Button"
import { HandshakeIcon } from "@/components/base/icons"
import { EmptyState } from "@/components/states/EmptyState"
import { idOf, PagedList } from "@/components/states/PagedList"
import { t } from "@/lib/i18n"
import { useIntros } from "@/lib/intros/query"
import { IntroRow } from "./IntroRow"

export function IntroList(): ReactElement {
  const navigation = useNavigation()
  return (
    <PagedList
      list={useIntros()}
      keyOf={idOf}
      row={intro => <IntroRow intro={intro} />}
      empty={
        <EmptyState
          icon={HandshakeIcon}
          text={t("noMeetings.introductions")}
          hint={t("noMeetingsHint.introductions")}
        >
          <Button
            label={t("intro.twoPeople")}
            onPress={() => navigation.navigate("Introduce")}
          />
        </EmptyState>
      }
    />
  )
}
