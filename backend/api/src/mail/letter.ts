/** Why a mail is due. `cause` is the id of its link, meeting, note or offer. */
export type Occasion = {
  cause: string
  user_id: string | null
  calendar_sequence: number
}

/** Always plain text, so that a member's words cannot become markup. */
export type Letter = {
  to: string
  subject: string
  paragraphs: string[]
  /** `path` is under the web app. */
  link?: { label: string; path: string }
  calendar?: { method: "REQUEST" | "CANCEL"; content: string }
  /** Sent to a member who can turn such mail off. */
  optional?: boolean
}

export function displayName(name: string | null): string {
  return name || "A former member"
}
