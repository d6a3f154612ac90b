import { useLinkProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AppText } from "@/components/base/AppText"
import { asOpening, isolateBidi, t, type TextKey } from "@/lib/i18n"
import { nameInSentence, type Someone } from "@/lib/users/names"

type NameLinkProps = { id: string; name: string }

function NameLink({ id, name }: NameLinkProps): ReactElement {
  const link = useLinkProps<ReactNavigation.RootParamList>({
    screen: "User",
    params: { id },
  })
  return (
    <AppText variant="strong" {...link}>
      {isolateBidi(name)}
    </AppText>
  )
}

type TextWithNamesProps = {
  text: TextKey
  /** Fills the text's placeholders. Members are bold; plain words are not. */
  people: Record<string, Someone | string>
  /** Makes each member's name open their profile. */
  linked?: boolean
}

export function TextWithNames({
  text,
  people,
  linked,
}: TextWithNamesProps): ReactElement {
  const parts = t(text).split(/%\{(\w+)\}/)

  function draw(
    person: Someone | string = "",
    key: number
  ): ReactElement | string {
    if (typeof person === "string") return isolateBidi(person)
    if (person.id === null) {
      const words = nameInSentence(person)
      return key === 1 && !parts[0] ? asOpening(words) : words
    }
    return linked ? (
      <NameLink key={key} id={person.id} name={person.name} />
    ) : (
      <AppText key={key} variant="strong">
        {isolateBidi(person.name)}
      </AppText>
    )
  }

  return (
    <AppText>
      {parts.map((part, index) =>
        index % 2 === 1 ? draw(people[part], index) : part
      )}
    </AppText>
  )
}
