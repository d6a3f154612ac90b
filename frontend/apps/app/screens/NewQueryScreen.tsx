import { useNavigation } from "@react-navigation/native"
import {
  LENGTHS,
  MAX_QUERY_TAGS,
  queryInputSchema,
} from "@skilled-people/shared"
import type { ReactElement } from "react"
import { FormScreen } from "@/components/form/FormScreen"
import { LabelledField } from "@/components/form/LabelledField"
import { TagsField } from "@/components/form/TagsField"
import { TextField } from "@/components/form/TextField"
import { ModeField } from "@/components/meetings/ModeField"
import { call } from "@/lib/api/client"
import { useCreateForm } from "@/lib/forms/useCreateForm"
import { t } from "@/lib/i18n"

export function NewQueryScreen(): ReactElement {
  const navigation = useNavigation()
  const form = useCreateForm({
    schema: queryInputSchema,
    defaults: { title: "", body: "", tags: [], mode: null },
    draft: "query",
    send: (query, id) => call("POST /queries", { body: { ...query, id } }),
    fromReceipt: ({ query }) =>
      query && { made: query, stored: query, title: t("arrived.query") },
    distinctBy: ["title", "body", "tags", "mode"],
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
      <LabelledField label={t("request.mode")}>
        <ModeField optional control={control} name="mode" />
      </LabelledField>
    </FormScreen>
  )
}
