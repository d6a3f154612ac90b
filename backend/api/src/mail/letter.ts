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
  /** Its reader can turn such mail off. */
  optional?: boolean
}

const FORMER_MEMBER = "a former member"

export function displayName(name: string | null): string {
  return name || FORMER_MEMBER
}

/** "a former member" takes a capital where it opens a sentence. A real name stays as it is. */
export function asSentence(text: string): string {
  return text.startsWith(FORMER_MEMBER) ? `A${text.slice(1)}` : text
}

/** Line by line, so that a member's words cannot pass for our own. */
export function quote(text: string): string {
  return text.replace(/^/gm, "> ")
}
