import { useNavigation } from "@react-navigation/native"
import {
  LENGTHS,
  MAX_QUERY_TAGS,
  queryInputSchema,
} from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Labelled } from "@/components/form/Labelled"
import { TagsField } from "@/components/form/TagsField"
import { TextField } from "@/components/form/TextField"
import { FormScreen } from "@/components/layout/FormScreen"
import { ModeField } from "@/components/meetings/ModeField"
import { useSchemaForm } from "@/lib/forms/useSchemaForm"
import { postQuery } from "@/lib/queries/api"
import { t } from "@/lib/text"

export function NewQueryScreen(): ReactElement {
  const navigation = useNavigation()
  const form = useSchemaForm({
    schema: queryInputSchema,
    defaults: { title: "", body: "", tags: [], mode: null },
    draft: "query",
    send: (query, id) => postQuery({ ...query, id }),
    onDone: () => navigation.goBack(),
  })
  const { control } = form

  return (
    <FormScreen
      title={t("query.new")}
      form={form}
      submitLabel={t("query.post")}
      footnote={t("query.public")}
    >
      <TextField
        control={control}
        name="title"
        label={t("query.titleLabel")}
        placeholder={t("query.titleExample")}
      />
      <TextField
        control={control}
        name="body"
        label={t("query.body")}
        paragraph={LENGTHS.queryBody}
      />
      <TagsField
        control={control}
        name="tags"
        label={t("profile.skills")}
        max={MAX_QUERY_TAGS}
      />
      <Labelled label={t("request.mode")}>
        <ModeField optional control={control} name="mode" />
      </Labelled>
    </FormScreen>
  )
}
