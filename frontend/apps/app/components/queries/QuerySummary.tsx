import type { Query } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { AppText } from "@/components/base/AppText"
import { Icon } from "@/components/base/Icon"
import { CircleQuestionMarkIcon } from "@/components/base/icons"
import { LinkedText } from "@/components/base/LinkedText"
import { Tag, TagList } from "@/components/base/Tag"
import { PersonLine } from "@/components/people/PersonLine"
import { TextWithNames } from "@/components/people/TextWithNames"
import { joinFacts, t } from "@/lib/i18n"
import { formatAge } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"

type QuerySummaryProps = {
  query: Query
  /** Adds the body, and links. A card is one button, and can hold none. */
  full?: boolean
}

export function QuerySummary({ query, full }: QuerySummaryProps): ReactElement {
  const { author, mode, offer_count: count } = query
  const open = query.status === "open"
  const now = useNow()
  return (
    <>
      <PersonLine
        person={author}
        title={
          <TextWithNames
            linked={full}
            text={open ? "query.asking" : "query.asked"}
            people={{ author }}
          />
        }
        detail={joinFacts(
          formatAge(query.created_at, now),
          mode && t(`mode.${mode}`),
          count > 0 && t("query.offerCount", { count })
        )}
        mark={open && <Icon icon={CircleQuestionMarkIcon} tone="quiet-ink" />}
      >
        {!open && <Tag label={t("query.closed")} />}
      </PersonLine>
      {full ? (
        <LinkedText variant="header" text={query.title} />
      ) : (
        <AppText variant="strong">{query.title}</AppText>
      )}
      {full && query.body ? <LinkedText text={query.body} /> : null}
      <TagList tags={query.tags} />
    </>
  )
}
