import { SKILLS_LISTED, type ConnectedMember } from "@skilled-people/shared"
import { useState, type ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { Caption } from "@/components/base/AppText"
import { Button } from "@/components/base/Button"
import { Tappable } from "@/components/base/Tappable"
import { LabelledField } from "@/components/form/LabelledField"
import { SearchInput } from "@/components/form/SearchInput"
import { PersonLine } from "@/components/people/PersonLine"
import { InlineList } from "@/components/states/InlineList"
import { LoadingState } from "@/components/states/LoadingState"
import { idOf } from "@/components/states/PagedList"
import { useField, type FieldProps } from "@/lib/forms/useField"
import { joinFacts, t } from "@/lib/i18n"
import { useConnections, useProfile } from "@/lib/users/query"

/** Tells namesakes apart. Only the skills are never empty. */
function describe({
  headline,
  city,
  skills,
}: Omit<ConnectedMember, "kind">): string {
  const tags = skills.slice(0, SKILLS_LISTED).map(skill => skill.tag)
  return joinFacts(headline, city, tags.join(", "))
}

type ChooserProps = {
  searchLabel: string
  /** The id of someone who is not to be offered. */
  except: string
  onChoose(id: string): void
}

function Chooser({
  searchLabel,
  except,
  onChoose,
}: ChooserProps): ReactElement {
  const [text, setText] = useState("")
  const connections = useConnections(text)
  const items = connections.items?.filter(person => person.id !== except)
  return (
    <>
      <SearchInput label={searchLabel} value={text} onChangeText={setText} />
      <InlineList
        list={{ ...connections, items }}
        keyOf={idOf}
        row={person => (
          <Tappable onPress={() => onChoose(person.id)} className="py-1.5">
            <PersonLine person={person} detail={describe(person)} />
          </Tappable>
        )}
        empty={<Caption>{t("intro.noConnections")}</Caption>}
      />
    </>
  )
}

type ChosenProps = { id: string; onClear(): void }

function Chosen({ id, onClear }: ChosenProps): ReactElement {
  const { data, error, refetch } = useProfile(id)
  const change = <Button label={t("intro.change")} onPress={onClear} />
  if (data) {
    return (
      <PersonLine person={data} detail={describe(data)}>
        {change}
      </PersonLine>
    )
  }
  return (
    <>
      <LoadingState rows={1} error={error} retry={refetch} />
      {error && change}
    </>
  )
}

type ConnectionFieldProps<Typed extends FieldValues, Valid> = FieldProps<
  Typed,
  Valid
> &
  Omit<ChooserProps, "onChoose"> & { label: string }

export function ConnectionField<Typed extends FieldValues, Valid>({
  label,
  searchLabel,
  except,
  ...field
}: ConnectionFieldProps<Typed, Valid>): ReactElement {
  const { value, error, onChange } = useField<string, Typed, Valid>(field)
  return (
    <LabelledField label={label} error={value ? error : undefined}>
      {value ? (
        <Chosen id={value} onClear={() => onChange("")} />
      ) : (
        <Chooser
          searchLabel={searchLabel}
          except={except}
          onChoose={onChange}
        />
      )}
    </LabelledField>
  )
}
