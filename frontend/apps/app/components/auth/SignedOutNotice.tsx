import { useAtomValue } from "jotai"
import type { ReactElement } from "react"
import { Notice } from "@/components/base/Notice"
import { owesSignOutAtom } from "@/lib/auth/owedSignOuts"
import { t } from "@/lib/i18n"
import { signInStateAtom } from "@/lib/session/state"

/** What became of the last session. A sign-out that went through needs no words. */
export function SignedOutNotice(): ReactElement | null {
  const ending = useAtomValue(signInStateAtom)?.ending ?? "signedOut"
  const owesSignOut = useAtomValue(owesSignOutAtom)
  if (ending === "signedOut" && !owesSignOut) return null
  return (
    <Notice
      title={t(`endingTitle.${ending}`)}
      body={t(`endingBody.${ending}`)}
    />
  )
}
