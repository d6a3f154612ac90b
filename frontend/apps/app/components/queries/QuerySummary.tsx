import type { Query } from "@skilled-people/shared"
import type { ReactElement } from "react"
import { Icon } from "@/components/base/Icon"
import { CircleQuestionMarkIcon } from "@/components/base/icons"
import { Tag, TagList } from "@/components/base/Tag"
import { Words } from "@/components/base/Words"
import { PersonLine } from "@/components/people/PersonLine"
import { Sentence } from "@/components/people/Sentence"
import { joinFacts, t } from "@/lib/text"
import { formatAge } from "@/lib/time/format"
import { useNow } from "@/lib/time/useNow"

type QuerySummaryProps = {
  query: Query
  /** Adds the body, and a link to the author. */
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
          <Sentence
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
      <Words variant={full ? "header" : "strong"}>{query.title}</Words>
      {full && query.body ? <Words selectable>{query.body}</Words> : null}
      <TagList tags={query.tags} />
    </>
  )
}
