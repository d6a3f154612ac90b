import * as z from "zod"
import { t } from "@/lib/i18n"

const LINK_SCREENS = {
  "sign-in": "SignInLink",
  confirm: "ConfirmLink",
  address: "AddressLink",
  invitation: "InvitationLink",
} as const

export type LinkKind = keyof typeof LINK_SCREENS

type MailLink = { screen: (typeof LINK_SCREENS)[LinkKind]; token: string }

/** Takes a bare token, or a link amid other words or rewritten by a mail filter. */
export function pastedLinkField(
  expected: LinkKind,
  signedIn: boolean
): z.ZodType<MailLink, string> {
  return z.string().transform((pasted, context) => {
    const text = pasted.trim().replace(/%3F/gi, "?").replace(/%3D/gi, "=")
    const link = /^[\w-]+$/.test(text) ? `${expected}?token=${text}` : text
    const [, kind, token] =
      /(sign-in|confirm|address|invitation)\?token=([\w-]+)/.exec(link) ?? []
    const opens = signedIn || kind === "sign-in" || kind === "confirm"
    if (token && opens) return { screen: LINK_SCREENS[kind as LinkKind], token }
    context.addIssue(t(token ? "checkMail.otherMail" : "checkMail.notALink"))
    return z.NEVER
  })
}
