import type { SendMailOptions } from "nodemailer"
import type { Settings } from "../env"
import { asSentence, type Letter } from "./letter"

export type Mail = Letter & {
  /** The same on every try, so that a mail client can fold a double. */
  id: string
  unsubscribeToken?: string
}

export function urlOf({ publicUrl }: Settings, path: string): string {
  return `${publicUrl}/app/${path}`
}

export function toMessage(
  settings: Settings,
  { id, to, subject, paragraphs, link, calendar, unsubscribeToken }: Mail
): SendMailOptions {
  const unsubscribe =
    unsubscribeToken && urlOf(settings, `unsubscribe?token=${unsubscribeToken}`)
  const text = [
    ...paragraphs.map(asSentence),
    link && `${link.label}:\n${urlOf(settings, link.path)}`,
    unsubscribe &&
      `-- \nSkilled People. To get no more mail like this: ${unsubscribe}`,
  ]
  return {
    from: settings.mailFrom,
    // As an object, the address is never parsed as a list.
    to: { name: "", address: to },
    subject: asSentence(subject),
    text: `${text.filter(Boolean).join("\n\n")}\n`,
    icalEvent: calendar && { ...calendar, filename: "meeting.ics" },
    messageId: `<${id}@${new URL(settings.publicUrl).hostname}>`,
    headers: {
      "Auto-Submitted": "auto-generated",
      // Exchange heeds this one instead.
      "X-Auto-Response-Suppress": "OOF, AutoReply",
      ...(unsubscribe && {
        // Prepared, so that it is not folded: some clients miss a URL on the next line.
        "List-Unsubscribe": { prepared: true, value: `<${unsubscribe}>` },
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      }),
    },
  }
}
