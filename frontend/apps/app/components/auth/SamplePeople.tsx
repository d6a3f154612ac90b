import type { SamplePerson } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { View } from "react-native"
import { ErrorMessage } from "@/components/base/ErrorMessage"
import { Notice } from "@/components/base/Notice"
import { Tappable } from "@/components/base/Tappable"
import { PersonLine } from "@/components/people/PersonLine"
import { useOnline } from "@/lib/api/connection"
import { useWrite } from "@/lib/api/write"
import { signIn } from "@/lib/auth/api"
import { t } from "@/lib/i18n"

type SamplePeopleProps = { people: SamplePerson[] }

export function SamplePeople({ people }: SamplePeopleProps): ReactElement {
  const online = useOnline()
  const enter = useWrite(signIn)
  return (
    <Notice title={t("demo.title")} body={t("demo.pick")}>
      <View>
        {people.map(({ name, hint, email, password }) => (
          <Tappable
            key={email}
            disabled={!online || enter.busy}
            onPress={() => enter.run({ email, password })}
            className="py-2"
          >
            <PersonLine
              person={{ id: email, name, photo_url: null }}
              detail={hint}
            />
          </Tappable>
        ))}
      </View>
      <ErrorMessage message={enter.error?.message} />
    </Notice>
  )
}
