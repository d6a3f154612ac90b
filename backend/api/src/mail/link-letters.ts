import { sql } from "drizzle-orm"
import { type LinkPurpose, mintLinkToken } from "../auth/links"
import { statement } from "../db/statement"
import type { Services } from "../services"
import type { Letter, QueuedMail } from "./letter"

type LinkFacts = {
  purpose: LinkPurpose
  email: string
  /** The sign-in address of the account that holds this one. */
  account: string | null
}

const selectFacts = statement<{ id: string }, LinkFacts>(
  p => sql`
    select purpose, email,
      (select users.email from addresses join users on users.id = addresses.user_id where addresses.email = links.email) as account
    from links where id = ${p.id}`
)

const IGNORE = "If you did not ask for this, ignore this mail. Nothing changes."

const WORDING = {
  sign_in: {
    subject: "Sign in to Skilled People",
    text: "Here is your sign-in link. It works once, for 10 minutes.",
    label: "Sign in",
    screen: "sign-in",
  },
  sign_up: {
    subject: "Confirm your address for Skilled People",
    text: "Welcome. Open this link within 24 hours, and enter the password that you just chose.",
    label: "Confirm your address",
    screen: "confirm",
  },
  new_password: {
    subject: "Confirm your new password for Skilled People",
    text: "Open this link within 24 hours, and enter the new password that you just chose. Until then your account stays as it is.",
    label: "Confirm your new password",
    screen: "confirm",
  },
  address: {
    subject: "Add this address to your Skilled People account",
    text: "Open this link within 24 hours, signed in to the account that you want to add this address to.",
    label: "Add this address",
    screen: "address",
  },
}

export async function writeLinkLetter(
  { db }: Services,
  { cause }: QueuedMail
): Promise<Letter | undefined> {
  const [facts] = await selectFacts(db, { id: cause })
  if (!facts) return undefined
  const { purpose, email, account } = facts

  if (purpose !== "address" && account && account !== email) {
    return {
      to: email,
      subject: "Sign in to Skilled People with your first address",
      paragraphs: [
        "This is a second address of your account. To sign in, use the one that you signed up with.",
        IGNORE,
      ],
    }
  }

  const { subject, text, label, screen } =
    WORDING[purpose === "sign_up" && account ? "new_password" : purpose]
  const token = await mintLinkToken(db, cause)
  return {
    to: email,
    subject,
    paragraphs: [text, IGNORE],
    link: { label, path: `${screen}?token=${token}` },
  }
}
