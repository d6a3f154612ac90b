import { useLinkProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Words } from "@/components/base/Words"
import { isolate, t, type TextKey } from "@/lib/text"
import { fullName, type Someone } from "@/lib/users/names"

type NameLinkProps = { id: string; name: string }

function NameLink({ id, name }: NameLinkProps): ReactElement {
  const link = useLinkProps<ReactNavigation.RootParamList>({
    screen: "User",
    params: { id },
  })
  return (
    <Words variant="strong" {...link}>
      {isolate(name)}
    </Words>
  )
}

type SentenceProps = {
  text: TextKey
  /** Fills the text's placeholders. Members are bold; plain words are not. */
  people: Record<string, Someone | string>
  /** Makes each member's name open their profile. */
  linked?: boolean
}

export function Sentence({
  text,
  people,
  linked,
}: SentenceProps): ReactElement {
  function draw(
    person: Someone | string = "",
    key: number
  ): ReactElement | string {
    if (typeof person === "string") return isolate(person)
    if (person.id === null) return fullName(person)
    return linked ? (
      <NameLink key={key} id={person.id} name={person.name} />
    ) : (
      <Words key={key} variant="strong">
        {isolate(person.name)}
      </Words>
    )
  }

  return (
    <Words>
      {t(text)
        .split(/%\{(\w+)\}/)
        .map((part, index) =>
          index % 2 === 1 ? draw(people[part], index) : part
        )}
    </Words>
  )
}
