import { useEffect } from "react"
import { joinFacts, t } from "@/lib/i18n"

/** Set directly, since the navigator's `title` option would render it all again. */
export function usePageTitle(title: string, inView: boolean): void {
  useEffect(() => {
    if (inView) document.title = joinFacts(title, t("app.name"))
  }, [title, inView])
}
